import { useMemo, useState } from 'react';

import { useCamera, type CameraControl } from '@/components/map/useCamera';
import { useGround } from '@/components/map/useGround';
import type { Viewport } from '@/domain/map/camera';
import {
  createScene,
  getFocusedCamera,
  getOpeningCamera,
  getOverviewCamera,
  getSceneBounds,
  SCENE_ORIENTATION,
  type Scene,
  type Tower,
} from '@/domain/map/scene';
import { getStatusColour, type TagColour } from '@/domain/tagStatus';

export interface SiteMapState extends CameraControl {
  /** The towers that pass `colourFilter`. */
  scene: Scene;
  colourFilter: TagColour | null;
  selectedTower: Tower | undefined;
  /** Also shows the whole site. */
  setColourFilter(colour: TagColour | null): void;
  /** Also centres the tower, and clears a filter that hides it. */
  selectTower(tower: Tower): void;
  clearSelection(): void;
  showOverview(): void;
}

function filterScene(scene: Scene, colour: TagColour | null): Scene {
  if (colour === null) return scene;
  const towers = scene.index.items.filter(({ status }) => getStatusColour(status) === colour);
  return createScene(towers, scene.rings, scene.areas);
}

/** The map opens on `initialScaffoldId`, or else on the scaffold with the worst status. */
export function useSiteMap(
  towers: Tower[],
  initialScaffoldId: string | undefined,
  viewport: Viewport,
): SiteMapState {
  const { rings } = useGround();
  const [colourFilter, setColourFilter] = useState<TagColour | null>(null);
  const [selectedId, setSelectedId] = useState(initialScaffoldId);
  const fullScene = useMemo(() => createScene(towers, rings), [towers, rings]);
  const scene = useMemo(() => filterScene(fullScene, colourFilter), [fullScene, colourFilter]);
  const bounds = useMemo(() => getSceneBounds(fullScene), [fullScene]);
  const selectedTower = useMemo(
    () => towers.find(({ id }) => id === selectedId),
    [towers, selectedId],
  );
  const [openingCamera] = useState(() =>
    selectedTower
      ? getFocusedCamera(scene, selectedTower, SCENE_ORIENTATION)
      : getOpeningCamera(scene, viewport),
  );
  const control = useCamera(openingCamera, bounds);
  const showOverview = (): void =>
    control.updateCamera((camera) => getOverviewCamera(fullScene, camera, viewport));

  return {
    ...control,
    scene,
    colourFilter,
    selectedTower,
    showOverview,
    setColourFilter(colour) {
      setColourFilter(colour);
      setSelectedId(undefined);
      showOverview();
    },
    selectTower(tower) {
      if (getStatusColour(tower.status) !== colourFilter) setColourFilter(null);
      setSelectedId(tower.id);
      control.updateCamera((camera) => {
        const focused = getFocusedCamera(fullScene, tower, camera);
        return { ...focused, scale: Math.max(focused.scale, camera.scale) };
      });
    },
    clearSelection: () => setSelectedId(undefined),
  };
}
