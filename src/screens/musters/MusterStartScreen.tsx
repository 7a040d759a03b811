import CloudOff from 'lucide-react-native/icons/cloud-off';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { useModals } from '@/components/overlay/ModalHost';
import {
  isStored,
  MUSTER_TYPE_LABELS,
  willMergeInto,
  type Muster,
  type MusterType,
} from '@/domain/musters';
import { requireAnswer } from '@/domain/validation';
import { useIsServerReachable } from '@/hooks/useCacheAge';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouter } from '@/hooks/useRoutes';
import { useProject } from '@/hooks/useSession';
import { useNow } from '@/hooks/useTime';

import { MUSTER_TYPE_ICONS } from './musterIcons';
import { useActiveMuster } from './useMuster';

const MUSTER_TYPES = Object.keys(MUSTER_TYPE_LABELS) as MusterType[];
const TYPE_CHOICES = MUSTER_TYPES.map((value) => ({
  value,
  label: MUSTER_TYPE_LABELS[value],
  icon: MUSTER_TYPE_ICONS[value],
}));
const startSchema = z.object({
  musterType: requireAnswer(z.enum(MUSTER_TYPES), 'Choose the type of muster'),
});

function describeOverlap(activeMuster: Muster, nowMs: number): string {
  return willMergeInto(activeMuster, nowMs)
    ? 'Your call joins it, and its check-ins are kept.'
    : 'Your call replaces it, and everyone must check in again.';
}

export function MusterStartScreen(): ReactElement {
  const { replaceRoute } = useRouter();
  const { confirm } = useModals();
  const projectName = useProject().name;
  const isServerReachable = useIsServerReachable();
  const activeMuster = useActiveMuster();
  const now = useNow();
  const form = useRecordForm({
    schema: startSchema,
    defaultValues: { musterType: null as MusterType | null },
    createWrites: ({ musterType }, { recordId }) => [
      { entity: 'musters', id: recordId, payload: { musterType, status: 'active', endReason: '' } },
    ],
    // A success toast would cover the banner that says that nobody has been alerted.
    isSilent: true,
    onSubmitted: (_, { recordId }) => replaceRoute('musterHeadcount', { id: recordId }),
  });
  const overlap = activeMuster && !form.isSubmitting && describeOverlap(activeMuster, now);

  async function confirmStart(): Promise<void> {
    const { musterType } = form.getValues();
    // Without a type, `submit` only shows the field's error.
    if (!musterType) return form.submit();
    const isConfirmed = await confirm({
      title: `Call a muster: ${MUSTER_TYPE_LABELS[musterType].toLowerCase()}?`,
      message: overlap
        ? `A muster is already on. ${overlap}`
        : `This alerts the phones at ${projectName} that Putlog can reach. Sound the site alarm too.`,
      confirmLabel: 'Confirm',
      isDestructive: true,
    });
    if (isConfirmed) await form.submit();
  }

  return (
    <FormScreen
      form={form}
      title="Start muster"
      subtitle={projectName}
      submitLabel="Start muster"
      footer={
        <Button
          variant="danger"
          icon={Siren}
          label="Start muster"
          isLoading={form.isSubmitting}
          onPress={confirmStart}
        />
      }
    >
      {isServerReachable ? (
        <Notice
          tone="red"
          icon={Siren}
          title="Sound the site alarm first"
          message="Putlog cannot alert a phone that has no signal, or that has the app closed."
        />
      ) : (
        <Notice
          tone="red"
          icon={CloudOff}
          title="No connection: use the site alarm"
          message="Nobody is alerted until this phone reaches the server. Roll call still works."
        />
      )}
      {overlap && (
        <Notice
          title={
            isStored(activeMuster) ? 'A muster is already on' : 'Your last call is not sent yet'
          }
          message={overlap}
        />
      )}
      <Card>
        <ChoiceField
          control={form.control}
          name="musterType"
          label="Type of muster"
          choices={TYPE_CHOICES}
        />
      </Card>
    </FormScreen>
  );
}
