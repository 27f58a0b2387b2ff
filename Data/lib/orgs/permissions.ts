import { z } from 'zod';

/** A role in an organization. The owner of a personal item has the role `owner` for that item. */
export const roleSchema = z.enum(['owner', 'admin', 'member']);
export type Role = z.infer<typeof roleSchema>;

/** The roles of an invitation or a role change. Only a handover makes an Owner. */
export const assignableRoleSchema = roleSchema.exclude(['owner']);
export type AssignableRole = z.infer<typeof assignableRoleSchema>;

export const ROLE_NAMES: Record<Role, string> = {
  owner: 'Owner',
  admin: 'Admin',
  member: 'Member',
};
export const ROLE_PHRASES: Record<Role, string> = {
  owner: 'the Owner',
  admin: 'an Admin',
  member: 'a Member',
};

const ALL_ROLES: Role[] = ['owner', 'admin', 'member'];
const MANAGER_ROLES: Role[] = ['owner', 'admin'];
const OWNER_ROLES: Role[] = ['owner'];

const ROLES_BY_PERMISSION = {
  view: ALL_ROLES,
  markLost: ALL_ROLES,
  checkOut: ALL_ROLES,
  scanInAudit: ALL_ROLES,
  manageItems: MANAGER_ROLES,
  manageCheckouts: MANAGER_ROLES,
  manageSites: MANAGER_ROLES,
  manageMembers: MANAGER_ROLES,
  manageAudits: MANAGER_ROLES,
  viewAllActivity: MANAGER_ROLES,
  importAndExport: MANAGER_ROLES,
  manageAdmins: OWNER_ROLES,
  manageOrg: OWNER_ROLES,
};
export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].includes(role);
}

/** Whether `role` may invite or remove someone with `targetRole`. Only the Owner manages Admins. */
export function canManageRole(role: Role, targetRole: Role): boolean {
  if (targetRole === 'owner') return false;
  return hasPermission(role, targetRole === 'admin' ? 'manageAdmins' : 'manageMembers');
}
