import { ActivityIndicator, Platform, StyleSheet } from 'react-native';

import { MAX_HEADER_FONT_SCALE, MIN_TARGET_SIZE, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { AppText } from '../AppText';
import { GlyphButton } from '../GlyphButton';
import { PressableArea } from '../PressableArea';
import type { HeaderAction } from './HeaderProps';

export function HeaderButton({
  label,
  icon,
  onPress,
  isEmphasized,
  isPending = false,
  isDisabled = false,
}: HeaderAction) {
  const { colors } = useTheme();
  if (icon && !isPending)
    return <GlyphButton icon={icon} label={label} onPress={onPress} isDisabled={isDisabled} />;
  return (
    <PressableArea
      aria-label={label}
      aria-busy={isPending}
      disabled={isPending || isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isPending ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <AppText
          variant={isEmphasized ? 'button' : 'body'}
          color={isDisabled ? 'textDisabled' : 'primary'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Platform.OS === 'ios' ? spacing.xs : spacing.md,
  },
});
