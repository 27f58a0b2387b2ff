import { Switch } from 'react-native';

import { ON_TILE_COLOR } from '@app/theme/colors';
import { useTheme } from '@app/theme/useTheme';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleSwitch({ label, isOn, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      thumbColor={ON_TILE_COLOR}
      trackColor={{ true: colors.primary, false: colors.textDisabled }}
    />
  );
}
