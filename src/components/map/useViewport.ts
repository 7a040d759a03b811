import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Viewport } from '@/domain/map/camera';

export interface MeasuredViewport {
  viewport: Viewport;
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of the view that receives `onLayout`. Until then, a square as wide as the window. */
export function useViewport(): MeasuredViewport {
  const windowWidth = useWindowDimensions().width;
  const [viewport, setViewport] = useState({ width: windowWidth, height: windowWidth });
  return {
    viewport,
    onLayout({ nativeEvent: { layout } }) {
      // A hidden screen can report a size of zero.
      if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
    },
  };
}
