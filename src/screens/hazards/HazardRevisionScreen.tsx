import type { ReactElement } from 'react';

import { canRevise } from '@/domain/hazards';
import type { RouteProps } from '@/navigation/types';

import { AssessmentChooser } from './components/AssessmentChooser';
import { HazardForm } from './components/HazardForm';

export function HazardRevisionScreen({ params }: RouteProps<'hazardRevision'>): ReactElement {
  return (
    <AssessmentChooser
      title="Revise"
      emptyMessage="You are not on an open hazard assessment that fits."
      params={params}
      isEligible={canRevise}
    >
      {(parent) => <HazardForm parent={parent} initialValues={params.initialValues} />}
    </AssessmentChooser>
  );
}
