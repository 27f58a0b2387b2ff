import { StyleSheet, Switch, View } from 'react-native';

import { ON_TILE_COLOR } from '@app/theme/colors';
import { MIN_TARGET_SIZE } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { PressableArea } from './PressableArea';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The native switch is smaller than MIN_TARGET_SIZE, so the area around it handles the press. */
export function ToggleSwitch({ label, isOn, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <PressableArea
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          thumbColor={ON_TILE_COLOR}
          trackColor={{ true: colors.primary, false: colors.textDisabled }}
        />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: { pointerEvents: 'none' },
});
