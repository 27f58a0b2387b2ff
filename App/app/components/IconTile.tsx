import { StyleSheet, View } from 'react-native';

import { ON_TILE_COLOR, type TileColor, tileColors } from '@app/theme/colors';

import { Glyph, type GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  color: TileColor;
  size?: number;
}

/** A white glyph on a solid rounded square. */
export function IconTile({ icon, color, size = 30 }: Props) {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.23,
          backgroundColor: tileColors[color],
        },
      ]}
    >
      <Glyph name={icon} size={Math.round(size * 0.6)} color={ON_TILE_COLOR} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
