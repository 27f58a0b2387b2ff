import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useHasLargeText } from '@app/hooks/useHasLargeText';
import type { ThemeColors } from '@app/theme/colors';
import { MIN_TARGET_SIZE, radii, ROW_MIN_HEIGHT, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { PressableArea } from './PressableArea';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'destructive';

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Omitted at large font sizes, where the label needs the width. */
  icon?: GlyphName;
  /** Shows progress and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  /** The lower height of a button inside a card. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(colors: ThemeColors, variant: ButtonVariant, isDisabled: boolean) {
  if (isDisabled) {
    return {
      text: colors.textDisabled,
      fill: variant === 'text' ? 'transparent' : colors.surfaceVariant,
    };
  }
  return {
    filled: { text: colors.onPrimary, fill: colors.primary },
    tonal: colors.tones.primary,
    text: { text: colors.primary, fill: 'transparent' },
    destructive: colors.tones.danger,
  }[variant];
}

export function AppButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isPending = false,
  isDisabled = false,
  isCompact,
  style,
}: Props) {
  const { text, fill } = getButtonColors(useTheme().colors, variant, isDisabled);
  const hasLargeText = useHasLargeText();
  return (
    <PressableArea
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: fill }, style]}
    >
      {isPending && <ActivityIndicator color={text} />}
      {icon && !isPending && !hasLargeText && <Glyph name={icon} size={20} color={text} />}
      <AppText variant="button" isCentered style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TARGET_SIZE },
  label: { flexShrink: 1 },
});
