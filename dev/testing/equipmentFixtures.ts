import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import {
  type EquipmentDates,
  type EquipmentRecord,
  equipmentRecordSchema,
  type ServiceEntryFields,
} from '@tapsake/data/equipment/schemas';

import { buildUploadForm, PDF_FIXTURE } from './fileFixtures.ts';
import type { UserFixture } from './userFixtures.ts';

export async function fetchEquipmentRecord(
  user: UserFixture,
  item: { id: string },
): Promise<EquipmentRecord> {
  const response = await user.client.get(`/api/items/${item.id}/equipment-record`);
  assert.equal(response.status, 200);
  return equipmentRecordSchema.parse(response.data);
}

export function patchEquipmentDates(
  user: UserFixture,
  item: { id: string },
  dates: Partial<EquipmentDates>,
) {
  return user.client.patch(`/api/items/${item.id}/equipment-record`, dates);
}

export function putServiceEntry(
  user: UserFixture,
  item: { id: string },
  { id = randomUUID(), ...fields }: Partial<ServiceEntryFields & { id: string }> = {},
) {
  const body = { date: '2026-03-01', note: 'Replaced the chuck', ...fields };
  return user.client.put(`/api/items/${item.id}/service-entries/${id}`, body);
}

export function uploadManual(
  user: UserFixture,
  item: { id: string },
  { id = randomUUID(), content = PDF_FIXTURE } = {},
) {
  const form = buildUploadForm(content, 'Drill guide.pdf', { id });
  return user.client.post(`/api/items/${item.id}/manuals`, form);
}
