import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, spacing } from '@app/theme/metrics';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  text: string;
  /** The compact form, for the end of a list or a BottomBar. */
  isCentered?: boolean;
}

/** A line of grey explanation with an icon. */
export function Footnote({ icon, text, isCentered }: Props) {
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <Glyph name={icon} size={isCentered ? 16 : 20} />
      <AppText
        variant="detail"
        color="textSecondary"
        maxFontSizeMultiplier={isCentered ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  centered: { justifyContent: 'center', gap: 6, paddingHorizontal: 0 },
  text: { flexShrink: 1 },
});
