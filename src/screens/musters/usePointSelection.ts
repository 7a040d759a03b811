import { useState } from 'react';

import type { LocationFix } from '@/device/types';
import { usePosition } from '@/hooks/usePosition';
import type { FormParams } from '@/navigation/types';
import type { RecordOf } from '@/types/api';

import { useMusterPoints } from './useCheckInActions';

type MusterPoint = RecordOf<'muster-points'>;

export interface PointSelection {
  points: MusterPoint[];
  /** Undefined while the phone has no position and the user has not chosen. */
  point: MusterPoint | undefined;
  selectPoint(id: string | null): void;
  isHeard: boolean;
  fix: LocationFix | null;
}

/** The point that the user last picked or spoke, else `defaultPointId`, else the nearest. */
export function usePointSelection(
  { initialValues, heardFields }: FormParams<'musterCheckIn' | 'musterRollCall'>,
  defaultPointId?: string | null,
): PointSelection {
  const { fix } = usePosition();
  const points = useMusterPoints(fix);
  const [choice, setChoice] = useState({ id: null as string | null, initialValues });
  // Values that are spoken over the open screen replace an earlier choice.
  const chosenId = choice.initialValues === initialValues ? choice.id : null;
  const pointId = chosenId ?? initialValues?.musterPointId ?? defaultPointId;
  return {
    points,
    point: points.find(({ id }) => id === pointId) ?? (fix ? points[0] : undefined),
    selectPoint: (id) => setChoice({ id, initialValues }),
    isHeard: chosenId === null && (heardFields ?? []).includes('musterPointId'),
    fix,
  };
}
