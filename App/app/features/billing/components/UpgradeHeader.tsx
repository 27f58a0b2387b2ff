import { FREE_TAG_LIMIT } from '@tapsake/data/billing/planRules';

import { IconTile } from '@app/components/IconTile';
import { FormIntro } from '@app/features/auth/components/FormIntro';

import type { UpgradeReason } from '../upgradeReason';
import { UsedTagRow } from './UsedTagRow';

const CONTENT_BY_REASON = {
  tagLimit: {
    illustration: <UsedTagRow />,
    title: `You’ve used all ${FREE_TAG_LIMIT}\u00a0free\u00a0tags`,
    message: 'Upgrade to link as many as you like.',
  },
  planLapsed: {
    illustration: <IconTile icon="autorenew" color="indigo" size={56} />,
    title: 'Your plan has ended',
    message: 'Choose a plan to carry on.',
  },
  lendingTools: {
    illustration: <IconTile icon="hand-extended" color="orange" size={56} />,
    title: 'Lend faster with Pro',
    message: 'Save loan templates and export your lending history.',
  },
  organizations: {
    illustration: <IconTile icon="office-building" color="blue" size={56} />,
    title: 'Track equipment as a team',
    message: 'Business adds shared tags, checkouts and audits. Members need no plan.',
  },
};

export function UpgradeHeader({ reason }: { reason: UpgradeReason }) {
  return <FormIntro {...CONTENT_BY_REASON[reason]} />;
}
