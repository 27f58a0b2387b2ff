import type { Access } from './RouteTable.ts';

const NO_ACCESS: Access = {
  owner: 404,
  admin: 404,
  member: 404,
  removedMember: 404,
  otherOrgOwner: 404,
  recipient: 404,
  staff: 404,
  finder: 401,
  anonymous: 401,
};

function applyToAllUsers(status: 'ok' | 403): Access {
  return {
    ...NO_ACCESS,
    owner: status,
    admin: status,
    member: status,
    removedMember: status,
    otherOrgOwner: status,
    recipient: status,
    staff: status,
  };
}

export const PUBLIC: Access = { anonymous: 'ok' };
export const ANY_USER = applyToAllUsers('ok');
export const STAFF: Access = { ...applyToAllUsers(403), staff: 'ok' };
export const BUSINESS_USERS: Access = { ...applyToAllUsers(403), owner: 'ok', otherOrgOwner: 'ok' };

export const MEMBERS: Access = { ...NO_ACCESS, owner: 'ok', admin: 'ok', member: 'ok' };
export const MANAGERS: Access = { ...MEMBERS, member: 403 };
export const OWNER: Access = { ...MANAGERS, admin: 403 };
export const RECIPIENT: Access = { ...NO_ACCESS, recipient: 'ok' };
/** For a record that is private to the Owner's account. */
export const PRIVATE_TO_OWNER: Access = { ...NO_ACCESS, owner: 'ok' };

export const FINDER: Access = { ...NO_ACCESS, finder: 'ok' };
export const THREAD_PARTICIPANTS: Access = { ...FINDER, owner: 'ok', admin: 'ok' };
/** A page accepts only the finder cookie. */
export const FINDER_BROWSER: Access = { finder: 'ok', owner: 404, anonymous: 404 };
