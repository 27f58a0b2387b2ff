import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@app/theme/useTheme';

export const BRAND_TAG_PATH =
  'M-5.66-13.1a8 8 0 0 1 11.32 0L16.66-2.1A8 8 0 0 1 19 3.56V33a8 8 0 0 1-8 8H-11a8 8 0 0 1-8-8V3.56A8 8 0 0 1-16.66-2.1ZM0-3.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 1 0 0-11Z';
export const BRAND_WAVES_PATH =
  'M-13.72 -18.73A20.5 20.5 0 0 1 13.72 -18.73M-21.41 -27.28A32 32 0 0 1 21.41 -27.28';

interface Props {
  size: number;
  /** The yellow shape behind the glyph. */
  background?: 'square' | 'circle' | 'none';
  color?: string;
}

export function BrandMark({ size, background = 'square', color }: Props) {
  const { colors } = useTheme();
  const glyphColor = color ?? colors.onScanAccent;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={background === 'none' ? '16 16 66 66' : '0 0 96 96'}
    >
      {background !== 'none' && (
        <Rect
          width={96}
          height={96}
          rx={background === 'circle' ? 48 : 22}
          fill={colors.scanAccent}
        />
      )}
      <G transform="translate(49.2 46.8) rotate(45) scale(.85)">
        <Path d={BRAND_TAG_PATH} fill={glyphColor} fillRule="evenodd" />
        <Path
          d={BRAND_WAVES_PATH}
          fill="none"
          stroke={glyphColor}
          strokeWidth={6.2}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
