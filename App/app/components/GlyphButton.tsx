import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { Glyph, type GlyphName } from './Glyph';
import { PressableArea } from './PressableArea';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
}

export function GlyphButton({ icon, label, onPress, color, isDisabled }: Props) {
  const { colors } = useTheme();
  return (
    <PressableArea
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Glyph
        name={icon}
        size={24}
        color={isDisabled ? colors.textDisabled : (color ?? colors.primary)}
      />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
