import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ChoiceField, YES_NO_CHOICES } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { useScaffoldOptions } from '@/components/form/recordOptions';
import { TextField } from '@/components/form/TextField';
import { useModals } from '@/components/overlay/ModalHost';
import { CodeScanner } from '@/components/scan/CodeScanner';
import { DUTY_LABELS, findTagByCode, normalizeTagCode } from '@/domain/tagStatus';
import { addDays, formatDate } from '@/domain/time';
import { allowText, MAX_SHORT_TEXT_LENGTH, requireAnswer, requireText } from '@/domain/validation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouter } from '@/hooks/useRoutes';
import { useRuntime } from '@/hooks/useRuntime';
import { useProject } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';

import { COLOUR_CHOICES } from './components/colourChoices';

const MAX_CODE_LENGTH = 100;
const DUTY_RATINGS = ['light', 'medium', 'heavy'] as const;
const DUTY_CHOICES = DUTY_RATINGS.map((value) => ({ value, label: DUTY_LABELS[value] }));

const codeSchema = requireText('Scan or type the tag’s code', MAX_CODE_LENGTH)
  .refine((code) => /^[ -~]*$/.test(code), 'Use plain letters, digits and punctuation')
  .transform(normalizeTagCode);
const tagSchema = z.object({
  scaffoldId: requireAnswer(z.string(), 'Choose the scaffold'),
  entryPoint: allowText(MAX_SHORT_TEXT_LENGTH),
  colour: requireAnswer(z.enum(['green', 'yellow', 'red']), 'Choose a colour'),
  dutyRating: requireAnswer(z.enum(DUTY_RATINGS), 'Choose a duty rating'),
  isHarnessRequired: requireAnswer(z.boolean(), 'Say whether a harness is required'),
  precautions: allowText(),
});

export function TagIssueScreen(): ReactElement {
  const { records } = useRuntime();
  const { replaceRoute } = useRouter();
  const { openSheet } = useModals();
  const expiry = addDays(useToday(), useProject().inspectionIntervalDays);
  const isCodeTaken = (code: string): boolean =>
    findTagByCode(records.getRecords('tags').values(), code) !== undefined;
  const form = useRecordForm({
    schema: tagSchema
      .extend({
        code: codeSchema.refine((code) => !isCodeTaken(code), 'Another tag already has this code'),
      })
      .refine((tag) => tag.colour !== 'yellow' || tag.isHarnessRequired || tag.precautions !== '', {
        path: ['precautions'],
        message: 'A yellow tag needs its precautions',
      }),
    defaultValues: {
      code: '',
      scaffoldId: null,
      entryPoint: '',
      colour: null,
      dutyRating: null,
      isHarnessRequired: null,
      precautions: '',
    },
    createWrites: (payload, { recordId }) => [{ entity: 'tags', id: recordId, payload }],
    onSubmitted: (_, { recordId }) => replaceRoute('tagDetail', { id: recordId }),
  });
  const { control } = form;
  const colour = useWatch({ control, name: 'colour' });

  function openScanner(): void {
    openSheet({
      title: 'Scan the new tag',
      isTall: true,
      render: (close) => (
        <CodeScanner
          isActive
          hint="Point at the tag’s QR code"
          inputLabel="Type the code"
          onCode={(text) => {
            form.setValues({ code: normalizeTagCode(text) });
            close();
          }}
        />
      ),
    });
  }

  return (
    <FormScreen form={form} title="Raise a tag" submitLabel="Raise tag">
      <Card>
        <TextField
          control={control}
          name="code"
          label="Tag code"
          placeholder="Printed under the QR code"
          autoCapitalize="characters"
          maxLength={MAX_CODE_LENGTH}
        />
        <Button variant="secondary" icon={ScanLine} label="Scan the code" onPress={openScanner} />
        <PickerField
          control={control}
          name="scaffoldId"
          label="Scaffold"
          options={useScaffoldOptions()}
        />
        <TextField
          control={control}
          name="entryPoint"
          label="Entry point"
          placeholder="Such as North ladder"
        />
      </Card>
      <Card>
        <ChoiceField control={control} name="colour" label="Colour" choices={COLOUR_CHOICES} />
        <ChoiceField
          control={control}
          name="dutyRating"
          label="Duty rating"
          choices={DUTY_CHOICES}
        />
        <ChoiceField
          control={control}
          name="isHarnessRequired"
          label="Is a harness required?"
          choices={YES_NO_CHOICES}
        />
        <TextField
          control={control}
          name="precautions"
          label={colour === 'red' ? 'Why it must not be used' : 'Precautions'}
          multiline
        />
      </Card>
      <Notice
        tone="neutral"
        title={`Valid to the end of ${formatDate(expiry)}`}
        message="Raise a tag only on a scaffold that you have just inspected."
      />
    </FormScreen>
  );
}
