import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/colors';

/** The crimson line between the scene and the actions. */
export function BrandRule(): ReactElement {
  return (
    <Svg width="100%" height={2} aria-hidden>
      <Defs>
        <LinearGradient id="brandRule" x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={COLORS.brand} stopOpacity={0} />
          <Stop offset="0.5" stopColor={COLORS.brand} />
          <Stop offset="1" stopColor={COLORS.brand} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={2} fill="url(#brandRule)" />
    </Svg>
  );
}
