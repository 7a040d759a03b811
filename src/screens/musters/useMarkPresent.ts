import { useRef } from 'react';

import { showSuccessToast } from '@/components/overlay/toasts';
import type { HeadcountPerson } from '@/domain/headcount';
import { useRuntime } from '@/hooks/useRuntime';

import type { CheckInActions } from './useCheckInActions';

export const MIN_MARK_INTERVAL_MS = 600;

/** A marked row leaves the missing list, so a double tap would also mark the person below it. */
export function useMarkPresent(
  actions: CheckInActions,
): (person: HeadcountPerson) => Promise<void> {
  const { clock } = useRuntime();
  const lastMarkedAtMs = useRef(-Infinity);
  return async ({ id, name }) => {
    if (Math.abs(clock.now() - lastMarkedAtMs.current) < MIN_MARK_INTERVAL_MS) return;
    lastMarkedAtMs.current = clock.now();
    if (await actions.checkIn({ userId: id })) showSuccessToast(`${name} is here`);
  };
}
