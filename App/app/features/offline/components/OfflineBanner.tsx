import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Glyph, type GlyphName } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import { useIsOnline } from '@app/hooks/useIsOnline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { ON_TILE_COLOR } from '@app/theme/colors';
import { MIN_TARGET_SIZE, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { formatQuantity } from '@app/utils/formatCounts';
import { joinDetails } from '@app/utils/formatText';

import { useQueueStatus } from '../hooks/useQueueStatus';

interface BannerContent {
  icon: GlyphName;
  title: string;
  detail?: string;
}

function describeStatus(
  isOffline: boolean,
  { pendingCount, rejectedCount, hasBacklog }: ReturnType<typeof useQueueStatus>,
): BannerContent | null {
  const pendingText = hasBacklog ? `${formatQuantity(pendingCount, 'change')} waiting` : undefined;
  const rejectedText =
    rejectedCount > 0 ? `${formatQuantity(rejectedCount, 'change')} not accepted` : undefined;

  if (isOffline)
    return { icon: 'cloud-off-outline', title: 'Offline', detail: pendingText ?? rejectedText };
  if (rejectedText) return { icon: 'alert-circle', title: rejectedText };
  if (pendingText) return { icon: 'cloud-upload-outline', title: 'Sending', detail: pendingText };
  return null;
}

interface Props {
  /** Shows "Offline" although the network is up, as a thread does without its socket. */
  isDisconnected?: boolean;
}

/** Shows that the phone is offline and what is in the queue. Hidden when neither applies. */
export function OfflineBanner({ isDisconnected = false }: Props) {
  const navigation = useAppNavigation();
  const { colors, isDark } = useTheme();
  const isOffline = !useIsOnline() || isDisconnected;
  const status = useQueueStatus();
  const content = describeStatus(isOffline, status);
  if (!content) return null;

  const { text: color, fill: backgroundColor } =
    status.rejectedCount > 0 && !isOffline
      ? colors.tones.danger
      : { text: ON_TILE_COLOR, fill: isDark ? colors.separator : colors.textSecondary };
  const label = (
    <>
      <Glyph name={content.icon} size={18} color={color} />
      <AppText variant="detail" style={[styles.title, { color }]}>
        {content.title}
      </AppText>
      {content.detail !== undefined && (
        <AppText variant="detail" style={[styles.detail, { color }]}>
          · {content.detail}
        </AppText>
      )}
    </>
  );

  if (!status.hasBacklog && status.rejectedCount === 0) {
    return (
      <View aria-live="polite" style={[styles.banner, { backgroundColor }]}>
        {label}
      </View>
    );
  }
  return (
    <PressableArea
      aria-label={joinDetails(content.title, content.detail)}
      onPress={() => navigation.navigate('OperationQueue')}
      style={[styles.banner, styles.button, { backgroundColor }]}
    >
      {label}
      <Glyph name="chevron-right" size={18} color={color} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  button: { minHeight: MIN_TARGET_SIZE },
  title: { flexShrink: 1, marginLeft: 2, fontWeight: '600' },
  detail: { flexShrink: 1 },
});
