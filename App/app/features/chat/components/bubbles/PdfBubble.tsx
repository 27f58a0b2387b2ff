import { StyleSheet, View } from 'react-native';

import { formatByteCount } from '@tapsake/data/limits';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { joinDetails } from '@app/utils/formatText';

import { bubbleStyles, getBubbleColors } from './bubbleStyles';

interface Props {
  file: { name: string; byteCount: number };
  isOutgoing: boolean;
  onPress?: () => void;
}

export function PdfBubble({ file, isOutgoing, onPress }: Props) {
  const { colors } = useTheme();
  const { fill, text } = getBubbleColors(colors, isOutgoing);
  return (
    <PressableArea
      disabled={!onPress}
      onPress={onPress}
      style={[bubbleStyles.bubble, styles.row, { backgroundColor: fill }]}
    >
      <View
        style={[
          styles.tile,
          { backgroundColor: isOutgoing ? colors.surface : colors.tones.danger.fill },
        ]}
      >
        <Glyph name="file-pdf-box" size={28} color={colors.error} />
      </View>
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2} style={{ color: text }}>
          {file.name}
        </AppText>
        <AppText variant="detail" style={{ color: text }}>
          {joinDetails('PDF', formatByteCount(file.byteCount))}
        </AppText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    paddingRight: 14,
  },
  tile: { padding: 6, borderRadius: radii.card },
  texts: { flexShrink: 1 },
});
