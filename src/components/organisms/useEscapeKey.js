import { useEffect, useEffectEvent } from 'react';

import { usePlatform } from '@context/PlatformContext';

/** Calls onEscape when a hardware keyboard's Escape key is pressed, unless a component that mounted later takes it. */
export function useEscapeKey(onEscape) {
  const { hardwareKeyboard } = usePlatform();
  const handleEscape = useEffectEvent(onEscape);

  useEffect(() => hardwareKeyboard?.subscribeToEscape(() => handleEscape()), [hardwareKeyboard]);
}
