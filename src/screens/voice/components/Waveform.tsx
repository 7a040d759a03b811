import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { COLORS } from '@/constants/colors';
import { DURATIONS_MS, RADIUS, SPACING } from '@/constants/spacing';

const BAR_HEIGHTS = [6, 12, 18, 26, 16, 32, 24, 14, 28, 36, 22, 12, 24, 16, 8, 12, 6];
const PULSE_DURATION_MS = 2 * DURATIONS_MS.long;

/** Pulses while the microphone is on. It does not measure the sound level. */
export function Waveform({ isActive = false }: { isActive?: boolean }): ReactElement {
  const isAnimated = !useReducedMotion() && isActive;
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!isAnimated) return undefined;
    const config = { toValue: 1, duration: 2 * PULSE_DURATION_MS, useNativeDriver: true };
    const animation = Animated.loop(Animated.timing(phase, config));
    animation.start();
    return animation.stop;
  }, [isAnimated, phase]);

  return (
    <View aria-hidden style={styles.waveform}>
      {BAR_HEIGHTS.map((height, index) => {
        const outputRange = index % 2 === 0 ? [1, 0.4, 1] : [0.7, 1.1, 0.7];
        const scaleY = isAnimated ? phase.interpolate({ inputRange: [0, 0.5, 1], outputRange }) : 1;
        return (
          <Animated.View key={index} style={[styles.bar, { height, transform: [{ scaleY }] }]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  bar: { width: 4, borderRadius: RADIUS.pill, backgroundColor: COLORS.brand },
});
