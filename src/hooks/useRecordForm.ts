/** The one form hook: initial values, the local draft, validation, and submission to the outbox. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';

import { showErrorToast, showSavedToast, showStorageErrorToast } from '@/components/overlay/toasts';
import type { FormName } from '@/domain/forms';
import type { FormParams } from '@/navigation/types';
import type { Write } from '@/services/outbox/writeDefinition';
import type { Draft } from '@/stores/draftStore';
import type { RecordEnvelope } from '@/types/api';

import { useDraftAutosave, type DraftOrigin, type SaveState } from './useDraftAutosave';
import { useRouter } from './useRoutes';
import { useRuntime } from './useRuntime';
import { useProject, useUser } from './useSession';

export interface SubmitContext<Base> {
  /** The id for the record that this form creates. It stays the same when the draft reopens. */
  recordId: string;
  /** `base` as it was when the form first opened. */
  base: Base;
  /** The device time of the submission, as an ISO timestamp. */
  submittedAt: string;
}

export interface RecordFormOptions<Values extends FieldValues, Output, Base> {
  schema: z.ZodType<Output, Values>;
  defaultValues: Values;
  /** The record that the form edits. */
  base?: Base;
  /**
   * Applies the route's `initialValues`: on opening, and again when more are spoken over the form.
   * By default each one replaces the field of the same name.
   */
  applyInitialValues?(values: Values): Values;
  createWrites(output: Output, context: SubmitContext<Base>): Write[];
  /** Omits the "Saved on device" toast after submission. */
  isSilent?: boolean;
  /** Runs once the writes are stored. By default the form closes. */
  onSubmitted?(output: Output, context: SubmitContext<Base>): void;
}

export interface FormStatus {
  draftId: string;
  saveState: SaveState;
  isSubmitting: boolean;
  /** Validates, then stores the writes. */
  submit(): Promise<void>;
  flushSave(): void;
  discardDraft(): Promise<void>;
}

export interface RecordForm<Values extends FieldValues>
  extends
    FormStatus,
    Pick<UseFormReturn<Values>, 'control' | 'getValues' | 'setValue' | 'trigger'> {
  /** Replaces several fields at once. */
  setValues(values: Partial<Values>): void;
}

/** Returns the named draft, or the latest draft that was opened with the same parameters. */
function findDraft(drafts: Draft[], blank: Draft, draftId: string | undefined): Draft | undefined {
  if (draftId) return drafts.find((draft) => draft.id === draftId);
  return drafts.find(
    (draft) =>
      draft.userId === blank.userId &&
      draft.projectId === blank.projectId &&
      draft.routeName === blank.routeName &&
      isEqual(draft.params, blank.params),
  );
}

function findFirstMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(findFirstMessage).find(Boolean);
}

export function useRecordForm<
  Values extends FieldValues,
  Output extends FieldValues,
  Base extends RecordEnvelope | undefined = undefined,
>(options: RecordFormOptions<Values, Output, Base>): RecordForm<Values> {
  const { clock, drafts, outboxService } = useRuntime();
  const { goBack } = useRouter();
  const route = useRoute();
  const { id, draftId, initialValues, heardFields } = (route.params ?? {}) as FormParams<FormName>;
  const userId = useUser().id;
  const projectId = useProject().id;
  const applyInitialValues =
    options.applyInitialValues ?? ((values: Values): Values => ({ ...values, ...initialValues }));

  const [{ openedDraft, origin }] = useState((): { openedDraft: Draft; origin: DraftOrigin } => {
    const blank: Draft = {
      id: createUuid(),
      userId,
      projectId,
      routeName: route.name,
      // The JSON round trip drops undefined values, as storage does.
      params: JSON.parse(JSON.stringify({ id, initialValues })),
      values: applyInitialValues(options.defaultValues),
      base: options.base ?? null,
      updatedAt: '',
    };
    const savedDraft = findDraft(drafts.getState().drafts, blank, draftId);
    if (savedDraft) return { openedDraft: savedDraft, origin: 'restored' };
    return { openedDraft: blank, origin: heardFields?.length ? 'heard' : 'blank' };
  });

  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: { ...options.defaultValues, ...openedDraft.values } as DefaultValues<Values>,
  });
  const { control, getValues, setValue, trigger, subscribe, handleSubmit } = form;
  const getDraft = useCallback(
    (): Draft => ({
      ...openedDraft,
      values: JSON.parse(JSON.stringify(getValues())),
      updatedAt: new Date(clock.now()).toISOString(),
    }),
    [openedDraft, getValues, clock],
  );
  const { saveState, scheduleSave, flushSave, cancelSave } = useDraftAutosave(getDraft, origin);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A ref as well as state, so that a second press in the same frame is ignored.
  const isClosing = useRef(false);

  function setValues(values: Partial<Values>): void {
    const shouldValidate = form.formState.isSubmitted;
    for (const [name, value] of Object.entries(values)) {
      setValue(name as Parameters<typeof setValue>[0], value, { shouldValidate });
    }
  }

  useEffect(() => {
    let previousText = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback() {
        const text = JSON.stringify(getValues());
        if (text !== previousText && !isClosing.current) scheduleSave();
        previousText = text;
      },
    });
  }, [subscribe, getValues, scheduleSave]);

  const appliedInitialValues = useRef(initialValues);
  const applyLaterInitialValues = useEffectEvent(() => setValues(applyInitialValues(getValues())));
  useEffect(() => {
    if (appliedInitialValues.current !== initialValues) applyLaterInitialValues();
    appliedInitialValues.current = initialValues;
  }, [initialValues]);

  async function storeWrites(output: Output): Promise<void> {
    if (isClosing.current) return;
    const draft = getDraft();
    const base = (draft.base ?? undefined) as Base;
    const context = { recordId: draft.id, base, submittedAt: draft.updatedAt };
    const writes = options.createWrites(output, context);
    isClosing.current = true;
    setIsSubmitting(true);
    cancelSave();
    try {
      await outboxService.enqueueWrites(writes, draft);
    } catch {
      isClosing.current = false;
      setIsSubmitting(false);
      scheduleSave();
      showStorageErrorToast();
      return;
    }
    if (!options.isSilent) showSavedToast();
    if (options.onSubmitted) options.onSubmitted(output, context);
    else goBack();
  }

  return {
    control: control as unknown as RecordForm<Values>['control'],
    getValues,
    setValue,
    setValues,
    trigger,
    draftId: openedDraft.id,
    saveState,
    isSubmitting,
    flushSave,
    submit: () =>
      handleSubmit(storeWrites, (errors) =>
        showErrorToast('Not finished yet', findFirstMessage(errors)),
      )(),
    async discardDraft() {
      cancelSave();
      await drafts.discardDraft(openedDraft);
      isClosing.current = true;
      goBack();
    },
  };
}
