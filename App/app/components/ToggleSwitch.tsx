import { Switch } from 'react-native';

import { ON_TILE_COLOR } from '@app/theme/colors';
import { useTheme } from '@app/theme/useTheme';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function ToggleSwitch({ label, isOn, onChange, isDisabled }: Props) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      thumbColor={ON_TILE_COLOR}
      trackColor={{ true: colors.primary, false: colors.textDisabled }}
    />
  );
}
