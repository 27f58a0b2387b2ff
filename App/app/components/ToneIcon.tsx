import { StyleSheet, View } from 'react-native';

import type { Tone } from '@app/theme/colors';
import { radii } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { Glyph, type GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  tone: Tone;
  size?: number;
}

/** A glyph in a tinted circle. */
export function ToneIcon({ icon, tone, size = 44 }: Props) {
  const { text, fill } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Glyph name={icon} size={Math.round(size * 0.54)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
