import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** The width of the view that is given `onLayout`; the window's until it has been measured. */
export function useWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  return {
    width: measured || window.width,
    onLayout: (event) => setMeasured(event.nativeEvent.layout.width),
  };
}
