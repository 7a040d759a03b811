import type { ReactElement } from 'react';
import { Circle, G, Line } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import { MAP_COLORS } from '@/constants/mapColors';
import type { Point } from '@/domain/map/ground';

const MIN_HALO_RADIUS = 20;

interface Props {
  point: Point;
  accuracyPx: number;
  /** The end of a dotted line from the position. */
  destination?: Point;
}

/** The user's position, inside an `Svg`. */
export function PositionMarker({ point, accuracyPx, destination }: Props): ReactElement {
  const haloRadius = Math.max(accuracyPx, MIN_HALO_RADIUS);
  return (
    <G>
      <Circle cx={point.x} cy={point.y} r={haloRadius} fill={MAP_COLORS.positionAccuracy} />
      {destination && (
        <Line
          x1={point.x}
          y1={point.y}
          x2={destination.x}
          y2={destination.y}
          stroke={MAP_COLORS.position}
          strokeWidth={3}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
      )}
      <Circle
        cx={point.x}
        cy={point.y}
        r={8}
        fill={MAP_COLORS.position}
        stroke={COLORS.surface}
        strokeWidth={3}
      />
    </G>
  );
}
