import type { AuditEvent } from '@tapsake/data/audits/schemas';

import {
  buildAuditEvent,
  finishAuditFixture,
  startAuditFixture,
  uploadAuditEvents,
} from '../testing/auditFixtures.ts';
import type { Seed } from './seedCoreRecords.ts';
import { getPastTime } from './seedHelpers.ts';

const MINUTES_PER_WEEK = 7 * 24 * 60;

function buildPastEvent(item: { id: string }, minuteCount: number, fields?: Partial<AuditEvent>) {
  return buildAuditEvent(item, { ...fields, occurredAt: getPastTime(minuteCount, 'minutes') });
}

async function seedFinishedAudit({ users, org, items }: Seed): Promise<void> {
  const audit = await startAuditFixture(
    { org, site: org.sites.van, owner: users.business },
    getPastTime(MINUTES_PER_WEEK + 20, 'minutes'),
  );
  await uploadAuditEvents(
    users.member,
    audit,
    buildPastEvent(items.drill, MINUTES_PER_WEEK + 16),
    buildPastEvent(items.grinder, MINUTES_PER_WEEK + 12),
    buildPastEvent(items.ladder, MINUTES_PER_WEEK + 8, { type: 'manual' }),
    buildPastEvent(items.ladder, MINUTES_PER_WEEK + 7, {
      type: 'flag',
      note: 'Tag is peeling off',
    }),
  );
  await finishAuditFixture(users.business, audit, getPastTime(MINUTES_PER_WEEK, 'minutes'));
}

async function seedAuditInProgress({ users, org, items }: Seed): Promise<void> {
  const audit = await startAuditFixture(
    { org, site: org.sites.warehouse, owner: users.business },
    getPastTime(16, 'minutes'),
  );
  await uploadAuditEvents(
    users.admin,
    audit,
    buildPastEvent(items.tileCutter, 12),
    buildPastEvent(items.tileCutter, 11, { type: 'flag', note: 'Worn blade' }),
    buildPastEvent(items.grinder, 9, { type: 'flag', note: 'Out for repair' }),
  );
}

/** Uses the API, which accepts the past times of work that was done offline. */
export async function seedAudits(seed: Seed): Promise<void> {
  await seedFinishedAudit(seed);
  await seedAuditInProgress(seed);
}
