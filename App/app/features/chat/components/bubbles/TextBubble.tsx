import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { bubbleStyles, getBubbleColors } from './bubbleStyles';

interface Props {
  body: string;
  /** For screen readers, which convey neither the colour nor the side of the bubble. */
  senderName: string;
  isOutgoing: boolean;
}

export function TextBubble({ body, senderName, isOutgoing }: Props) {
  const { fill, text } = getBubbleColors(useTheme().colors, isOutgoing);
  return (
    <View style={[bubbleStyles.bubble, styles.padding, { backgroundColor: fill }]}>
      <AppText selectable aria-label={`${senderName}: ${body}`} style={{ color: text }}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  padding: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});
