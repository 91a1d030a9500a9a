import { AppError } from './AppError';

export function isOwner(membership) {
  return membership.role === 'owner';
}

export function canViewCosts(membership, company) {
  return isOwner(membership) || company.shareCostsWithWorkers;
}

export function canEditWorkEntry(membership, workEntry) {
  return workEntry.status !== 'accepted' && (isOwner(membership) || workEntry.createdBy === membership.userId);
}

/** Throws unless membership has the owner role. */
export function checkOwner(membership) {
  if (!isOwner(membership)) {
    throw new AppError('forbidden', `membership id=${membership.id} has role=${membership.role}`);
  }
}
