import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { useModals } from '@/components/overlay/ModalHost';
import { joinParts } from '@/domain/text';
import type { SupervisorTotal } from '@/domain/timesheetSummary';
import { useRecord } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useProject } from '@/hooks/useSession';

import { useExportWarnings } from '../useExportWarnings';
import type { TimesheetWeek } from '../useTimesheetWeek';
import { ExportSheet } from './ExportSheet';

export function ExportButton(props: {
  view: TimesheetWeek;
  supervisors: SupervisorTotal[];
}): ReactElement {
  const { filter, loadState } = props.view;
  const { records } = useRuntime();
  const { openSheet } = useModals();
  const supervisor = useRecord('people', filter.supervisorId);
  const data = {
    projectName: useProject().name,
    range: filter.range,
    filterText: joinParts(
      useRecord('companies', filter.companyId)?.name,
      supervisor && `Supervised by ${supervisor.name}`,
      filter.query.trim() && `Names matching “${filter.query.trim()}”`,
    ),
    warnings: useExportWarnings(filter.range, loadState),
    supervisors: props.supervisors,
    getRecords: records.getRecords,
  };
  return (
    <IconButton
      icon={Share}
      label="Export"
      isDisabled={props.supervisors.length === 0}
      onPress={() =>
        openSheet({
          title: 'Export timesheets',
          render: (close) => <ExportSheet data={data} onShared={close} />,
        })
      }
    />
  );
}
