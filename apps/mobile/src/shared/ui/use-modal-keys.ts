import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, type View } from 'react-native';

/** Android's back key dismisses the dialog. Returns the ref for its panel. */
export function useModalKeys(onDismiss: () => void): RefObject<View | null> {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }, []);
  return useRef<View>(null);
}
