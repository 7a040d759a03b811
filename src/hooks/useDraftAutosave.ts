import { useCallback, useEffect, useRef, useState } from 'react';

import type { Unsubscribe } from '@/device/types';
import type { Draft } from '@/stores/draftStore';

import { useRuntime } from './useRuntime';

export const AUTOSAVE_DELAY_MS = 600;

/** `saved` only after storage has confirmed the latest values. */
export type SaveState = 'unchanged' | 'saving' | 'saved' | 'failed';

export type DraftOrigin = 'blank' | 'restored' | 'heard';

export interface DraftAutosave {
  saveState: SaveState;
  /** Saves shortly after the last of a run of changes. */
  scheduleSave(): void;
  /** Saves at once, if there are unsaved changes. */
  flushSave(): void;
  /** Drops the pending save, for a draft that is being submitted or discarded. */
  cancelSave(): void;
}

/** Also saves when the app goes to the background and when the form closes. */
export function useDraftAutosave(getDraft: () => Draft, origin: DraftOrigin): DraftAutosave {
  const { clock, drafts, lifecycle } = useRuntime();
  const [saveState, setSaveState] = useState<SaveState>(
    origin === 'restored' ? 'saved' : 'unchanged',
  );
  // Spoken values are the user's work too, so closing the form keeps them as a draft.
  const hasUnsavedChanges = useRef(origin === 'heard');
  const cancelTimer = useRef<Unsubscribe>(undefined);

  const cancelSave = useCallback(() => {
    cancelTimer.current?.();
    hasUnsavedChanges.current = false;
  }, []);

  const flushSave = useCallback(() => {
    if (!hasUnsavedChanges.current) return;
    cancelSave();
    drafts.saveDraft(getDraft()).then(
      () => setSaveState(hasUnsavedChanges.current ? 'saving' : 'saved'),
      () => {
        hasUnsavedChanges.current = true;
        setSaveState('failed');
      },
    );
  }, [cancelSave, drafts, getDraft]);

  const scheduleSave = useCallback(() => {
    cancelTimer.current?.();
    hasUnsavedChanges.current = true;
    setSaveState((previous) => (previous === 'failed' ? previous : 'saving'));
    cancelTimer.current = clock.setTimeout(flushSave, AUTOSAVE_DELAY_MS);
  }, [clock, flushSave]);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(flushSave);
    return () => {
      unsubscribe();
      flushSave();
    };
  }, [lifecycle, flushSave]);

  return { saveState, scheduleSave, flushSave, cancelSave };
}
