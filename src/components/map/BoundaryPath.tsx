import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/mapColors';

/** The site's ground with its dashed edge, inside an `Svg`. Holes stay unfilled. */
export function BoundaryPath({ path, fill }: { path: string; fill: string }): ReactElement {
  return (
    <Path
      d={path}
      fill={fill}
      fillRule="evenodd"
      stroke={MAP_COLORS.boundary}
      strokeWidth={1.5}
      strokeDasharray="7 5"
    />
  );
}
