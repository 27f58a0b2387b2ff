import { applyAuditEvent, buildUnknownLine } from '@tapsake/data/audits/lineRules';
import type { AuditEvent, AuditLine } from '@tapsake/data/audits/schemas';

import type { AuditContext } from './AuditContext';
import { AuditLineIndex } from './AuditLineIndex';
import { buildItemLine } from './buildItemLine';
import { mapById } from './mapById';

/** The server's lines of an audit, with this phone's events applied on top. */
export class ReplicaLines {
  readonly index: AuditLineIndex;
  private readonly baseLinesById: Map<string, AuditLine>;
  private readonly localEventsById = new Map<string, AuditEvent>();

  constructor(
    private readonly context: AuditContext,
    private readonly auditId: string,
    baseLines: AuditLine[],
    localEvents: AuditEvent[],
  ) {
    this.index = new AuditLineIndex(baseLines);
    this.baseLinesById = mapById(baseLines);
    for (const event of mapById(localEvents).values()) this.addLocalEvent(event);
  }

  getLine(lineId: string): AuditLine {
    return this.index.findLine(lineId) ?? this.getBaseLine(lineId);
  }

  hasLocalEvents(): boolean {
    return this.localEventsById.size > 0;
  }

  listLocalEvents(): AuditEvent[] {
    return [...this.localEventsById.values()];
  }

  addLocalEvent(event: AuditEvent): void {
    this.localEventsById.set(event.id, event);
    this.applyEvent(event);
  }

  /** Resets the affected lines to the server's, then reapplies the events that are still local. */
  mergeServerLines(serverLines: AuditLine[], uploadedEvents: AuditEvent[]): void {
    for (const line of serverLines) {
      this.baseLinesById.set(line.id, line);
      this.index.setLine(line);
    }
    for (const { lineId } of this.listLocalEvents()) this.index.setLine(this.getBaseLine(lineId));
    for (const { id } of uploadedEvents) this.localEventsById.delete(id);
    for (const event of this.listLocalEvents()) this.applyEvent(event);
  }

  private applyEvent(event: AuditEvent): void {
    this.index.setLine(applyAuditEvent(this.getLine(event.lineId), event, this.context.auditor.id));
  }

  private getBaseLine(lineId: string): AuditLine {
    const line = this.baseLinesById.get(lineId);
    if (line) return line;
    const item = this.context.itemCache.findItem(lineId);
    return item
      ? buildItemLine(this.auditId, item, { isExpected: false })
      : buildUnknownLine(this.auditId, lineId);
  }
}
