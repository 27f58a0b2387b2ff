import { v4 as generateUuid } from 'uuid';

import type { User } from '@tapsake/data/account/schemas';
import type { Item } from '@tapsake/data/items/schemas';
import type { Org } from '@tapsake/data/orgs/schemas';

const CREATED_AT = '2025-04-12T09:00:00.000Z';
export const TEST_USER_ID = '11111111-1111-4111-8111-111111111111';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: TEST_USER_ID,
    email: 'maya@example.com',
    isEmailVerified: true,
    displayName: 'Maya Example',
    timeZone: 'UTC',
    shareContact: false,
    isStaff: false,
    plan: 'free',
    planStatus: 'active',
    paidUntil: null,
    isPlanLapsed: false,
    tagCount: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    id: generateUuid(),
    ownerUserId: TEST_USER_ID,
    orgId: null,
    orgName: null,
    siteId: null,
    siteName: null,
    role: 'owner',
    name: 'Green backpack',
    category: 'Bag',
    publicNote: '',
    serialNumber: null,
    assetNumber: null,
    photoUrl: null,
    thumbnailUrl: null,
    status: 'active',
    lostSince: null,
    loan: null,
    checkout: null,
    tagUid: '04A1B2C3D4E5F6',
    tagCode: 'ABCDEFGH2345',
    tagChip: 'ntag213',
    lastScannedAt: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildOrg(overrides: Partial<Org> = {}): Org {
  return {
    id: generateUuid(),
    name: 'Example Builders',
    ownerId: TEST_USER_ID,
    timeZone: 'UTC',
    createdAt: CREATED_AT,
    role: 'owner',
    isPlanLapsed: false,
    ...overrides,
  };
}
