import type { Role } from '@tapsake/data/orgs/permissions';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  member: 'Checks tools out and in, views records and takes part in audits.',
  admin: 'Manages items, sites, Members, audits and CSV files.',
  owner: 'Manages everything, including Admins, and provides the Business plan.',
};
