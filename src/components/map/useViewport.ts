import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Viewport } from '@/domain/map/camera';

export interface MeasuredViewport {
  viewport: Viewport;
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of the view that receives `onLayout`. Until then, it is as wide as the window. */
export function useViewport(aspectRatio = 1): MeasuredViewport {
  const { width } = useWindowDimensions();
  const [viewport, setViewport] = useState({ width, height: width / aspectRatio });
  return {
    viewport,
    onLayout({ nativeEvent: { layout } }) {
      // A hidden screen can report a size of zero.
      if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
    },
  };
}
