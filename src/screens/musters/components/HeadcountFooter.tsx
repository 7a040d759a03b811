import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import type { Headcount } from '@/domain/headcount';
import type { Muster } from '@/domain/musters';
import { useRouter } from '@/hooks/useRoutes';
import { useRuntime } from '@/hooks/useRuntime';
import { useProject } from '@/hooks/useSession';
import { useShareFile } from '@/hooks/useShareFile';
import { buildMusterReport } from '@/services/export/musterReport';

export function ActiveMusterActions({ muster }: { muster: Muster }): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  return (
    <Row>
      {canOpenRoute('musterEnd') && (
        <Button
          isFlexible
          variant="secondary"
          label="End muster"
          onPress={() => openRoute('musterEnd', { id: muster.id })}
        />
      )}
      {canOpenRoute('musterBadgeScan') && (
        <Button
          isFlexible
          icon={ScanLine}
          label="Scan badges"
          onPress={() => openRoute('musterBadgeScan')}
        />
      )}
    </Row>
  );
}

interface ReportProps {
  muster: Muster;
  headcount: Headcount;
  isUpToDate: boolean;
}

export function ShareReportButton(props: ReportProps): ReactElement {
  const { getRecords } = useRuntime().records;
  const { timeZone } = useProject();
  const { isSharing, shareReport } = useShareFile();
  return (
    <Button
      icon={Share}
      label="Share PDF report"
      isLoading={isSharing}
      onPress={() => shareReport(buildMusterReport({ ...props, timeZone, getRecords }))}
    />
  );
}
