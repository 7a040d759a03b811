import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OwnAttendanceLine } from '@/components/attendance/OwnAttendanceLine';
import { ListCard } from '@/components/common/Card';
import { DraftSection } from '@/components/common/DraftSection';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Column, Row } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useRouter, useRouteTable } from '@/hooks/useRoutes';
import type { RouteName } from '@/navigation/types';

import { BrandRule } from './components/BrandRule';
import { HomeHeader } from './components/HomeHeader';
import { HomeScene, SiteMapLink } from './components/HomeScene';
import { QuickActions } from './components/QuickActions';

const TILE_ROUTES: RouteName[] = [
  'tags',
  'attendance',
  'hazardAssessments',
  'workPacks',
  'requisitions',
  'progressReports',
  'scaffolds',
  'timesheets',
  'people',
];

export function HomeScreen(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const routes = useRouteTable();
  const hasSiteMap = canOpenRoute('siteMap');
  return (
    <ScrollView style={styles.screen}>
      <HomeHeader />
      {hasSiteMap && <HomeScene />}
      <Row style={styles.sceneFooter}>
        <OwnAttendanceLine />
        {hasSiteMap && <SiteMapLink />}
      </Row>
      <BrandRule />
      <Column gap="lg" style={styles.content}>
        <QuickActions />
        <DraftSection />
        <View style={styles.tiles}>
          {TILE_ROUTES.filter(canOpenRoute).map((name) => {
            const { Tile } = routes[name];
            return Tile && <Tile key={name} />;
          })}
        </View>
        <ListCard>
          <ListRow
            title="All areas and forms"
            subtitle="Everything that your account can open"
            leading={<IconTile icon={LayoutGrid} tone="brand" />}
            onPress={() => openRoute('menu')}
          />
        </ListCard>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.background },
  sceneFooter: { paddingHorizontal: SPACING.lg },
  content: { padding: SPACING.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
