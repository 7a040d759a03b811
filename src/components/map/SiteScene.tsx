import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import { MAP_COLORS } from '@/constants/mapColors';
import type { Camera, Viewport } from '@/domain/map/camera';
import type { Pin } from '@/domain/map/pins';
import type { Scene } from '@/domain/map/scene';
import { computeSceneFrame, type FrameOptions } from '@/domain/map/sceneFrame';
import type { TowerPaths } from '@/domain/map/towerPaths';

import { BoundaryPath } from './BoundaryPath';
import { AreaLabels } from './MapAnchor';
import { ScenePin } from './ScenePin';

const SLAB_THICKNESS_TRANSFORM = 'translate(0 4)';
const STROKE_WIDTHS = { framed: 1.05, outline: 0.7 };

function TowerLayer({ paths, weight }: { paths: TowerPaths; weight: number }): ReactElement {
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      <Path d={paths.backFrames} stroke={MAP_COLORS.backFrame} strokeWidth={weight * 0.75} />
      <Path d={paths.lowerDecks} fill={MAP_COLORS.lowerDeck} />
      <Path d={paths.topDecks} fill={MAP_COLORS.topDeck} />
      <Path d={paths.unsafeTopDecks} fill={MAP_COLORS.unsafeTopDeck} />
      <Path d={paths.braces} stroke={MAP_COLORS.brace} strokeWidth={weight * 0.7} />
      <Path d={paths.frontFrames} stroke={MAP_COLORS.frontFrame} strokeWidth={weight} />
    </G>
  );
}

interface Props extends FrameOptions {
  scene: Scene;
  camera: Camera;
  viewport: Viewport;
  onPinPress(pin: Pin): void;
}

/** Draws the scaffolds in 3D, over its parent. It handles no gesture, so a page can scroll over it. */
export function SiteScene({
  scene,
  camera,
  viewport,
  onPinPress,
  ...options
}: Props): ReactElement {
  const frame = computeSceneFrame(scene, camera, viewport, options);
  const { slabs, layers, pins } = frame;
  const selectedPin = options.selectedTower && pins.at(-1);
  return (
    <View style={styles.scene}>
      <View aria-hidden style={styles.drawing}>
        <Svg {...viewport}>
          <BoundaryPath path={frame.boundaryPath} fill={COLORS.background} />
          <Path
            d={slabs.surfaces}
            fill={MAP_COLORS.slabEdge}
            stroke={MAP_COLORS.slabEdge}
            transform={SLAB_THICKNESS_TRANSFORM}
          />
          <Path d={slabs.surfaces} fill={MAP_COLORS.slab} stroke={MAP_COLORS.slabEdge} />
          <Path d={slabs.grid} fill="none" stroke={MAP_COLORS.grid} />
          <Path d={layers.map((layer) => layer.shadows).join('')} fill={MAP_COLORS.shadow} />
          {layers.map((paths, index) => (
            <TowerLayer key={index} paths={paths} weight={STROKE_WIDTHS[frame.detailLevel]} />
          ))}
        </Svg>
      </View>
      <AreaLabels labels={frame.labels} />
      {pins.map((pin) => (
        <ScenePin
          key={pin === selectedPin ? 'selected' : pin.tower.id}
          pin={pin}
          isSelected={pin === selectedPin}
          onPress={() => onPinPress(pin)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, overflow: 'hidden' },
  drawing: { pointerEvents: 'none' },
});
