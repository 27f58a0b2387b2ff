import type { PoolClient } from 'pg';

import type { Audit } from '@tapsake/data/audits/schemas';
import type { Permission, Role } from '@tapsake/data/orgs/permissions';

import { type Database, executeStatement } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import { requireOrgPermission } from '../orgs/access.ts';
import { findAudit } from './auditQueries.ts';

/** The user who sent a request, and the audit in its path. */
export interface AuditCaller {
  userId: string;
  auditId: string;
}

export interface AuditAccess {
  audit: Audit;
  userId: string;
  role: Role;
}

/** Throws NOT_FOUND outside the audit's organization and FORBIDDEN without `permission`. */
export async function requireAuditPermission(
  database: Database,
  { userId, auditId }: AuditCaller,
  permission: Permission,
): Promise<AuditAccess> {
  const audit = await findAudit(database, auditId);
  if (!audit) throw new RequestError('NOT_FOUND');
  const role = await requireOrgPermission(database, userId, audit.orgId, permission);
  return { audit, userId, role };
}

/** Like `requireAuditPermission`, and locks the audit row. Every change to an audit starts here. */
export async function lockAudit(
  transaction: PoolClient,
  caller: AuditCaller,
  permission: Permission,
): Promise<AuditAccess> {
  await executeStatement(transaction, 'SELECT FROM audits WHERE id = $1 FOR NO KEY UPDATE', [
    caller.auditId,
  ]);
  return requireAuditPermission(transaction, caller, permission);
}
