import type { Response } from 'express';

import { buildExportFileName } from '@tapsake/data/csv/buildExportFileName';
import type { ExportKind } from '@tapsake/data/csv/schemas';

import type { ServerContext } from '../../../context.ts';
import { recordActivity } from '../../activity/recordActivity.ts';
import { createTimestampFormatter } from '../createTimestampFormatter.ts';
import { getOrgTimeZone } from '../queries.ts';
import { sendActivityExport } from './sendActivityExport.ts';
import { sendCheckoutExport } from './sendCheckoutExport.ts';
import { sendItemExport } from './sendItemExport.ts';

const EXPORT_SENDERS = {
  items: sendItemExport,
  checkouts: sendCheckoutExport,
  activity: sendActivityExport,
};

export async function sendOrgExport(
  { pool, clock }: ServerContext,
  response: Response,
  { userId, orgId, kind }: { userId: string; orgId: string; kind: ExportKind },
): Promise<void> {
  const formatTimestamp = createTimestampFormatter(await getOrgTimeZone(pool, orgId));
  const [today = ''] = formatTimestamp(clock.getCurrentTime().toISOString()).split(' ');
  const fileName = buildExportFileName(kind, today);
  // Recorded first, so that an interrupted download is in the log too.
  await recordActivity(pool, { orgId, userId, action: `${kind}.exported` });
  await EXPORT_SENDERS[kind]({ pool, response, orgId, fileName, formatTimestamp });
}
