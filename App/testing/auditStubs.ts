import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import {
  type Audit,
  type AuditEvent,
  auditEventsResultSchema,
  type AuditLine,
  auditLinePageSchema,
  auditPageSchema,
  auditSchema,
} from '@tapsake/data/audits/schemas';
import { buildInitialTally } from '@tapsake/data/audits/tally';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';
import { SimulatedTag } from '@tapsake/dev/fakes/nfc/SimulatedTag';

import { buildItemLine } from '@app/features/audits/replica/buildItemLine';

import { buildOrg } from './builders';
import { pressButton } from './interactions';
import { buildItemSnapshot, listStoredKeys, setOnline, stubItemChanges } from './offlineStubs';
import type { AppHarness } from './setUpApp';
import { tapTag } from './tagInteractions';

// An audit in progress of a warehouse with three items. The signed-in user is an Admin.

export const org = buildOrg({ role: 'admin' });
export const ben = { id: generateUuid(), name: 'Ben' };
export const audit: Audit = {
  id: generateUuid(),
  orgId: org.id,
  siteId: generateUuid(),
  orgName: org.name,
  siteName: 'Warehouse',
  startedAt: new Date().toISOString(),
  finishedAt: null,
  pdfUrl: null,
  revision: 1,
  auditors: [ben],
  tally: buildInitialTally(3),
};
export const AUDIT_PATH = `/api/audits/${audit.id}`;
export const AUDIT_LIST_PATH = `/api/orgs/${org.id}/audits`;

export function buildSiteItem(name: string, index: number) {
  const { orgId, siteId, siteName } = audit;
  const tagUid = `04${String(index).padStart(12, '0')}`;
  return buildItemSnapshot({ name, tagUid, orgId, siteId, siteName, siteKind: 'warehouse' });
}

export const buildLine = (item: ItemSnapshot) =>
  buildItemLine(audit.id, item, { isExpected: true });

export const items = [
  buildSiteItem('Drill', 0),
  buildSiteItem('Ladder', 1),
  buildSiteItem('Saw', 2),
] as const;
export const drill = buildLine(items[0]);
export const ladder = buildLine(items[1]);
export const saw = buildLine(items[2]);

type AuditOverrides = Partial<Audit> & { lines?: AuditLine[] };

export function stubAudit(
  app: AppHarness,
  { lines = [drill, ladder, saw], ...fields }: AuditOverrides = {},
) {
  app.api.setResponse('GET', AUDIT_PATH, { schema: auditSchema, body: { ...audit, ...fields } });
  app.api.setResponse('GET', `${AUDIT_PATH}/lines`, {
    schema: auditLinePageSchema,
    body: { lines, nextCursor: null },
  });
}

/** The server ignores the events of `ignoredLine`, as if they were made after the finish. */
export function stubEventUpload(app: AppHarness, ignoredLine?: AuditLine) {
  app.api.setResponse('POST', '/api/audits/:auditId/events', ({ body }) => {
    const { events } = body as { events: AuditEvent[] };
    const ignoredEvents = events.filter(({ lineId }) => lineId === ignoredLine?.id);
    return {
      schema: auditEventsResultSchema,
      body: { ignoredEventIds: ignoredEvents.map(({ id }) => id) },
    };
  });
}

export async function openAudit(app: AppHarness, overrides?: AuditOverrides) {
  stubAudit(app, overrides);
  const view = await app.render({ route: { name: 'Audit', params: { audit } } });
  await screen.findByLabelText('Items present');
  return view;
}

export async function openAuditList(app: AppHarness, ...audits: Audit[]) {
  app.api.setResponse('GET', AUDIT_LIST_PATH, {
    schema: auditPageSchema,
    body: { audits, nextCursor: null },
  });
  stubItemChanges(app, ...items);
  const view = await app.render({ route: { name: 'AuditList', params: { orgId: org.id } } });
  await waitFor(() => expect(listStoredKeys(app, /\.cursors$|\/audits/)).toHaveLength(2));
  return view;
}

export async function scanTags(app: AppHarness, ...lines: { tagUid: string }[]) {
  await pressButton('Scan tags');
  for (const { tagUid } of lines) await tapTag(app, new SimulatedTag({ uid: tagUid }));
  await waitFor(() => expect(app.services.haptics.triggeredKinds).toHaveLength(lines.length));
}

export async function startAuditOffline(app: AppHarness) {
  const view = await openAuditList(app);
  await setOnline(app, false);
  await pressButton('New audit');
  await fireEvent.press(await screen.findByRole('radio', { name: /Warehouse/ }));
  await pressButton('Start audit');
  return view;
}
