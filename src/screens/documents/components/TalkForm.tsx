import isEqual from 'fast-deep-equal';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactElement } from 'react';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { Chip, ChipRow } from '@/components/common/Chip';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { MultiPickerField, PickerField } from '@/components/form/PickerField';
import { usePersonOptions } from '@/components/form/recordOptions';
import { TextField } from '@/components/form/TextField';
import { getOpenSignIns } from '@/domain/attendance';
import { sortBy } from '@/domain/collections';
import {
  COMMON_TALK_TOPICS,
  DOCUMENT_KIND_LABELS,
  listPresentUserIds,
  MAX_ATTENDEE_COUNT,
  type TalkKind,
} from '@/domain/documents';
import type { InitialValues } from '@/domain/forms';
import { formatNumber } from '@/domain/text';
import { allowText, requireText } from '@/domain/validation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordMap, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useUser } from '@/hooks/useSession';
import { useNow, useToday } from '@/hooks/useTime';

const talkSchema = z.object({
  title: requireText('Give the topic'),
  date: z.string(),
  notes: allowText(),
  attachedDocumentId: z.string().nullable(),
  userIds: z
    .array(z.string())
    .min(1, 'Add at least one attendee')
    .max(MAX_ATTENDEE_COUNT, `Add at most ${formatNumber(MAX_ATTENDEE_COUNT)} attendees`),
});

/** Who is signed in: on the whole site, and in the crews that the user leads or belongs to. */
function usePresentPeople(): { siteUserIds: string[]; crewUserIds: string[] } {
  const ownUserId = useUser().id;
  const people = useRecordMap('people');
  const crews = useRecordMap('crews');
  const records = useRecordMap('attendance-records');
  const openSignIns = useMemo(() => getOpenSignIns(records.values()), [records]);
  const siteUserIds = listPresentUserIds(openSignIns.values(), useNow());
  const crewUserIds = siteUserIds.filter((userId) => {
    const crew = crews.get(people.get(userId)?.crewId ?? '');
    return crew && (crew.supervisorId === ownUserId || crew.id === people.get(ownUserId)?.crewId);
  });
  return { siteUserIds, crewUserIds };
}

interface Props {
  kind: TalkKind;
  initialValues?: InitialValues<'dailyBriefing'> & InitialValues<'toolboxTalk'>;
}

export function TalkForm({ kind, initialValues = {} }: Props): ReactElement {
  const { replaceRoute } = useRouter();
  const { siteUserIds, crewUserIds } = usePresentPeople();
  const fileDocuments = useRecords('documents').filter(({ fileKey }) => fileKey);
  const documentOptions = sortBy(fileDocuments, ({ title }) => title.toLowerCase()).map(
    ({ id, title }) => ({ value: id, label: title }),
  );
  const form = useRecordForm({
    schema: talkSchema,
    defaultValues: {
      title: kind === 'briefing' ? DOCUMENT_KIND_LABELS.briefing : '',
      date: useToday(),
      notes: '',
      attachedDocumentId: null,
      userIds: crewUserIds,
    },
    // Spoken names replace the default attendees, and add to a list that the user has changed.
    applyInitialValues(values) {
      const { userIds: heardIds } = initialValues;
      const keptIds = heardIds && isEqual(values.userIds, crewUserIds) ? [] : values.userIds;
      return {
        ...values,
        ...initialValues,
        userIds: [...new Set([...keptIds, ...(heardIds ?? [])])],
      };
    },
    createWrites: ({ userIds, ...fields }, { recordId }) => [
      { entity: 'documents', id: recordId, payload: { ...fields, kind, attendeeIds: userIds } },
    ],
    onSubmitted: (_, { recordId }) => replaceRoute('documentDetail', { id: recordId }),
  });
  const { control } = form;
  const attendeeShortcuts = [
    { label: 'My crew on site', userIds: crewUserIds },
    { label: 'Everyone on site', userIds: siteUserIds },
  ].filter(({ userIds }) => userIds.length > 0);

  return (
    <FormScreen form={form} title={DOCUMENT_KIND_LABELS[kind]} submitLabel="Save and start signing">
      <Card>
        <TextField control={control} name="title" label="Topic" placeholder="What is it about?" />
        {kind === 'toolbox' && (
          <ChipRow>
            {COMMON_TALK_TOPICS.map((title) => (
              <Chip key={title} label={title} onPress={() => form.setValues({ title })} />
            ))}
          </ChipRow>
        )}
        <DateTimeField control={control} name="date" label="Date" mode="date" />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="The points you will cover"
          multiline
        />
        <PickerField
          control={control}
          name="attachedDocumentId"
          label="Attached document"
          options={documentOptions}
          clearLabel="No document"
        />
      </Card>
      <Card>
        <MultiPickerField
          control={control}
          name="userIds"
          label="Attendees"
          hint="Anyone who arrives late can still sign."
          options={usePersonOptions()}
        />
        <ChipRow>
          {attendeeShortcuts.map(({ label, userIds }) => (
            <Chip
              key={label}
              icon={Users}
              label={`${label} (${formatNumber(userIds.length)})`}
              onPress={() => form.setValues({ userIds })}
            />
          ))}
        </ChipRow>
      </Card>
    </FormScreen>
  );
}
