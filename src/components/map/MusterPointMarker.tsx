import Flag from 'lucide-react-native/icons/flag';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES } from '@/constants/spacing';
import type { Point } from '@/domain/map/ground';
import type { RecordOf } from '@/types/api';

import { MapAnchor } from './MapAnchor';

export const MUSTER_POINT_APPEARANCE = {
  muster: { icon: Users, tone: 'green' },
  meeting: { icon: Flag, tone: 'neutral' },
} as const;

const TILE_SIZE = 34;
const RING_SIZE = 44;

interface Props {
  musterPoint: RecordOf<'muster-points'>;
  point: Point;
  isSelected: boolean;
  onPress(): void;
}

export function MusterPointMarker(props: Props): ReactElement {
  const { musterPoint, point, isSelected, onPress } = props;
  return (
    <MapAnchor point={{ x: point.x, y: point.y - RING_SIZE / 2 }} edge="top">
      <Touchable
        aria-label={`${musterPoint.name} on the plan`}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.marker}
      >
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <IconTile {...MUSTER_POINT_APPEARANCE[musterPoint.kind]} isSolid size={TILE_SIZE} />
        </View>
        <AppText
          variant="caption"
          color={COLORS.text}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {musterPoint.name}
        </AppText>
      </Touchable>
    </MapAnchor>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: SIZES.touchTarget, maxWidth: '100%', alignItems: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.input + 5,
  },
  selectedRing: { borderColor: COLORS.tagGreen, backgroundColor: COLORS.surface },
  name: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: 4,
    borderRadius: RADIUS.chip,
    backgroundColor: COLORS.surface,
    fontWeight: '700',
  },
});
