import { buildTagUrl } from '@tapsake/data/tags/tagUrl';

import type { SimulatedTagOptions } from '../../fakes/nfc/SimulatedTag.ts';
import {
  getSeedTag,
  ORG_ITEMS,
  PERSONAL_ITEMS,
  SEED_ORG_NAME,
  type SeedItem,
} from '../../seed/itemCatalog.ts';
import { type LoginName, SEED_LOGINS } from '../../seed/logins.ts';
import { SERVER_URL } from '../serverUrl.ts';

export interface CatalogTag extends SimulatedTagOptions {
  uid: string;
  label: string;
}

interface TagGroup {
  title: string;
  tags: CatalogTag[];
}

/** Tapsake's own sticker: an NTAG213 that carries the setup URL. */
export function buildSticker(index: number): CatalogTag {
  const uid = `04B1${String(index).padStart(10, '0')}`;
  return { uid, label: `Sticker ${index + 1}`, url: `${SERVER_URL}/setup` };
}

export const BLANK_TAGS: CatalogTag[] = [
  { uid: '04B20000000213', label: 'NTAG213', chip: 'ntag213' },
  { uid: '04B20000000215', label: 'NTAG215', chip: 'ntag215' },
  { uid: '04B20000000216', label: 'NTAG216', chip: 'ntag216' },
];

const EDGE_CASE_TAGS: CatalogTag[] = [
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

function buildOwnerGroup(owner: LoginName): TagGroup {
  const items = Object.values(PERSONAL_ITEMS).filter((item) => item.owner === owner);
  return { title: `Owned by ${SEED_LOGINS[owner].displayName}`, tags: items.map(buildLinkedTag) };
}

export const TAG_GROUPS: TagGroup[] = [
  buildOwnerGroup('pro'),
  buildOwnerGroup('free'),
  buildOwnerGroup('business'),
  {
    title: `Owned by ${SEED_ORG_NAME}, the organization`,
    tags: Object.values(ORG_ITEMS).map(buildLinkedTag),
  },
  { title: 'Tags with a problem', tags: EDGE_CASE_TAGS },
];

/** The tag of a lost item, so that the finder's page has something to show. */
export const INITIAL_TAG = buildLinkedTag(PERSONAL_ITEMS.backpack);
