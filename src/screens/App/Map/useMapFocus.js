import { useMemo, useState } from 'react';

import { calculateCircleBounds } from '@domain/bounds';
import { findFieldsInBounds } from '@domain/fieldIndex';
import { getCloseBounds, getOverviewBounds } from '@domain/mapFocus';

function getFollowBounds({ fields, position, workspacePosition, radiusMeters }, isRadiusShown) {
  if (!position) {
    return getOverviewBounds(workspacePosition);
  }
  const closeBounds = getCloseBounds(position);
  const hasCloseField = findFieldsInBounds(fields, closeBounds).length > 0;
  return hasCloseField && !isRadiusShown ? closeBounds : calculateCircleBounds(position, radiusMeters);
}

/** The map follows the position, close up or with the whole radius, until it is fixed on some bounds. */
export function useMapFocus(focusContext) {
  const [{ fixedBounds, isRadiusShown }, setFocus] = useState({});
  const { west, south, east, north } = getFollowBounds(focusContext, isRadiusShown);

  // The camera moves on a change of identity, so equal bounds must keep theirs.
  const followBounds = useMemo(
    () => (fixedBounds ? null : { west, south, east, north }),
    [fixedBounds, west, south, east, north],
  );
  const focusBounds = fixedBounds ?? followBounds;

  return {
    focusBounds,
    isFollowingClosely: !fixedBounds && !isRadiusShown,
    followPosition: () => setFocus({}),
    followRadius: () => setFocus({ isRadiusShown: true }),
    showBounds: (bounds) => setFocus({ fixedBounds: bounds }),
    stopFollowing: () => setFocus({ fixedBounds: focusBounds }),
  };
}
