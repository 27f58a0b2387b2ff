import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@app/theme/useTheme';

export function PinMarker() {
  const { colors } = useTheme();
  return (
    <Svg width={30} height={40} viewBox="0 0 30 40">
      <Path
        d="M15 38.5C10 31 1.5 23 1.5 15a13.5 13.5 0 0 1 27 0c0 8-8.5 16-13.5 23.5Z"
        fill={colors.error}
        stroke={colors.surface}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={15} cy={15} r={5} fill={colors.surface} />
    </Svg>
  );
}
