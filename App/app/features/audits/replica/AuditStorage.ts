import dayjs from 'dayjs';

import type { Audit, AuditEvent, AuditLine } from '@tapsake/data/audits/schemas';

import type { KeyValueStorage } from '@app/services/KeyValueStorage';

import { getScopeCachePrefix } from '../../offline/cache/cacheKeys';
import { listStorageKeys, readStoredValues, removeStorageKeys } from '../../offline/storageBatches';

const FINISHED_AUDIT_RETENTION_DAYS = 21;

export interface AuditRecord {
  /** As the server last sent it, without this phone's changes. */
  audit: Audit;
  /** The revision of the stored lines; 0 before the first download. */
  lineRevision: number;
  /** A finish on this phone that no download has confirmed yet. */
  localFinishedAt: string | null;
}

function isExpired({ audit: { finishedAt } }: AuditRecord): boolean {
  return finishedAt !== null && dayjs().diff(finishedAt, 'day') > FINISHED_AUDIT_RETENTION_DAYS;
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

  listRecords(): Promise<AuditRecord[]> {
    return readStoredValues(this.storage, this.recordPrefix);
  }

  async findRecord(auditId: string): Promise<AuditRecord | undefined> {
    const records = await this.listRecords();
    return records.find((record) => record.audit.id === auditId && !isExpired(record));
  }

  saveRecord(record: AuditRecord): Promise<void> {
    return this.storage.setItem(this.recordPrefix + record.audit.id, JSON.stringify(record));
  }

  listLines(auditId: string): Promise<AuditLine[]> {
    return readStoredValues(this.storage, this.getLinePrefix(auditId));
  }

  saveLines(auditId: string, lines: AuditLine[]): Promise<void> {
    const prefix = this.getLinePrefix(auditId);
    return this.storage.setMany(
      Object.fromEntries(lines.map((line) => [prefix + line.id, JSON.stringify(line)])),
    );
  }

  /** Oldest first. */
  async listEvents(auditId: string): Promise<AuditEvent[]> {
    const events = await readStoredValues<AuditEvent>(this.storage, this.getEventPrefix(auditId));
    return events.sort(
      (first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
    );
  }

  saveEvent(auditId: string, event: AuditEvent): Promise<void> {
    return this.storage.setItem(this.getEventPrefix(auditId) + event.id, JSON.stringify(event));
  }

  removeEvents(auditId: string, events: AuditEvent[]): Promise<void> {
    const keys = events.map(({ id }) => this.getEventPrefix(auditId) + id);
    return removeStorageKeys(this.storage, keys);
  }

  async removeExpiredAudits(): Promise<void> {
    for (const { audit } of (await this.listRecords()).filter(isExpired)) {
      const contentKeys = await listStorageKeys(this.storage, this.keyPrefix + audit.id);
      await removeStorageKeys(this.storage, contentKeys);
      await this.storage.removeItem(this.recordPrefix + audit.id);
    }
  }

  private getLinePrefix(auditId: string): string {
    return `${this.keyPrefix}${auditId}.line.`;
  }

  private getEventPrefix(auditId: string): string {
    return `${this.keyPrefix}${auditId}.event.`;
  }
}
