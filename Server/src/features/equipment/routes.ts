import { randomUUID } from 'node:crypto';

import type { Request, Router } from 'express';

import {
  inspectionListQuerySchema,
  manualUploadFieldsSchema,
  serviceEntryFieldsSchema,
  updateEquipmentDatesRequestSchema,
} from '@tapsake/data/equipment/schemas';
import { pageQuerySchema } from '@tapsake/data/fields';
import { MAX_PDF_BYTES } from '@tapsake/data/limits';
import type { Permission } from '@tapsake/data/orgs/permissions';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { RequestError } from '../../http/RequestError.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { receiveUpload } from '../files/receiveUpload.ts';
import { sendStoredFile } from '../files/sendStoredFile.ts';
import { requireItemPermission } from '../items/access.ts';
import { listInspections } from './listInspections.ts';
import { findManual, getEquipmentRecord } from './queries.ts';
import {
  addManual,
  deleteManual,
  deleteServiceEntry,
  type ItemCaller,
  saveServiceEntry,
  updateEquipmentDates,
} from './service.ts';
import { listServiceEntries } from './serviceEntryQueries.ts';

export function registerEquipmentRoutes(router: Router, context: ServerContext): void {
  async function authorizeRequest(request: Request, permission: Permission): Promise<ItemCaller> {
    const user = await authenticateUser(context, request);
    const itemId = parsePathId(request.params.itemId);
    await requireItemPermission(context.pool, user.id, itemId, permission);
    return { userId: user.id, itemId };
  }

  router.get('/inspections', async (request, response) => {
    const user = await authenticateUser(context, request);
    const query = inspectionListQuerySchema.parse(request.query);
    response.json(await listInspections(context, user.id, query));
  });

  router.get('/items/:itemId/equipment-record', async (request, response) => {
    const { itemId } = await authorizeRequest(request, 'view');
    response.json({ itemId, ...(await getEquipmentRecord(context.pool, itemId)) });
  });

  router.patch('/items/:itemId/equipment-record', async (request, response) => {
    const caller = await authorizeRequest(request, 'manageItems');
    const changes = updateEquipmentDatesRequestSchema.parse(request.body);
    const record = await updateEquipmentDates(context, caller, changes);
    response.json({ itemId: caller.itemId, ...record });
  });

  router.get('/items/:itemId/service-entries', async (request, response) => {
    const { itemId } = await authorizeRequest(request, 'view');
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listServiceEntries(context.pool, itemId, cursor));
  });

  router.put('/items/:itemId/service-entries/:entryId', async (request, response) => {
    const caller = await authorizeRequest(request, 'manageItems');
    const entryId = parsePathId(request.params.entryId);
    const fields = serviceEntryFieldsSchema.parse(request.body);
    response.json(await saveServiceEntry(context, caller, entryId, fields));
  });

  router.delete('/items/:itemId/service-entries/:entryId', async (request, response) => {
    const caller = await authorizeRequest(request, 'manageItems');
    await deleteServiceEntry(context, caller, parsePathId(request.params.entryId));
    response.sendStatus(204);
  });

  router.post('/items/:itemId/manuals', async (request, response) => {
    const caller = await authorizeRequest(request, 'manageItems');
    const record = await receiveUpload(
      context,
      { request, response, maxByteCount: MAX_PDF_BYTES },
      (upload) => {
        const { id = randomUUID() } = manualUploadFieldsSchema.parse(request.body);
        return addManual(context, caller, id, upload);
      },
    );
    response.status(201).json({ itemId: caller.itemId, ...record });
  });

  router.get('/items/:itemId/manuals/:manualId', async (request, response) => {
    const { itemId } = await authorizeRequest(request, 'view');
    const manual = await findManual(context.pool, parsePathId(request.params.manualId));
    if (manual?.itemId !== itemId) throw new RequestError('NOT_FOUND');
    await sendStoredFile(context, response, manual.fileId);
  });

  router.delete('/items/:itemId/manuals/:manualId', async (request, response) => {
    const caller = await authorizeRequest(request, 'manageItems');
    await deleteManual(context, caller, parsePathId(request.params.manualId));
    response.sendStatus(204);
  });
}
