import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides the content under an open sheet or dialog from TalkBack. iOS overlays do that themselves. */
export function UnderlyingContent({ isCovered, children }: Props) {
  return (
    // A collapsable view would reparent the native screens whenever `isCovered` changes.
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.content}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
