import { buildExportFileName } from '@tapsake/data/csv/buildExportFileName';
import type { ExportKind } from '@tapsake/data/csv/schemas';

import { Glyph, type GlyphName } from '@app/components/Glyph';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import type { TileColor } from '@app/theme/colors';
import { useTheme } from '@app/theme/useTheme';
import { getLocalCalendarDate } from '@app/utils/formatDates';

import { useExportMutation } from '../hooks/useExportMutation';

const EXPORTS: Record<
  ExportKind,
  { title: string; detail: string; icon: GlyphName; color: TileColor }
> = {
  items: {
    title: 'All items',
    detail: 'Sites, numbers, dates and holders',
    icon: 'tag-multiple',
    color: 'blue',
  },
  checkouts: {
    title: 'Checkout history',
    detail: 'Who had each tool, and when',
    icon: 'account-arrow-right',
    color: 'indigo',
  },
  activity: {
    title: 'Activity log',
    detail: 'Every change, and who made it',
    icon: 'history',
    color: 'slate',
  },
};

export function ExportRow({ orgId, kind }: { orgId: string; kind: ExportKind }) {
  const { colors } = useTheme();
  const exportMutation = useExportMutation(
    `/api/orgs/${orgId}/exports/${kind}`,
    buildExportFileName(kind, getLocalCalendarDate()),
  );
  const { title, detail, icon, color } = EXPORTS[kind];
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} size={44} />}
      title={title}
      detail={detail}
      trailing={!exportMutation.isPending && <Glyph name="tray-arrow-up" color={colors.primary} />}
      hasChevron={false}
      isPending={exportMutation.isPending}
      onPress={exportMutation.mutate}
    />
  );
}
