import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls onBack in place of navigating when Android's back button is pressed. */
export function useHardwareBack(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
