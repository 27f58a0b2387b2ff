/** In the order of the mapping screen. `fallbackName` supplies the name when `name` is empty. */
export const IMPORT_FIELDS = [
  'name',
  'fallbackName',
  'category',
  'site',
  'siteKind',
  'serialNumber',
  'assetNumber',
  'installDate',
  'warrantyEnd',
  'nextInspection',
  'publicNote',
  'id',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The zero-based column index of each imported field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** Shown in the app, and written as the headers of the item export. */
export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  fallbackName: 'Backup name',
  category: 'Category',
  site: 'Site',
  siteKind: 'Site type',
  serialNumber: 'Serial number',
  assetNumber: 'Asset number',
  installDate: 'Install date',
  warrantyEnd: 'Warranty end',
  nextInspection: 'Next inspection',
  publicNote: 'Public note',
  id: 'Tapsake ID',
};

/** Keeps the letters and digits of `header`, in lower case and without accents. */
export function normalizeHeader(header: string): string {
  return header
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/**
 * `publicNote` and `id` accept only the item export's own column, because another tracker's notes
 * are private and its ids identify nothing here.
 */
export function canMapColumn(field: ImportField, header: string): boolean {
  const isExportOnly = field === 'publicNote' || field === 'id';
  return !isExportOnly || normalizeHeader(header) === normalizeHeader(IMPORT_FIELD_LABELS[field]);
}

export function findMappedField(
  columnMapping: ColumnMapping,
  columnIndex: number,
): ImportField | undefined {
  return IMPORT_FIELDS.find((field) => columnMapping[field] === columnIndex);
}

/** A row needs a name to create an item, or an id or number to update one. */
export function canIdentifyItems({ name, id, assetNumber, serialNumber }: ColumnMapping): boolean {
  return (name ?? id ?? assetNumber ?? serialNumber) !== undefined;
}
