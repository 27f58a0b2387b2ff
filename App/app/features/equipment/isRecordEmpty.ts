import type { EquipmentRecord } from '@tapsake/data/equipment/schemas';

export function isRecordEmpty(record: EquipmentRecord): boolean {
  const hasDate = [record.installDate, record.warrantyEnd, record.nextInspection].some(Boolean);
  return !hasDate && record.serviceEntryCount === 0 && record.manuals.length === 0;
}
