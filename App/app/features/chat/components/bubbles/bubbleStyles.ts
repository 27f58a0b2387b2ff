import { StyleSheet } from 'react-native';

import type { ThemeColors } from '@app/theme/colors';

export function getBubbleColors(colors: ThemeColors, isOutgoing: boolean) {
  return isOutgoing
    ? { fill: colors.primary, text: colors.onPrimary }
    : { fill: colors.surface, text: colors.text };
}

export const bubbleStyles = StyleSheet.create({
  bubble: { maxWidth: '82%', borderRadius: 18, overflow: 'hidden' },
  incomingColumn: { alignItems: 'flex-start', gap: 3, paddingTop: 3 },
  outgoingColumn: { alignItems: 'flex-end', gap: 3, paddingTop: 3 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingBottom: 6,
  },
});
