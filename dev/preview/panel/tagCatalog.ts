import { buildTagUrl } from '@tapsake/data/tags/tagUrl';

import type { SimulatedTagOptions } from '../../fakes/nfc/SimulatedTag.ts';
import { getSeedTag, ORG_ITEMS, PERSONAL_ITEMS, type SeedItem } from '../../seed/itemCatalog.ts';
import { SERVER_URL } from '../serverUrl.ts';

export interface CatalogTag extends SimulatedTagOptions {
  uid: string;
  label: string;
}

/** Tapsake's own sticker: an NTAG213 that carries the setup URL. */
export function buildNewTag(index: number): CatalogTag {
  const uid = `04B1${String(index).padStart(10, '0')}`;
  return { uid, label: `Sticker ${index + 1}`, url: `${SERVER_URL}/setup` };
}

export const BLANK_TAGS: CatalogTag[] = [
  { uid: '04B20000000213', label: 'NTAG213', chip: 'ntag213' },
  { uid: '04B20000000215', label: 'NTAG215', chip: 'ntag215' },
  { uid: '04B20000000216', label: 'NTAG216', chip: 'ntag216' },
];

export const EDGE_CASE_TAGS: CatalogTag[] = [
  { uid: '04B30000000001', label: 'Ultralight', chip: 'ultralight' },
  { uid: '04B30000000002', label: 'MIFARE Classic', chip: 'mifareClassic' },
  { uid: '04B30000000003', label: 'Read-only', isReadOnly: true },
  { uid: '04B30000000004', label: 'Other content', text: 'Meeting room 4' },
  { uid: '04B30000000005', label: 'Removed mid-write', removeAfterWriteCount: 3 },
];

function buildLinkedTag(item: SeedItem): CatalogTag {
  const { uid, code } = getSeedTag(item);
  return { uid, label: item.name, url: buildTagUrl(SERVER_URL, code) };
}

export const PERSONAL_TAGS = Object.values(PERSONAL_ITEMS).map(buildLinkedTag);
export const ORG_TAGS = Object.values(ORG_ITEMS).map(buildLinkedTag);
