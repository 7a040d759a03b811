import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { panCamera, rotateCamera, zoomCamera, type Viewport } from '@/domain/map/camera';
import type { Point } from '@/domain/map/ground';

import type { CameraControl } from './useCamera';

interface Props {
  viewport: Viewport;
  updateCamera: CameraControl['updateCamera'];
  isRotatable?: boolean;
  onTap?(screenPoint: Point): void;
  children: ReactNode;
}

/** Fills its parent. Callbacks run on the JavaScript thread, where each frame is computed. */
export function MapGestures(props: Props): ReactElement {
  const { viewport, updateCamera, isRotatable = false, onTap, children } = props;
  const pan = usePanGesture({
    testID: 'map-pan',
    runOnJS: true,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      updateCamera((camera) => panCamera(camera, { x: changeX, y: changeY })),
  });
  const pinch = usePinchGesture({
    testID: 'map-pinch',
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - viewport.width / 2, y: focalY - viewport.height / 2 };
      updateCamera((camera) => zoomCamera(camera, scaleChange, focus));
    },
  });
  const rotation = useRotationGesture({
    runOnJS: true,
    enabled: isRotatable,
    onUpdate: ({ rotationChange }) =>
      updateCamera((camera) => rotateCamera(camera, rotationChange)),
  });
  const tap = useTapGesture({
    testID: 'map-tap',
    runOnJS: true,
    enabled: onTap !== undefined,
    onActivate: ({ x, y }) => onTap?.({ x, y }),
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch, rotation), tap);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
