import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AREAS, type Area } from '@/constants/areas';
import { COLORS } from '@/constants/colors';
import { RADIUS, SHADOWS, SPACING } from '@/constants/spacing';
import { formatNumber } from '@/domain/text';
import type { LoadState } from '@/hooks/useRecords';
import { TONES } from '@/theme/tones';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  area: Area;
  title: string;
  count: number;
  /** What `count` counts, such as "expiring". */
  countLabel: string;
  caption: string;
  loadState: LoadState;
  onPress(): void;
}

/** A count card on Home. It opens the list that it counts. */
export function DashboardTile(props: Props): ReactElement {
  const { area, title, count, countLabel, loadState, onPress } = props;
  const { icon, tone } = AREAS[area];
  const gradientId = useId().replace(/\W/g, '');
  const isReady = loadState === 'ready';
  const placeholder = loadState === 'loading' ? 'downloading' : 'not downloaded yet';
  const caption = isReady ? props.caption : placeholder;
  return (
    <Touchable
      aria-label={isReady ? `${title}: ${count} ${countLabel}, ${caption}` : `${title}: ${caption}`}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.6">
            <Stop offset="0.35" stopColor={COLORS.input} />
            <Stop offset="1" stopColor={TONES[tone].tint} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Column gap="xs" style={styles.content}>
        <Row gap="xs" style={styles.top}>
          <Row gap="none" isFlexible isWrapping style={styles.figure}>
            <AppText variant="largeFigure" color={TONES[tone].solid}>
              {isReady ? formatNumber(count) : '–'}
            </AppText>
            <AppText variant="caption" color={TONES[tone].text}>
              {isReady ? countLabel : ''}
            </AppText>
          </Row>
          <IconTile icon={icon} tone={tone} size={36} isSolid />
        </Row>
        <Column gap="none">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="secondary">{caption}</AppText>
        </Column>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    overflow: 'hidden',
    borderWidth: 1.5,
    borderColor: COLORS.surface,
    borderRadius: RADIUS.input,
    boxShadow: SHADOWS.card,
  },
  content: { padding: SPACING.md },
  top: { alignItems: 'flex-start' },
  figure: { alignItems: 'baseline', columnGap: SPACING.xs },
});
