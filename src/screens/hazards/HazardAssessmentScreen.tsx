import type { ReactElement } from 'react';

import type { RouteProps } from '@/navigation/types';

import { HazardForm } from './components/HazardForm';

export function HazardAssessmentScreen({ params }: RouteProps<'hazardAssessment'>): ReactElement {
  return <HazardForm initialValues={params.initialValues} />;
}
