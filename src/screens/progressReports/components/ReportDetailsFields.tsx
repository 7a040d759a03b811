import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { createChoices } from '@/components/form/createChoices';
import { DateTimeField } from '@/components/form/DateTimeField';
import { useField } from '@/components/form/Field';
import { PickerBox, PickerField } from '@/components/form/PickerField';
import { usePersonOptions, useWorkPackOptions } from '@/components/form/recordOptions';
import { useOptionPicker } from '@/components/overlay/OptionPicker';
import { ACTIVITY_LABELS, listBuildTypeOptions } from '@/domain/workPacks';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useTime';

import type { ReportFormValues } from '../reportFormValues';
import type { ReportForm } from '../useReportForm';

const ACTIVITY_CHOICES = createChoices(ACTIVITY_LABELS);

/** Not a `PickerField`: `selectWorkPack` needs the previous work pack to be in the form still. */
function WorkPackField({ reportForm }: { reportForm: ReportForm }): ReactElement {
  const { form, selectWorkPack } = reportForm;
  const { pickOne } = useOptionPicker();
  const options = useWorkPackOptions();
  const { value, frame } = useField<string | null, ReportFormValues>({
    control: form.control,
    name: 'workPackId',
    label: 'Work pack',
  });
  return (
    <PickerBox
      frame={frame}
      text={value ?? undefined}
      description={useRecord('work-packs', value)?.scope}
      onPress={() => pickOne({ title: frame.label, options, value, onChange: selectWorkPack })}
    />
  );
}

export function ReportDetailsFields({ reportForm }: { reportForm: ReportForm }): ReactElement {
  const { control } = reportForm.form;
  const [date, buildType] = useWatch({ control, name: ['date', 'buildType'] });
  const isToday = date === useToday();
  return (
    <Card>
      <WorkPackField reportForm={reportForm} />
      <DateTimeField
        control={control}
        name="date"
        label="Date"
        hint={isToday ? undefined : 'This is not today. Check that it is the day of the work.'}
        mode="date"
      />
      <ChoiceField control={control} name="activity" label="Activity" choices={ACTIVITY_CHOICES} />
      <PickerField
        control={control}
        name="buildType"
        label="Build type"
        options={listBuildTypeOptions(buildType)}
      />
      <PickerField
        control={control}
        name="fieldCopyAuthorId"
        label="Field-copy author"
        options={usePersonOptions()}
      />
    </Card>
  );
}
