import { v4 as generateUuid } from 'uuid';

import { applyAuditEvent, buildUnknownLine } from '@tapsake/data/audits/lineRules';
import type { Audit, AuditEvent, AuditLine } from '@tapsake/data/audits/schemas';

import { ChangeNotifier } from '../../offline/ChangeNotifier';
import { auditEventKind, auditFinishKind, auditStartKind } from '../operationKinds';
import type { AuditContext } from './AuditContext';
import { AuditLineIndex } from './AuditLineIndex';
import type { AuditRecord } from './AuditStorage';
import { buildItemLine } from './buildItemLine';
import { fetchAuditChanges } from './fetchAuditChanges';
import { getPendingOperations } from './getPendingOperations';

type OmitFromEach<Union, Key extends string> = Union extends unknown ? Omit<Union, Key> : never;
export type LineChange = OmitFromEach<AuditEvent, 'id' | 'occurredAt'>;

export interface AuditState {
  /** Includes this phone's changes. */
  audit: Audit;
  lineIndex: AuditLineIndex;
  lineRevision: number;
  hasLocalChanges: boolean;
}

const mapById = <Value extends { id: string }>(values: Value[]) =>
  new Map(values.map((value) => [value.id, value]));

/**
 * An audit on this phone: the server's lines, with the local events applied on top. An event stays
 * local until a download that began after its upload, so the screen never loses it in between.
 */
export class AuditReplica extends ChangeNotifier {
  readonly auditId: string;
  private readonly baseLinesById: Map<string, AuditLine>;
  private readonly localEventsById: Map<string, AuditEvent>;
  private lineIndex: AuditLineIndex;
  private state: AuditState | undefined;

  constructor(
    private readonly context: AuditContext,
    private record: AuditRecord,
    baseLines: AuditLine[],
    localEvents: AuditEvent[],
  ) {
    super();
    this.auditId = record.audit.id;
    this.baseLinesById = mapById(baseLines);
    this.localEventsById = mapById(localEvents);
    this.lineIndex = new AuditLineIndex(baseLines);
    for (const event of this.localEventsById.values()) this.applyEvent(event);
  }

  /** Returns the same object until the audit changes. */
  getState = (): AuditState => (this.state ??= this.buildState());

  getLineOfTag(tagUid: string): AuditLine {
    const item = this.context.itemCache.findItemByTag({ tagUid });
    const itemId = item?.orgId === this.record.audit.orgId ? item.id : undefined;
    return this.getLine(itemId ?? this.lineIndex.findLineIdByTagUid(tagUid) ?? tagUid);
  }

  /** Shows the change, and resolves, only once it is in the queue. */
  async recordChange(change: LineChange): Promise<AuditEvent> {
    const event = { ...change, id: generateUuid(), occurredAt: new Date().toISOString() };
    await this.context.queue.enqueueOperation(auditEventKind, { ...this.getReference(), event });
    this.localEventsById.set(event.id, event);
    this.applyEvent(event);
    this.publishState();
    // The queue has the event, so full storage must not report it as failed.
    await this.context.auditStorage.saveEvent(this.auditId, event).catch(() => undefined);
    return event;
  }

  async finishAudit(): Promise<void> {
    const payload = { ...this.getReference(), finishedAt: new Date().toISOString() };
    const outcome = await this.context.queue.submitOperation(auditFinishKind, payload);
    const isOnServer = this.record.audit.revision > 0;
    if (outcome?.status === 'rejected' && isOnServer) throw outcome.error;
    await this.replaceRecord({ ...this.record, localFinishedAt: payload.finishedAt });
  }

  /** Queues the whole audit again, after the server rejected a start that was made offline. */
  async resendAudit(): Promise<void> {
    const { queue } = this.context;
    const { audit, localFinishedAt: finishedAt } = this.record;
    const reference = this.getReference();
    const events = [...this.localEventsById.values()];
    await Promise.all([
      queue.enqueueOperation(auditStartKind, audit),
      ...events.map((event) => queue.enqueueOperation(auditEventKind, { ...reference, event })),
      finishedAt && queue.enqueueOperation(auditFinishKind, { ...reference, finishedAt }),
    ]);
  }

