import dayjs from 'dayjs';

import type { Audit, AuditEvent, AuditLine } from '@tapsake/data/audits/schemas';

import type { KeyValueStorage } from '@app/services/KeyValueStorage';

import { getScopeCachePrefix } from '../../offline/cache/cacheKeys';
import {
  readStoredValues,
  removeKeysWithPrefix,
  removeStorageKeys,
  writeStoredValues,
} from '../../offline/storageBatches';

export const AUDIT_RETENTION_DAYS = 21;

export interface AuditRecord {
  /** As the server last sent it, without this phone's changes. */
  audit: Audit;
  /** The revision of the stored lines; 0 before the first download. */
  lineRevision: number;
  /** A finish on this phone that no download has confirmed yet. */
  localFinishedAt: string | null;
}

interface StoredRecord extends AuditRecord {
  savedAt: string;
}

function isExpired({ savedAt }: StoredRecord): boolean {
  return dayjs().diff(savedAt, 'day') > AUDIT_RETENTION_DAYS;
}

/** The cached audits of one organization. Each record, line and event has its own key. */
export class AuditStorage {
  private readonly keyPrefix: string;
  private readonly recordPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    orgId: string,
  ) {
    this.keyPrefix = `${getScopeCachePrefix(userId, orgId)}audit.`;
    this.recordPrefix = `${this.keyPrefix}record.`;
  }

  listRecords(): Promise<StoredRecord[]> {
    return readStoredValues(this.storage, this.recordPrefix);
  }

  async findRecord(auditId: string): Promise<AuditRecord | null> {
    const json = await this.storage.getItem(this.recordPrefix + auditId);
    return json === null ? null : (JSON.parse(json) as StoredRecord);
  }

  saveRecord(record: AuditRecord): Promise<void> {
    const storedRecord: StoredRecord = { ...record, savedAt: new Date().toISOString() };
    return this.storage.setItem(this.recordPrefix + record.audit.id, JSON.stringify(storedRecord));
  }

  listLines(auditId: string): Promise<AuditLine[]> {
    return readStoredValues(this.storage, this.getLinePrefix(auditId));
  }

  saveLines(auditId: string, lines: AuditLine[]): Promise<void> {
    return writeStoredValues(this.storage, this.getLinePrefix(auditId), lines);
  }

  /** Oldest first. */
  async listEvents(auditId: string): Promise<AuditEvent[]> {
    const events = await readStoredValues<AuditEvent>(this.storage, this.getEventPrefix(auditId));
    return events.sort(
      (first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
    );
  }

  saveEvent(auditId: string, event: AuditEvent): Promise<void> {
    return writeStoredValues(this.storage, this.getEventPrefix(auditId), [event]);
  }

  removeEvents(auditId: string, events: AuditEvent[]): Promise<void> {
    const keys = events.map(({ id }) => this.getEventPrefix(auditId) + id);
    return removeStorageKeys(this.storage, keys);
  }

  /** The record is deleted first: without its lines, it would describe an audit of no items. */
  async removeAudit(auditId: string): Promise<void> {
    await this.storage.removeItem(this.recordPrefix + auditId);
    await removeKeysWithPrefix(this.storage, this.keyPrefix + auditId);
  }

  async removeExpiredAudits({ exceptAuditId }: { exceptAuditId: string }): Promise<void> {
    const expiredRecords = (await this.listRecords()).filter(isExpired);
    for (const { audit } of expiredRecords) {
      if (audit.id !== exceptAuditId) await this.removeAudit(audit.id);
    }
  }

  private getLinePrefix(auditId: string): string {
    return `${this.keyPrefix}${auditId}.line.`;
  }

  private getEventPrefix(auditId: string): string {
    return `${this.keyPrefix}${auditId}.event.`;
  }
}
