import type { GlyphName } from '@app/components/Glyph';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import type { TileColor } from '@app/theme/colors';

export const MENU_TILE_SIZE = 30;

interface Props {
  icon: GlyphName;
  color: TileColor;
  title: string;
  detail?: string;
  value?: string;
  onPress?: () => void;
}

export function MenuRow({ icon, color, ...rowProps }: Props) {
  return (
    <ListRow leading={<IconTile icon={icon} color={color} size={MENU_TILE_SIZE} />} {...rowProps} />
  );
}