  /** A response that arrives after `signal` aborts is discarded. */
  async downloadChanges(signal: AbortSignal): Promise<void> {
    const { api, auditStorage, queue } = this.context;
    const pending = getPendingOperations(queue, this.auditId);
    if (pending.hasStart) return;
    const pendingEventsById = mapById(pending.events);
    const uploadedEvents = [...this.localEventsById.values()].filter(
      ({ id }) => !pendingEventsById.has(id),
    );
    const isFinishUploaded = this.record.localFinishedAt !== null && !pending.finishedAt;

    const { lineRevision, audit: oldAudit } = this.record;
    const { audit, lines } = await fetchAuditChanges(api, this.auditId, lineRevision);
    const hasServerChanges = audit.revision !== lineRevision || audit.pdfUrl !== oldAudit.pdfUrl;
    const hasUploads = uploadedEvents.length > 0 || isFinishUploaded;
    if (signal.aborted || !(hasServerChanges || hasUploads)) return;

    // With the writes in this order, the next download completes an interrupted one.
    await auditStorage.saveLines(this.auditId, lines);
    this.mergeLines(lines, uploadedEvents);
    const localFinishedAt = isFinishUploaded ? null : this.record.localFinishedAt;
    await this.replaceRecord({ audit, lineRevision: audit.revision, localFinishedAt });
    await auditStorage.removeEvents(this.auditId, uploadedEvents);
  }

  private replaceRecord(record: AuditRecord): Promise<void> {
    this.record = record;
    this.publishState();
    return this.context.auditStorage.saveRecord(record);
  }

  /** Resets the affected lines to the server's, then reapplies the events that are still local. */
  private mergeLines(lines: AuditLine[], uploadedEvents: AuditEvent[]): void {
    const isFirstDownload = this.record.lineRevision === 0;
    if (isFirstDownload) {
      this.baseLinesById.clear();
      this.lineIndex = new AuditLineIndex(lines);
    }
    for (const line of lines) {
      this.baseLinesById.set(line.id, line);
      this.lineIndex.setLine(line);
    }
    for (const { lineId } of this.localEventsById.values()) {
      this.lineIndex.setLine(this.getBaseLine(lineId));
    }
    for (const { id } of uploadedEvents) this.localEventsById.delete(id);
    for (const event of this.localEventsById.values()) this.applyEvent(event);
  }

  private applyEvent(event: AuditEvent): void {
    const line = this.getLine(event.lineId);
    this.lineIndex.setLine(applyAuditEvent(line, event, this.context.auditor.id));
  }

  private getLine(lineId: string): AuditLine {
    return this.lineIndex.findLine(lineId) ?? this.getBaseLine(lineId);
  }

  private getBaseLine(lineId: string): AuditLine {
    const line = this.baseLinesById.get(lineId);
    if (line) return line;
    const item = this.context.itemCache.findItem(lineId);
    return item
      ? buildItemLine(this.auditId, item, { isExpected: false })
      : buildUnknownLine(this.auditId, lineId);
  }

  private getReference() {
    return { auditId: this.auditId, siteName: this.record.audit.siteName };
  }

  private buildState(): AuditState {
    const { audit, lineRevision, localFinishedAt } = this.record;
    const hasLocalChanges = this.localEventsById.size > 0 || localFinishedAt !== null;
    const localAuditors = hasLocalChanges ? [this.context.auditor] : [];
    return {
      audit: {
        ...audit,
        finishedAt: audit.finishedAt ?? localFinishedAt,
        auditors: [...mapById([...audit.auditors, ...localAuditors]).values()],
        tally: this.lineIndex.tally,
      },
      lineIndex: this.lineIndex,
      lineRevision,
      hasLocalChanges,
    };
  }

  private publishState(): void {
    this.state = undefined;
    this.notifyListeners();
  }
}
