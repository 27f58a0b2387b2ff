import {
  type ColumnMapping,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
  normalizeHeader,
} from '@tapsake/data/csv/importFields';

/** Headers of Snipe-IT, Shelf, Homebox, Inventory and hand-made sheets, best match first. */
const HEADER_ALIASES: Partial<Record<ImportField, string[]>> = {
  name: [
    'Asset name',
    'Item name',
    'Tool name',
    'Equipment name',
    'HB.name',
    'Title',
    'Item',
    'Tool',
    'Equipment',
    'Asset',
    'Product name',
    'Item description',
    'Description',
  ],
  fallbackName: ['Model', 'Model name'],
  category: ['Category name', 'Asset type', 'Item type', 'Tool type', 'Type'],
  site: ['Site name', 'Location', 'Location name', 'HB.location', 'Default location'],
  siteKind: ['Site kind'],
  serialNumber: ['Serial', 'Serial no.', 'Serial nr', 'S/N', 'HB.serial_number'],
  assetNumber: [
    'Asset tag',
    'Asset no.',
    'Asset ID',
    'HB.asset_id',
    'Reference no.',
    'Inventory number',
    'Inventory no.',
    'Tool number',
    'Tool no.',
    'Tool ID',
  ],
  installDate: [
    'Installed',
    'Installed on',
    'Date installed',
    'Installation date',
    'Purchase date',
    'Purchased',
    'Date purchased',
    'Date of purchase',
    'Purchased time',
    'HB.purchase_date',
    'HB.purchase_time',
  ],
  warrantyEnd: [
    'Warranty end date',
    'Warranty ends',
    'Warranty expires',
    'Warranty expiry',
    'Warranty expiration',
    'Warranty until',
    'HB.warranty_expires',
  ],
  nextInspection: ['Next inspection date', 'Next inspection due', 'Inspection due'],
};

/** Columns that match an alias but hold something else in a file with the `identifyingHeaders`. */
const EXPORT_LAYOUTS = [
  // Inventory: "Serial" is a counter, and "Item Type" says whether the item is a container.
  // Its reference numbers restart in each collection.
  {
    identifyingHeaders: ['ID', 'Reference No.'],
    ignoredHeaders: ['Serial', 'Item Type'],
    repeatsAssetNumbers: true,
  },
  // Snipe-IT: "Title" and "Type" describe the holder.
  { identifyingHeaders: ['Asset Tag', 'Model', 'Checked Out'], ignoredHeaders: ['Title', 'Type'] },
];

/** Spells out `#`, so that "Asset #" is an asset number and not the name column "Asset". */
function getHeaderKey(header: string): string {
  return normalizeHeader(header.replace(/#\s*$/, 'number'));
}

export function findExportLayout(headers: string[]) {
  const headerKeys = headers.map(getHeaderKey);
  return EXPORT_LAYOUTS.find(({ identifyingHeaders }) =>
    identifyingHeaders.every((header) => headerKeys.includes(getHeaderKey(header))),
  );
}

function listHeaderKeys(headers: string[]): string[] {
  const ignoredKeys = findExportLayout(headers)?.ignoredHeaders.map(getHeaderKey) ?? [];
  return headers.map(getHeaderKey).map((key) => (ignoredKeys.includes(key) ? '' : key));
}

/** Maps each field to the first column whose header is the field's label or one of its aliases. */
export function matchColumns(headers: string[]): ColumnMapping {
  const headerKeys = listHeaderKeys(headers);
  const columnMapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const columnIndex = [IMPORT_FIELD_LABELS[field], ...(HEADER_ALIASES[field] ?? [])]
      .map((alias) => headerKeys.indexOf(getHeaderKey(alias)))
      .find((index) => index >= 0);
    if (columnIndex !== undefined) columnMapping[field] = columnIndex;
  }

  const { fallbackName, ...otherFields } = columnMapping;
  const hasOnlyFallbackName = columnMapping.name === undefined && fallbackName !== undefined;
  return hasOnlyFallbackName ? { name: fallbackName, ...otherFields } : columnMapping;
}
