import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `onBack` is set. The latest to take it over wins. */
export function useAndroidBackButton(onBack: (() => void) | undefined): void {
  const isActive = onBack !== undefined && Platform.OS === 'android';
  const handlePress = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isActive]);
}
