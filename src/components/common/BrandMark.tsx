import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { COLORS } from '@/constants/colors';

/** One braced scaffold bay. */
export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={COLORS.brand} />
      <Path
        d="M21 12V52M43 12V52M13 21H51M13 43H51M21 43L43 21"
        stroke={COLORS.textInverse}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
