import { useRef, useState } from 'react';

import { useEnqueue } from '@/hooks/useOutbox';
import { useRuntime } from '@/hooks/useRuntime';
import {
  createAttendanceWrite,
  type AttendanceInput,
} from '@/services/attendance/createAttendanceWrite';

export interface AttendanceSave {
  /** Stays true after a successful save. */
  isSaving: boolean;
  /** Resolves to whether this call stored the record. */
  saveRecord(input: Omit<AttendanceInput, 'atMs'>): Promise<boolean>;
}

/** Saves at most one record, however often the button is pressed. */
export function useAttendanceSave(): AttendanceSave {
  const { clock } = useRuntime();
  const enqueue = useEnqueue();
  const [isSaving, setIsSaving] = useState(false);
  // A ref as well as state, so that a second press in the same frame is ignored.
  const isLocked = useRef(false);
  return {
    isSaving,
    async saveRecord(input) {
      if (isLocked.current) return false;
      isLocked.current = true;
      setIsSaving(true);
      const write = createAttendanceWrite({ ...input, atMs: clock.now() });
      const isStored = await enqueue([write], { isSilent: true });
      isLocked.current = isStored;
      setIsSaving(isStored);
      return isStored;
    },
  };
}
