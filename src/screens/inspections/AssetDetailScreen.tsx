import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { STATUS_APPEARANCES } from '@/components/tags/statusAppearance';
import { AREAS } from '@/constants/areas';
import { TARGET_LABELS, type Asset } from '@/domain/inspections';
import { joinParts } from '@/domain/text';
import { useRouter } from '@/hooks/useRoutes';
import type { RouteProps } from '@/navigation/types';
import { StatusBanner } from '@/screens/tags/components/StatusBanner';
import { useRestrictions } from '@/screens/tags/useRestrictions';

import { InspectionHistory } from './components/InspectionHistory';

function AssetDetail({ asset }: { asset: Asset }): ReactElement {
  const { id, name, targetType, serialNumber, status, restrictionIds, lastInspectedAt } = asset;
  const { openRoute, canOpenRoute } = useRouter();
  const reasons = useRestrictions(restrictionIds).map(({ reason }) => reason);
  const formName = `${targetType}Inspection` as const;
  return (
    <Screen
      title={name}
      subtitle={joinParts(TARGET_LABELS[targetType], serialNumber)}
      footer={
        canOpenRoute(formName) && (
          <Button
            icon={AREAS.inspections.icon}
            label="Inspect"
            onPress={() => openRoute(formName, { id })}
          />
        )
      }
    >
      {status === 'out_of_service' ? (
        <StatusBanner
          {...STATUS_APPEARANCES.red}
          label="Out of service"
          message={reasons.join('\n')}
        />
      ) : (
        <StatusBanner
          {...STATUS_APPEARANCES[lastInspectedAt ? 'green' : 'yellow']}
          label={lastInspectedAt ? 'No defect reported' : 'Never inspected'}
          instruction={lastInspectedAt ? 'In service' : 'Inspect first'}
          message=""
        />
      )}
      <SendStateNotice entity="assets" id={id} />
      <InspectionHistory field="targetId" value={id} />
    </Screen>
  );
}

export function AssetDetailScreen({ params }: RouteProps<'assetDetail'>): ReactElement {
  return (
    <RecordLoader entity="assets" id={params.id} title="Asset">
      {(asset) => <AssetDetail asset={asset} />}
    </RecordLoader>
  );
}
