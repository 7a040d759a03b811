import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Point } from '@/domain/map/ground';
import type { AreaLabel } from '@/domain/map/planFrame';

const BOX = { width: 140, height: 80 };

interface Props {
  point: Point;
  /** Which edge of the content touches `point`. */
  edge: 'top' | 'bottom';
  children: ReactNode;
}

/** Centres its content on a screen point. It moves by a transform, so a frame causes no layout. */
export function MapAnchor({ point, edge, children }: Props): ReactElement {
  const transform = [{ translateX: point.x }, { translateY: point.y }];
  return <View style={[styles.box, styles[edge], { transform }]}>{children}</View>;
}

export function AreaLabels({ labels }: { labels: AreaLabel[] }): ReactElement {
  return (
    <View aria-hidden style={styles.labels}>
      {labels.map((label) => (
        <MapAnchor key={label.name} point={label} edge="top">
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
            {label.name}
          </AppText>
        </MapAnchor>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...BOX,
    position: 'absolute',
    left: -BOX.width / 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  top: { top: 0 },
  bottom: { top: -BOX.height, justifyContent: 'flex-end' },
  labels: { position: 'absolute', inset: 0, top: 4, pointerEvents: 'none' },
});
