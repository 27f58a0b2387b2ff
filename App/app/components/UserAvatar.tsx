import { StyleSheet, Text, View } from 'react-native';

import { ON_TILE_COLOR, type TileColor, tileColors } from '@app/theme/colors';
import { radii } from '@app/theme/metrics';

const AVATAR_COLORS: TileColor[] = ['indigo', 'plum', 'slate', 'brown', 'purple', 'blue'];

export function UserAvatar({ name, size = 44 }: { name: string; size?: number }) {
  const [initial = '?'] = name.toUpperCase();
  const color = AVATAR_COLORS[initial.charCodeAt(0) % AVATAR_COLORS.length] ?? 'blue';
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tileColors[color] }]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.42 }]}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initial: { color: ON_TILE_COLOR, fontWeight: '600' },
});
