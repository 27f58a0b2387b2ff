import { StyleSheet, View } from 'react-native';

import { FREE_TAG_LIMIT } from '@tapsake/data/billing/planRules';

import { AppText } from '@app/components/AppText';
import { IconTile } from '@app/components/IconTile';
import { spacing } from '@app/theme/metrics';

import { UsedTagRow } from './UsedTagRow';

const CONTENT_BY_REASON = {
  tagLimit: {
    picture: <UsedTagRow />,
    title: `You’ve used all ${FREE_TAG_LIMIT}\u00a0free\u00a0tags`,
    message: 'Upgrade to link as many as you like.',
  },
  planLapsed: {
    picture: <IconTile icon="autorenew" color="indigo" size={56} />,
    title: 'Your plan has ended',
    message: 'Choose a plan to carry on.',
  },
  lendingTools: {
    picture: <IconTile icon="hand-extended" color="orange" size={56} />,
    title: 'Lend faster with Pro',
    message: 'Save loan templates and export your lending history.',
  },
  organizations: {
    picture: <IconTile icon="office-building" color="blue" size={56} />,
    title: 'Track equipment as a team',
    message: 'Business adds shared tags, checkouts and audits. Members need no plan.',
  },
};

export type UpgradeReason = keyof typeof CONTENT_BY_REASON;

export function UpgradeHeader({ reason }: { reason: UpgradeReason }) {
  const { picture, title, message } = CONTENT_BY_REASON[reason];
  return (
    <View style={styles.header}>
      {picture}
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs },
  title: { maxWidth: 290, marginTop: spacing.md },
});
