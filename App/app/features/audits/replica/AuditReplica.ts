import { v4 as generateUuid } from 'uuid';

import type { Audit, AuditEvent, AuditLine } from '@tapsake/data/audits/schemas';

import { ChangeNotifier } from '../../offline/ChangeNotifier';
import {
  auditDiscardKind,
  auditEventKind,
  auditFinishKind,
  buildAuditReference,
} from '../operationKinds';
import type { AuditContext } from './AuditContext';
import type { AuditLineIndex } from './AuditLineIndex';
import type { AuditRecord } from './AuditStorage';
import { fetchAuditChanges } from './fetchAuditChanges';
import { mapById } from './mapById';
import { enqueueWholeAudit, getPendingOperations, listRejectedEntries } from './queuedOperations';
import { ReplicaLines } from './ReplicaLines';

type OmitFromEach<Union, Key extends string> = Union extends unknown ? Omit<Union, Key> : never;
export type LineChange = OmitFromEach<AuditEvent, 'id' | 'occurredAt'>;

export interface AuditState {
  /** Includes this phone's changes. */
  audit: Audit;
  lineIndex: AuditLineIndex;
  lineRevision: number;
  hasLocalChanges: boolean;
}

/**
 * An audit on this phone. An event stays local until a download that began after its upload, so
 * the screen never loses it in between.
 */
export class AuditReplica extends ChangeNotifier {
  readonly auditId: string;
  private state: AuditState | undefined;
  private isResending = false;

  constructor(
    private readonly context: AuditContext,
    private record: AuditRecord,
    private lines: ReplicaLines,
  ) {
    super();
    this.auditId = record.audit.id;
  }

  /** Returns the same object until the audit changes. */
  getState = (): AuditState => (this.state ??= this.buildState());

  getLineOfTag(tagUid: string): AuditLine {
    const item = this.context.itemCache.findItemByTag({ tagUid });
    const itemId = item?.orgId === this.record.audit.orgId ? item.id : undefined;
    return this.lines.getLine(itemId ?? this.lines.index.findLineIdByTagUid(tagUid) ?? tagUid);
  }

  /** Shows the change, and resolves, only once it is in the queue. */
  async recordChange(change: LineChange): Promise<AuditEvent> {
    const event = { ...change, id: generateUuid(), occurredAt: new Date().toISOString() };
    const reference = buildAuditReference(this.record.audit);
    await this.context.queue.enqueueOperation(auditEventKind, { ...reference, event });
    this.lines.addLocalEvent(event);
    this.publishState();
    // The queue has the event, so full storage must not report it as failed.
    await this.context.auditStorage.saveEvent(this.auditId, event).catch(() => undefined);
    return event;
  }

  async finishAudit(): Promise<void> {
    const finishedAt = new Date().toISOString();
    const payload = { ...buildAuditReference(this.record.audit), finishedAt };
    const outcome = await this.context.queue.submitOperation(auditFinishKind, payload);
    const isOnServer = this.record.audit.revision > 0;
    if (outcome?.status === 'rejected' && isOnServer) throw outcome.error;
    await this.replaceRecord({ ...this.record, localFinishedAt: finishedAt });
  }

  async discardAudit(): Promise<void> {
    const { auditStorage, queue } = this.context;
    const reference = buildAuditReference(this.record.audit);
    const outcome = await queue.submitOperation(auditDiscardKind, reference);
    if (outcome?.status === 'rejected') throw outcome.error;
    await auditStorage.removeAudit(this.auditId);
    await queue.dismissRejectedEntries(listRejectedEntries(queue, this.auditId));
  }

  /** For an audit whose start was made offline and then rejected. */
  async resendAudit(): Promise<void> {
    const { queue } = this.context;
    this.isResending = true;
    try {
      await queue.dismissRejectedEntries(listRejectedEntries(queue, this.auditId));
      await enqueueWholeAudit(queue, this.record, this.lines.listLocalEvents());
    } finally {
      this.isResending = false;
    }
  }

  /** A response that arrives after `signal` aborts is discarded. */
  async downloadChanges(signal: AbortSignal): Promise<void> {
    const { api, auditStorage, queue } = this.context;
    const pending = getPendingOperations(queue, this.auditId);
    // During a resend, an event that is not in the queue yet would count as uploaded.
    if (pending.hasStart || this.isResending) return;
    const pendingEventsById = mapById(pending.events);
    const uploadedEvents = this.lines
      .listLocalEvents()
      .filter(({ id }) => !pendingEventsById.has(id));
    const isFinishUploaded = this.record.localFinishedAt !== null && !pending.finishedAt;

    const { lineRevision, audit: oldAudit } = this.record;
    const { audit, lines } = await fetchAuditChanges(api, this.auditId, lineRevision);
    const hasServerChanges = audit.revision !== lineRevision || audit.pdfUrl !== oldAudit.pdfUrl;
    const hasUploads = uploadedEvents.length > 0 || isFinishUploaded;
    if (signal.aborted || !(hasServerChanges || hasUploads)) return;

    // With the writes in this order, the next download completes an interrupted one.
    await auditStorage.saveLines(this.auditId, lines);
    if (this.record.lineRevision === 0) {
      // The first download replaces the lines that were built from cached items.
      this.lines = new ReplicaLines(
        this.context,
        this.auditId,
        lines,
        this.lines.listLocalEvents(),
      );
    }
    this.lines.mergeServerLines(lines, uploadedEvents);
    const localFinishedAt = isFinishUploaded ? null : this.record.localFinishedAt;
    await this.replaceRecord({ audit, lineRevision: audit.revision, localFinishedAt });
    await auditStorage.removeEvents(this.auditId, uploadedEvents);
  }

  private replaceRecord(record: AuditRecord): Promise<void> {
    this.record = record;
    this.publishState();
    return this.context.auditStorage.saveRecord(record);
  }

  private buildState(): AuditState {
    const { audit, lineRevision, localFinishedAt } = this.record;
    const hasLocalChanges = this.lines.hasLocalEvents() || localFinishedAt !== null;
    const localAuditors = hasLocalChanges ? [this.context.auditor] : [];
    return {
      audit: {
        ...audit,
        finishedAt: audit.finishedAt ?? localFinishedAt,
        auditors: [...mapById([...audit.auditors, ...localAuditors]).values()],
        tally: this.lines.index.tally,
      },
      lineIndex: this.lines.index,
      lineRevision,
      hasLocalChanges,
    };
  }

  private publishState(): void {
    this.state = undefined;
    this.notifyListeners();
  }
}
