import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { AREAS } from '@/constants/areas';
import { COLORS } from '@/constants/colors';
import { RADIUS, SHADOWS, SIZES, SPACING } from '@/constants/spacing';
import { useRouter, useRouteTable } from '@/hooks/useRoutes';
import { TONES } from '@/theme/tones';

const MAX_ACTION_COUNT = 5;

/** An account gets the first actions that it may open, and only the first with each label. */
const ACTIONS = [
  { label: 'Hazards', routeName: 'hazardAssessment' },
  { label: 'Inspect', routeName: 'inspectionRound' },
  { label: 'Raise tag', routeName: 'tagIssue' },
  { label: 'Progress', routeName: 'progressReport' },
  { label: 'Muster', routeName: 'musters' },
  { label: 'Muster', routeName: 'musterCheckIn' },
  { label: 'Briefings', routeName: 'documents' },
  { label: 'Leases', routeName: 'leases' },
  { label: 'Yard', routeName: 'inventory' },
] as const;

export function QuickActions(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const routes = useRouteTable();
  const actions = ACTIONS.filter(({ routeName }) => canOpenRoute(routeName)).filter(
    ({ label }, index, allowed) => label !== allowed[index - 1]?.label,
  );
  return (
    <View style={styles.row}>
      {actions.slice(0, MAX_ACTION_COUNT).map(({ label, routeName }) => {
        const { icon: Icon, tone } = AREAS[routes[routeName].area];
        return (
          <Touchable
            key={routeName}
            aria-label={label}
            onPress={() => openRoute(routeName)}
            style={styles.action}
          >
            <View style={styles.icon}>
              <Icon color={TONES[tone].solid} size={24} />
            </View>
            <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  action: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  icon: {
    width: SIZES.button,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
});
