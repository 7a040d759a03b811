import ZoomOut from 'lucide-react-native/icons/minus';
import ZoomIn from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { constrainCamera, zoomCamera, type Camera } from '@/domain/map/camera';
import type { Bounds } from '@/domain/map/ground';

import type { MapAction } from './MapToolbar';

const ZOOM_STEP = 1.8;

export interface CameraControl {
  camera: Camera;
  updateCamera(update: (camera: Camera) => Camera): void;
  resetCamera(): void;
  zoomActions: MapAction[];
}

/** The camera follows `defaultCamera` until the user moves it, and then stays over `bounds`. */
export function useCamera(defaultCamera: Camera, bounds: Bounds): CameraControl {
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const updateCamera: CameraControl['updateCamera'] = (update) =>
    setMovedCamera((camera) => constrainCamera(update(camera ?? defaultCamera), bounds));
  const zoomBy = (factor: number): void => updateCamera((camera) => zoomCamera(camera, factor));
  return {
    camera: movedCamera ?? defaultCamera,
    updateCamera,
    resetCamera: () => setMovedCamera(null),
    zoomActions: [
      { icon: ZoomIn, label: 'Zoom in', onPress: () => zoomBy(ZOOM_STEP) },
      { icon: ZoomOut, label: 'Zoom out', onPress: () => zoomBy(1 / ZOOM_STEP) },
    ],
  };
}
