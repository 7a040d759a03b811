import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { STATUS_APPEARANCES } from '@/components/tags/statusAppearance';
import { COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { groupBy } from '@/domain/collections';
import type { Tower } from '@/domain/map/scene';
import { getStatusColour, type TagColour } from '@/domain/tagStatus';
import { formatNumber } from '@/domain/text';

const FILTERS: { colour: TagColour; label: string }[] = [
  { colour: 'red', label: 'Do not use' },
  { colour: 'yellow', label: 'Caution' },
  { colour: 'green', label: 'Safe to use' },
];

interface Props {
  towers: Tower[];
  value: TagColour | null;
  onChange(value: TagColour | null): void;
}

/** The map's legend and figures. Pressing one filters by it, and pressing it again shows all. */
export function StatusFilter({ towers, value, onChange }: Props): ReactElement {
  const towersByColour = useMemo(
    () => groupBy(towers, ({ status }) => getStatusColour(status)),
    [towers],
  );
  return (
    <Row style={styles.strip}>
      {FILTERS.map(({ colour, label }) => {
        const count = formatNumber(towersByColour.get(colour)?.length ?? 0);
        const isSelected = colour === value;
        const textColor = isSelected ? COLORS.textInverse : undefined;
        return (
          <Touchable
            key={colour}
            aria-label={`${label}: ${count}`}
            aria-selected={isSelected}
            onPress={() => onChange(isSelected ? null : colour)}
            style={[styles.filter, isSelected && styles.selected]}
          >
            <Row gap="xs">
              <IconTile icon={STATUS_APPEARANCES[colour].icon} tone={colour} isSolid size={28} />
              <AppText variant="header" color={textColor} maxFontSizeMultiplier={1.1}>
                {count}
              </AppText>
            </Row>
            <AppText variant="caption" color={textColor} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  filter: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADIUS.button,
  },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
});
