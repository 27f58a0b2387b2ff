import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { bubbleStyles, getBubbleColors } from './bubbleStyles';

export function TextBubble({ body, isOutgoing }: { body: string; isOutgoing: boolean }) {
  const { fill, text } = getBubbleColors(useTheme().colors, isOutgoing);
  return (
    <View style={[bubbleStyles.bubble, styles.padding, { backgroundColor: fill }]}>
      <AppText selectable style={{ color: text }}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  padding: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});
