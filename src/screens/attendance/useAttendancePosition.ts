import type { LocationFix } from '@/device/types';
import { isFixFresh } from '@/domain/boundary';
import { usePosition, type Position } from '@/hooks/usePosition';
import { useRuntime } from '@/hooks/useRuntime';

export interface AttendancePosition {
  position: Position;
  /** The fix for a record that is saved now, or null if it is stale or absent. */
  getFreshFix(): LocationFix | null;
}

export function useAttendancePosition(): AttendancePosition {
  const { clock } = useRuntime();
  const position = usePosition();
  const { fix } = position;
  return { position, getFreshFix: () => (fix && isFixFresh(fix, clock.now()) ? fix : null) };
}
