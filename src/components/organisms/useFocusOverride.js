import { useState } from 'react';

/** A map fits focusBounds again when its size or insets change, unless the user has since moved away from them. */
export function useFocusOverride(focusBounds, onUserMove) {
  const [overriddenBounds, setOverriddenBounds] = useState(null);

  function startUserMove() {
    setOverriddenBounds(focusBounds);
    onUserMove?.();
  }

  return { isOverridden: overriddenBounds === focusBounds, startUserMove };
}
