import type { SiteKind } from '@tapsake/data/orgs/sites';

import type { GlyphName } from '@app/components/Glyph';
import type { TileColor } from '@app/theme/colors';

interface SiteKindStyle {
  label: string;
  icon: GlyphName;
  color: TileColor;
}

export const SITE_KIND_STYLES: Record<SiteKind, SiteKindStyle> = {
  site: { label: 'Site', icon: 'map-marker', color: 'orange' },
  van: { label: 'Van', icon: 'van-utility', color: 'blue' },
  warehouse: { label: 'Warehouse', icon: 'warehouse', color: 'teal' },
};
