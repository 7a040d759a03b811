import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { AppText } from '@/components/common/AppText';
import { STATUS_APPEARANCES } from '@/components/tags/statusAppearance';
import { COLORS } from '@/constants/colors';
import { RADIUS, SHADOWS, SPACING } from '@/constants/spacing';
import type { Pin } from '@/domain/map/pins';
import type { ScaffoldStatus } from '@/domain/tagStatus';
import { formatCount, formatNumber } from '@/domain/text';
import { TONES } from '@/theme/tones';

import { MapAnchor } from './MapAnchor';

/** Brings the pin's touch target to 48. */
const HIT_SLOP = { top: 6, bottom: 12 };

interface BodyProps {
  status: ScaffoldStatus;
  text: string;
  isCluster: boolean;
  isSelected: boolean;
}

// Memoised, because a camera move changes only a pin's position.
const PinBody = memo(function PinBody({ status, text, isCluster, isSelected }: BodyProps) {
  const { icon: Icon, tone } = STATUS_APPEARANCES[status];
  const { solid, onSolid } = TONES[tone];
  return (
    <>
      {isCluster && <View style={[styles.stack, { backgroundColor: solid }]} />}
      <View style={[styles.body, isSelected && styles.selected, { backgroundColor: solid }]}>
        <Icon color={onSolid} size={isSelected ? 17 : 13} strokeWidth={2.75} />
        <AppText
          variant={isSelected ? 'strong' : 'caption'}
          color={onSolid}
          maxFontSizeMultiplier={1.15}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
      <View style={[styles.tip, { borderTopColor: solid }]} />
    </>
  );
});

interface Props {
  pin: Pin;
  isSelected: boolean;
  onPress(): void;
}

export function ScenePin({ pin, isSelected, onPress }: Props): ReactElement {
  const { name, heightM, status } = pin.tower;
  const { instruction } = STATUS_APPEARANCES[status];
  const isCluster = pin.count > 1;
  const label = isCluster
    ? `${formatCount(pin.count, 'scaffold')}, worst status: ${instruction}`
    : `${name}, ${heightM} m, ${instruction}`;
  return (
    <MapAnchor point={pin} edge="bottom">
      {/* The gesture library's Pressable, so that a pan that starts on the pin cancels the press. */}
      <Pressable
        role="button"
        aria-label={label}
        hitSlop={HIT_SLOP}
        onPress={onPress}
        style={({ pressed }) => [styles.pin, pressed && styles.pressed]}
      >
        <PinBody
          status={status}
          text={isCluster ? `+${formatNumber(pin.count - 1)}` : `${heightM} m`}
          isCluster={isCluster}
          isSelected={isSelected}
        />
      </Pressable>
    </MapAnchor>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  pressed: { opacity: 0.6 },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 3,
    paddingLeft: 6,
    paddingRight: SPACING.sm,
    borderWidth: 1.5,
    borderColor: COLORS.surface,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.card,
  },
  selected: { paddingLeft: SPACING.sm, paddingRight: 10, boxShadow: SHADOWS.floating },
  stack: {
    position: 'absolute',
    top: -4,
    left: 5,
    right: 5,
    height: 20,
    borderRadius: RADIUS.pill,
    opacity: 0.45,
  },
  text: { fontWeight: '700' },
  tip: {
    marginTop: -2,
    borderTopWidth: 7,
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
