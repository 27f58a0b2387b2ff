import { FREE_TAG_LIMIT } from '@tapsake/data/billing/planRules';

import { IconTile } from '@app/components/IconTile';
import { FormIntro } from '@app/features/auth/components/FormIntro';

import type { UpgradeReason } from '../upgradeReason';
import { UsedTagRow } from './UsedTagRow';

const TAG_LIMIT_TITLE = `You’ve used all ${FREE_TAG_LIMIT}\u00a0free\u00a0tags`;

const CONTENT_BY_REASON = {
  tagLimit: {
    illustration: <UsedTagRow />,
    title: TAG_LIMIT_TITLE,
    message: 'Upgrade to link as many as you like.',
  },
  transferAtTagLimit: {
    illustration: <UsedTagRow />,
    title: TAG_LIMIT_TITLE,
    message: 'Upgrade to accept this item. The request stays open.',
  },
  planLapsed: {
    illustration: <IconTile icon="autorenew" color="indigo" size={56} />,
    title: 'Choose a plan',
    message: 'You need one to add tags.',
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
