import { useState } from 'react';

import { getCloseBounds, getOverviewBounds, getWorkspacePosition } from '@domain/mapFocus';
import { useMapFields } from '@hooks/useMapFields';
import { useCompany } from '@hooks/useRecords';

/**
 * Holds the focusBounds of a map on which something is edited. Without initialBounds, the map starts on the workspace
 * and moves to the first position that arrives before keepFocus is called.
 */
export function useEditorFocus(initialBounds, position) {
  const company = useCompany();
  const fields = useMapFields();
  const [focus, setFocus] = useState(() => ({
    bounds: initialBounds ?? getOverviewBounds(getWorkspacePosition(company, fields)),
    isAwaitingPosition: !initialBounds,
  }));

  if (focus.isAwaitingPosition && position) {
    setFocus({ bounds: getCloseBounds(position), isAwaitingPosition: false });
  }

  return {
    focusBounds: focus.bounds,
    focusPosition: () => setFocus({ ...focus, isAwaitingPosition: true }),
    showBounds: (bounds) => setFocus({ bounds, isAwaitingPosition: false }),
    keepFocus: () => setFocus({ ...focus, isAwaitingPosition: false }),
  };
}
