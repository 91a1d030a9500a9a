import { isOwner } from './permissions';
import { normalizeText } from './textSearch';

/** The staffId of a form that asks the server to create a staff record from the member's name. */
export const NEW_STAFF_ID = 'new';

export function isLastOwner(membershipsById, membership) {
  return isOwner(membership) && [...membershipsById.values()].filter(isOwner).length === 1;
}

/** Returns the active staff records that are linked to no membership other than membershipId. */
export function listLinkableStaff(staffById, membershipsById, membershipId) {
  const otherMemberships = [...membershipsById.values()].filter(({ id }) => id !== membershipId);
  const linkedStaffIds = new Set(otherMemberships.map(({ staffId }) => staffId));
  return [...staffById.values()].filter(({ id, active }) => active && !linkedStaffIds.has(id));
}

export function findStaffByName(staffRecords, name) {
  return staffRecords.find((staff) => normalizeText(staff.name) === normalizeText(name));
}

/** Returns only what differs from baseAttributes, so that another owner's change in the meantime survives. */
export function buildMemberUpdate(attributes, baseAttributes) {
  const changes = Object.entries(attributes).filter(([key, value]) => value !== baseAttributes[key]);
  const { staffId, ...update } = Object.fromEntries(changes);
  return staffId === NEW_STAFF_ID ? { ...update, shouldCreateStaff: true } : { ...update, staffId };
}
