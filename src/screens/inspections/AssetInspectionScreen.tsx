import { useRoute } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { sortBy } from '@/domain/collections';
import { ASSET_TYPES, TARGET_LABELS } from '@/domain/inspections';
import { useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import type { RouteProps } from '@/navigation/types';
import { LoadGate } from '@/screens/tags/components/LoadGate';
import { TargetChooser } from '@/screens/tags/components/TargetChooser';

import {
  ASSET_SEARCH_PLACEHOLDER,
  AssetRow,
  getAssetSearchText,
  TARGET_ICONS,
} from './components/AssetRow';
import { InspectionForm } from './components/InspectionForm';

/** Serves `ppeInspection`, `vehicleInspection` and `equipmentInspection`. */
export function AssetInspectionScreen({ params }: RouteProps<'ppeInspection'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const routeName = useRoute().name;
  const type = ASSET_TYPES.find((other) => routeName === `${other}Inspection`) ?? 'equipment';
  const title = `${TARGET_LABELS[type]} inspection`;
  const assets = useRecords('assets');
  const candidates = useMemo(
    () =>
      sortBy(
        assets.filter(({ targetType }) => targetType === type),
        ({ name }) => name.toLowerCase(),
      ),
    [assets, type],
  );
  const namedAsset = assets.find(({ id }) => id === params.initialValues?.assetId);
  return (
    <LoadGate title={title} entities={['assets', 'checklist-templates']}>
      <TargetChooser
        title={title}
        prompt="Choose what to inspect"
        routeId={params.id}
        target={namedAsset ?? assets.find(({ id }) => id === params.id)}
        candidates={candidates}
        searchPlaceholder={ASSET_SEARCH_PLACEHOLDER}
        getSearchText={getAssetSearchText}
        empty={{
          icon: TARGET_ICONS[type],
          title: 'None on this project',
          message: 'A supervisor adds each item to the project’s asset list.',
          action: canOpenRoute('assetRegistration') && {
            label: 'Add an asset',
            onPress: () => openRoute('assetRegistration'),
          },
        }}
        renderRow={(asset, onPress) => <AssetRow asset={asset} onPress={onPress} />}
      >
        {(asset) => (
          <InspectionForm target={{ type: asset.targetType, asset }} targetName={asset.name} />
        )}
      </TargetChooser>
    </LoadGate>
  );
}
