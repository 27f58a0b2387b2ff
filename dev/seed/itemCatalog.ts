import type { ItemCategory } from '@tapsake/data/items/categories';

import type { LoginName } from './logins.ts';

export const SEED_ORG_NAME = 'Example Builders';

export const SEED_SITES = {
  warehouse: { name: 'Warehouse', kind: 'warehouse' },
  van: { name: 'Van 2', kind: 'van' },
  school: { name: 'Riverside School', kind: 'site' },
} as const;

export interface SeedItem {
  name: string;
  category: ItemCategory;
  publicNote?: string;
  serialNumber?: string;
  /** The name of a file in `pictures/`, without its extension. */
  pictureName?: string;
}

export const PERSONAL_ITEMS = {
  backpack: {
    owner: 'pro',
    name: 'Green backpack',
    category: 'Bag',
    pictureName: 'backpack',
    publicNote: 'It has my sketchbooks inside. Thank you for getting in touch!',
  },
  camera: { owner: 'pro', name: 'Film camera', category: 'Camera', pictureName: 'camera' },
  dog: {
    owner: 'pro',
    name: 'Biscuit',
    category: 'Pet',
    pictureName: 'dog',
    publicNote: 'Friendly, but nervous near traffic. He will sit for a treat.',
  },
  keys: { owner: 'pro', name: 'House keys', category: 'Keys', pictureName: 'keys' },
  laptop: { owner: 'pro', name: 'Work laptop', category: 'Electronics' },
  wallet: { owner: 'free', name: 'Brown wallet', category: 'Wallet' },
  guitar: { owner: 'free', name: 'Acoustic guitar', category: 'Instrument' },
  bike: { owner: 'business', name: 'City bike', category: 'Bike' },
} satisfies Record<string, SeedItem & { owner: LoginName }>;

export const ORG_ITEMS = {
  drill: {
    site: 'van',
    name: 'Cordless drill',
    category: 'Tool',
    pictureName: 'drill',
    serialNumber: 'CD18-204417',
  },
  level: { site: 'van', name: 'Laser level', category: 'Tool', serialNumber: 'LL360-88102' },
  ladder: { site: 'van', name: 'Extension ladder', category: 'Equipment' },
  grinder: { site: 'warehouse', name: 'Angle grinder', category: 'Tool' },
  compressor: {
    site: 'warehouse',
    name: 'Air compressor',
    category: 'Equipment',
    serialNumber: 'AC50-31977',
  },
  generator: {
    site: 'warehouse',
    name: 'Generator',
    category: 'Equipment',
    serialNumber: 'GX3000-5126',
  },
  tileCutter: { site: 'warehouse', name: 'Tile cutter', category: 'Tool' },
  stockLaptop: {
    site: 'warehouse',
    name: 'Stock laptop',
    category: 'Electronics',
    serialNumber: '5CD3147KQ2',
  },
  saw: { site: 'school', name: 'Circular saw', category: 'Tool' },
  mixer: { site: 'school', name: 'Cement mixer', category: 'Equipment' },
  thermalCamera: {
    site: 'school',
    name: 'Thermal camera',
    category: 'Camera',
    serialNumber: 'TC160-70453',
  },
} satisfies Record<string, SeedItem & { site: keyof typeof SEED_SITES }>;

const ALL_ITEMS: SeedItem[] = [...Object.values(PERSONAL_ITEMS), ...Object.values(ORG_ITEMS)];

/** The values are fixed, so that the preview can simulate the tag without asking the server. */
export function getSeedTag(item: SeedItem): { uid: string; code: string } {
  const suffix = String(ALL_ITEMS.indexOf(item) + 20);
  return { uid: `04A35C1B7E60${suffix}`, code: `7K3M9QXA2B${suffix}` };
}
