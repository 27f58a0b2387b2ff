import { IMPORT_FIELD_LABELS as LABELS } from '@tapsake/data/csv/importFields';
import type { ItemStatus } from '@tapsake/data/items/schemas';

import type { ValueField } from '../itemValues.ts';
import { sendCsv } from '../sendCsv.ts';
import type { ExportOptions } from './ExportOptions.ts';

interface ItemExportRow extends Record<ValueField, string | null> {
  id: string;
  siteKind: string | null;
  status: ItemStatus;
  holderName: string | null;
  tagCode: string | null;
  lastScannedAt: string | null;
}

const STATUS_LABELS: Record<ItemStatus, string> = {
  active: 'Active',
  lost: 'Lost',
  lent: 'Lent',
  checked_out: 'Checked out',
};

const ITEM_EXPORT_SQL = `
  SELECT items.id, items.name, category, sites.name AS site, initcap(sites.kind) AS "siteKind",
         serial_number AS "serialNumber", asset_number AS "assetNumber",
         install_date AS "installDate", warranty_end AS "warrantyEnd",
         next_inspection AS "nextInspection", public_note AS "publicNote", items.status,
         users.display_name AS "holderName", tag_code AS "tagCode",
         items.last_scanned_at AS "lastScannedAt"
  FROM items
  LEFT JOIN sites ON sites.id = items.site_id
  LEFT JOIN equipment_records ON equipment_records.item_id = items.id
  LEFT JOIN users ON users.id = items.holder_user_id
  WHERE items.org_id = $1
  ORDER BY items.sort_name, items.id`;

export function sendItemExport(options: ExportOptions): Promise<void> {
  return sendCsv<ItemExportRow>(options.pool, options.response, {
    fileName: options.fileName,
    sql: ITEM_EXPORT_SQL,
    parameters: [options.orgId],
    columns: {
      [LABELS.name]: (item) => item.name,
      [LABELS.category]: (item) => item.category,
      [LABELS.site]: (item) => item.site,
      [LABELS.siteKind]: (item) => item.siteKind,
      [LABELS.serialNumber]: (item) => item.serialNumber,
      [LABELS.assetNumber]: (item) => item.assetNumber,
      [LABELS.installDate]: (item) => item.installDate,
      [LABELS.warrantyEnd]: (item) => item.warrantyEnd,
      [LABELS.nextInspection]: (item) => item.nextInspection,
      [LABELS.publicNote]: (item) => item.publicNote,
      Status: (item) => STATUS_LABELS[item.status],
      'Held by': (item) => item.holderName,
      'Tag code': (item) => item.tagCode,
      'Last scanned': (item) => options.formatTimestamp(item.lastScannedAt),
      [LABELS.id]: (item) => item.id,
    },
  });
}
