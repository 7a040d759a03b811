import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Screen, type ScreenProps } from '@/components/common/Screen';
import { Column } from '@/components/common/Stack';
import { useModals } from '@/components/overlay/ModalHost';
import { showStorageErrorToast } from '@/components/overlay/toasts';
import { SPACING } from '@/constants/spacing';
import type { FormName } from '@/domain/forms';
import { useDraftActions } from '@/hooks/useDraftActions';
import { useDrafts } from '@/hooks/useOutbox';
import type { FormStatus } from '@/hooks/useRecordForm';
import { useDateFormats } from '@/hooks/useTime';
import type { FormParams } from '@/navigation/types';

import { FormContext } from './Field';

interface Props extends Omit<ScreenProps, 'actions'> {
  form: FormStatus;
  submitLabel: string;
  submitIcon?: LucideIcon;
  submitVariant?: ButtonProps['variant'];
  isSubmitDisabled?: boolean;
  /** Replaces the submit button. */
  footer?: ReactNode;
}

/** Offers an earlier draft of the same form, which new initial values never overwrite. */
function EarlierDraftNotice({ form }: { form: FormStatus }): ReactElement | null {
  const route = useRoute();
  const { id } = (route.params ?? {}) as FormParams<FormName>;
  const { formatDateTime } = useDateFormats();
  const { openDraft } = useDraftActions();
  const draft = useDrafts().find(
    (other) =>
      other.routeName === route.name && other.params.id === id && other.id !== form.draftId,
  );
  if (!draft || form.saveState !== 'unchanged') return null;
  return (
    <Notice
      icon={FilePen}
      title="You have an unsent draft of this form"
      message={`${formatDateTime(draft.updatedAt)}. It is kept if you carry on here.`}
      action={{ label: 'Open that draft', onPress: () => openDraft(draft, 'replace') }}
    />
  );
}

/** The frame of every form: save state, draft label, and the pinned submit button. */
export function FormScreen({ form, children, footer, ...props }: Props): ReactElement {
  const { saveState, flushSave } = form;
  const navigation = useNavigation();
  const { confirm } = useModals();
  const { confirmDiscard } = useDraftActions();
  const { heardFields } = (useRoute().params ?? {}) as FormParams<FormName>;
  const context = useMemo(
    () => ({ heardFields: heardFields ?? [], flushSave }),
    [heardFields, flushSave],
  );

  usePreventRemove(saveState === 'failed' && !form.isSubmitting, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Leave without saving?',
      message: 'This phone could not store your latest changes. They are lost if you leave.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  async function discardDraft(): Promise<void> {
    if (await confirmDiscard()) await form.discardDraft().catch(showStorageErrorToast);
  }

  const submitButton = (
    <Button
      label={props.submitLabel}
      icon={props.submitIcon}
      variant={props.submitVariant}
      isDisabled={props.isSubmitDisabled}
      isLoading={form.isSubmitting}
      onPress={form.submit}
    />
  );
  return (
    <FormContext value={context}>
      <Screen
        {...props}
        footer={footer ?? submitButton}
        actions={
          <View style={styles.saveState}>
            {saveState === 'saving' && <Badge label="Saving" />}
            {saveState === 'saved' && <Badge label="Saved on device" tone="green" icon={Check} />}
            {saveState === 'failed' && <Badge label="Not saved" tone="red" icon={CircleAlert} />}
          </View>
        }
      >
        {saveState === 'failed' && (
          <Notice
            tone="red"
            icon={CircleAlert}
            title="This phone could not save your changes"
            message="They are still on this screen. Free up some space, then try again."
            action={{ label: 'Try again', onPress: flushSave }}
          />
        )}
        <EarlierDraftNotice form={form} />
        {children}
        {saveState !== 'unchanged' && props.isScrollable !== false && (
          <Column gap="none">
            <AppText variant="secondary" style={styles.draftLabel}>
              This is a draft. It is not sent until you finish the form.
            </AppText>
            <Button variant="link" label="Discard draft" onPress={discardDraft} />
          </Column>
        )}
      </Screen>
    </FormContext>
  );
}

const styles = StyleSheet.create({
  saveState: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  draftLabel: { textAlign: 'center' },
});
