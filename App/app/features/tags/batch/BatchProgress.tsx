import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import type { TagProgress } from '@tapsake/data/tags/schemas';

import { useApi } from '@app/api/useApi';
import { AppText } from '@app/components/AppText';
import { ProgressMeter } from '@app/components/ProgressMeter';
import { spacing } from '@app/theme/metrics';
import { formatInteger } from '@app/utils/formatCounts';

export function BatchProgress({ orgId, siteId }: { orgId: string; siteId: string | undefined }) {
  const api = useApi();
  const path = `/api/orgs/${orgId}/tag-progress`;
  const { data: progress } = useQuery({
    queryKey: [path, { siteId }],
    queryFn: () => api.get<TagProgress>(path, { siteId }),
  });
  if (!progress?.itemCount) return null;

  const { itemCount, taggedCount } = progress;
  return (
    <View style={styles.progress}>
      <View style={styles.counts}>
        <AppText variant="button">
          {formatInteger(taggedCount)} of {formatInteger(itemCount)} tagged
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {formatInteger(itemCount - taggedCount)} to go
        </AppText>
      </View>
      <ProgressMeter label="Items tagged" fraction={taggedCount / itemCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginBottom: spacing.sm },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
