/** Decides from location readings that a signed-in person has left the site. */
import type { LocationFix } from '@/device/types';
import type { Project } from '@/types/api';

import { isFixFresh, isInsideBoundary } from './boundary';
import { MINUTE_MS } from './time';

const EXIT_CONFIRMATION_MS = 5 * MINUTE_MS;
const MAX_ACCURACY_M = 50;

/** Holds no position, so storing it leaves no trail. */
export interface ExitState {
  signInId: string;
  /**
   * Whether this phone is known to be with the person. Someone whom a supervisor signed in may have
   * left their phone at home, and must not drop off the muster list because of it.
   */
  isPhoneCarried: boolean;
  firstOutsideAtMs: number | null;
}

interface Conditions {
  boundary: Project['boundary'];
  isMusterActive: boolean;
  nowMs: number;
}

export function applyReading(
  state: ExitState,
  fix: LocationFix,
  { boundary, isMusterActive, nowMs }: Conditions,
): { state: ExitState; hasExited: boolean } {
  if (isMusterActive) return { state: { ...state, firstOutsideAtMs: null }, hasExited: false };
  if (fix.accuracyM > MAX_ACCURACY_M || !isFixFresh(fix, nowMs)) return { state, hasExited: false };
  if (isInsideBoundary(boundary, fix)) {
    return { state: { ...state, isPhoneCarried: true, firstOutsideAtMs: null }, hasExited: false };
  }
  if (!state.isPhoneCarried) return { state, hasExited: false };
  // The minimum restarts the wait if the phone's clock has been set back.
  const firstOutsideAtMs = Math.min(state.firstOutsideAtMs ?? Infinity, fix.timestamp);
  return {
    state: { ...state, firstOutsideAtMs },
    hasExited: fix.timestamp - firstOutsideAtMs >= EXIT_CONFIRMATION_MS,
  };
}
