import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { create } from 'zustand';

const NO_FOOTER = { height: 0, bottom: 0 };

const useFooterStore = create(() => ({ frame: NO_FOOTER }));

/** Returns the height of the focused screen's footer, and its distance from the window's bottom edge. */
export function useFooterFrame() {
  return useFooterStore((state) => state.frame);
}

/** Provides height and bottom to useFooterFrame while the calling screen is focused. */
export function useReportFooterFrame(height, bottom) {
  const navigation = use(NavigationContext);

  useEffect(() => {
    const frame = { height, bottom };
    const setFrame = () => useFooterStore.setState({ frame });
    // The next screen may have set its own frame already.
    const clearFrame = () => useFooterStore.setState((state) => (state.frame === frame ? { frame: NO_FOOTER } : state));
    if (!navigation || navigation.isFocused()) {
      setFrame();
    }
    const unsubscribeFromFocus = navigation?.addListener('focus', setFrame);
    const unsubscribeFromBlur = navigation?.addListener('blur', clearFrame);
    return () => {
      unsubscribeFromFocus?.();
      unsubscribeFromBlur?.();
      clearFrame();
    };
  }, [navigation, height, bottom]);
}
