import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Glyph, type GlyphName } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import type { Tone } from '@app/theme/colors';
import { MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import type { ScanFeedback } from './recordTagScan';

interface Props {
  outcome: ScanFeedback['outcome'] | 'waiting';
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

const STYLES_BY_OUTCOME: Record<Props['outcome'], { icon: GlyphName; tone: Tone }> = {
  waiting: { icon: 'nfc-tap', tone: 'primary' },
  present: { icon: 'check-circle', tone: 'success' },
  repeated: { icon: 'check-all', tone: 'neutral' },
  unexpected: { icon: 'map-marker-question', tone: 'info' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

export function ScanFeedbackCard({ outcome, title, message, action }: Props) {
  const { icon, tone } = STYLES_BY_OUTCOME[outcome];
  const { text, fill } = useTheme().colors.tones[tone];
  // The card does not scroll, so larger text would cover the list.
  const textProps = { tone, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };
  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <Glyph name={icon} size={26} color={text} />
      <View accessible style={styles.texts}>
        <AppText variant="button" {...textProps} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" {...textProps}>
          {message}
        </AppText>
      </View>
      {action && (
        <PressableArea aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="button" {...textProps} isCentered>
            {action.label}
          </AppText>
        </PressableArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  action: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '30%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
});
