import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { SiteScene } from '@/components/map/SiteScene';
import { useOpenTower, useTowers } from '@/components/map/useTowers';
import { useViewport } from '@/components/map/useViewport';
import { COLORS } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/spacing';
import { createFeaturedScene } from '@/domain/map/featuredScene';
import { getStatusColour } from '@/domain/tagStatus';
import { formatCount, formatNumber } from '@/domain/text';
import type { LoadState } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';

const ASPECT_RATIO = 1.42;
const EMPTY_MESSAGES: Record<LoadState, string> = {
  ready: 'No scaffolds are registered yet',
  loading: 'Downloading scaffolds…',
  offline: 'Scaffolds download when you have signal',
  error: 'Could not download the scaffolds yet',
};

export function HomeScene(): ReactElement {
  const { openRoute } = useRouter();
  const { towers, loadState } = useTowers();
  const { viewport, onLayout } = useViewport(ASPECT_RATIO);
  const featured = useMemo(() => createFeaturedScene(towers, viewport), [towers, viewport]);
  const unsafeCount = useMemo(
    () => towers.filter(({ status }) => getStatusColour(status) === 'red').length,
    [towers],
  );
  const openTower = useOpenTower(({ id }) => openRoute('siteMap', { id }));
  const shownCount = featured.scene.index.items.length;

  return (
    <View onLayout={onLayout} style={styles.scene}>
      <SiteScene {...featured} viewport={viewport} onPinPress={({ tower }) => openTower(tower)} />
      {towers.length === 0 ? (
        <AppText variant="secondary" style={styles.message}>
          {EMPTY_MESSAGES[loadState]}
        </AppText>
      ) : (
        <View style={styles.caption}>
          {unsafeCount > 0 && (
            <AppText variant="caption" color={COLORS.danger}>
              Do not use: {formatNumber(unsafeCount)}
            </AppText>
          )}
          <AppText variant="caption">
            {shownCount} of {formatCount(towers.length, 'scaffold')}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function SiteMapLink(): ReactElement {
  const { openRoute } = useRouter();
  return (
    <Touchable onPress={() => openRoute('siteMap')} style={styles.link}>
      <AppText variant="label" color={COLORS.brand}>
        Open site map
      </AppText>
      <ChevronRight color={COLORS.brand} size={SIZES.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scene: { width: '100%', aspectRatio: ASPECT_RATIO, justifyContent: 'center' },
  message: { marginTop: SPACING.xxxl, textAlign: 'center' },
  caption: { position: 'absolute', left: SPACING.lg, bottom: 0, pointerEvents: 'none' },
  link: {
    minHeight: SIZES.touchTarget,
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
