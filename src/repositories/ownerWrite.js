import { checkOwner } from '@domain/permissions';

/** Returns a replica.write that rejects with code "forbidden" unless the user is an owner. */
export function createOwnerWrite({ replica, getMembership }) {
  return (buildChanges) =>
    replica.write((records) => {
      checkOwner(getMembership());
      return buildChanges(records);
    });
}
