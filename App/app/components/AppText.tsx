import { Text, type TextProps } from 'react-native';

import type { ThemeColors, Tone } from '@app/theme/colors';
import { MAX_FONT_SCALE, typography } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

/** Headings stop growing here, so that a word still fits on a line. */
const MAX_FONT_SIZE = 40;

type TextColor = Exclude<keyof ThemeColors, 'tones'>;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  /** Overrides `color` with the text colour of a status tone. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  isCentered,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize)}
      {...textProps}
      style={[
        typography[variant],
        { color: tone ? colors.tones[tone].text : colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
