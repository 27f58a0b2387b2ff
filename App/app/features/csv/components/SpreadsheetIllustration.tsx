import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { lightColors, tileColors } from '@app/theme/colors';

const ROWS = [
  { color: tileColors.orange, nameWidth: 40 },
  { color: tileColors.cyan, nameWidth: 30 },
  { color: tileColors.purple, nameWidth: 44 },
  { color: tileColors.teal, nameWidth: 34 },
];
const { surface, separator, scanAccent, onScanAccent } = lightColors;

/** A sheet of items with a tag on its corner. Its colours suit both colour schemes. */
export function SpreadsheetIllustration() {
  return (
    <Svg width={216} height={171} viewBox="0 0 240 190">
      <Circle cx={120} cy={95} r={93} fill={tileColors.blue} fillOpacity={0.14} />
      <G transform="translate(34 38) rotate(-5)">
        <Rect width={160} height={128} rx={12} fill={surface} />
        <Path d="M0 26V12A12 12 0 0 1 12 0h136a12 12 0 0 1 12 12v14Z" fill={tileColors.green} />
        <Path
          d="M15 13h32m43 0h18m20 0h18"
          stroke={surface}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path d="M0 51h160M0 76h160M0 101h160M80 26v102M118 26v102" stroke={separator} />
        {ROWS.map(({ color, nameWidth }, index) => (
          <G key={color} transform={`translate(10 ${31 + index * 25})`}>
            <Rect width={15} height={15} rx={4} fill={color} />
            <Rect
              transform="translate(21 5)"
              width={nameWidth}
              height={6}
              rx={3}
              fill={tileColors.slate}
            />
            <Path d="M80 8h16m22 0h20" stroke={separator} strokeWidth={6} strokeLinecap="round" />
          </G>
        ))}
      </G>
      <G transform="translate(192 140)">
        <Circle r={31} fill={scanAccent} stroke={surface} strokeWidth={4} />
        <Circle cx={-11} r={3.5} fill={onScanAccent} />
        <Path
          d="M-3-8a12 12 0 0 1 0 16M5-15a22 22 0 0 1 0 30"
          fill="none"
          stroke={onScanAccent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
