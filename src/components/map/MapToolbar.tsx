import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { COLORS } from '@/constants/colors';
import { RADIUS, SHADOWS, SPACING } from '@/constants/spacing';

export interface MapAction {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

interface Props {
  actions: MapAction[];
  /** A column at the top right of the map, or a row along its bottom edge. */
  placement?: 'right' | 'bottom';
}

/** A capsule of controls that floats over a map. */
export function MapToolbar({ actions, placement = 'right' }: Props): ReactElement {
  return (
    <View style={[styles.capsule, styles[placement]]}>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
  right: { top: SPACING.md, right: SPACING.md, paddingVertical: 2 },
  bottom: { bottom: SPACING.xxl, alignSelf: 'center', flexDirection: 'row', paddingHorizontal: 2 },
});
