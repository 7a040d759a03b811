import type { ReactElement } from 'react';

import { LoadStateView } from '@/components/common/LoadStateView';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { useLoadState } from '@/hooks/useRecords';
import type { RouteProps } from '@/navigation/types';

import { TimesheetForm } from './components/TimesheetForm';

export function TimesheetFormScreen({ params }: RouteProps<'timesheet'>): ReactElement {
  // The form's defaults are read once, so these must be on the phone before it opens.
  const loadState = useLoadState('companies', 'shifts', 'people', 'crews');
  if (loadState !== 'ready') {
    return (
      <Screen title="Timesheet" isScrollable={false}>
        <LoadStateView state={loadState} />
      </Screen>
    );
  }
  if (!params.id) return <TimesheetForm initialValues={params.initialValues} />;
  return (
    <RecordLoader entity="timesheets" id={params.id} title="Timesheet">
      {(timesheet) => <TimesheetForm stored={timesheet} initialValues={params.initialValues} />}
    </RecordLoader>
  );
}
