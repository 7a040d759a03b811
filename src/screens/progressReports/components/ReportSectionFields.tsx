import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card, Section } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { DateTimeField } from '@/components/form/DateTimeField';
import { MaterialLinesField } from '@/components/form/MaterialLinesField';
import { PhotosField } from '@/components/form/PhotosField';
import { MultiPickerField } from '@/components/form/PickerField';
import { usePersonOptions } from '@/components/form/recordOptions';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import {
  countLabourMinutes,
  EMPTY_CONTENT,
  formatLabourHours,
  getSectionSavedAt,
  isSectionEqual,
  REPORT_SECTIONS,
  type ProgressReport,
  type SectionKey,
} from '@/domain/progressReports';
import { useProject } from '@/hooks/useSession';
import { useDateFormats } from '@/hooks/useTime';

import { MAX_DELAY_MINUTES, type ReportFormValues } from '../reportFormValues';

interface FieldsProps {
  control: Control<ReportFormValues>;
}

function CrewFields({ control }: FieldsProps): ReactElement {
  const [date, userIds, startTime, endTime] = useWatch({
    control,
    name: ['date', 'userIds', 'startTime', 'endTime'],
  });
  const { timeZone } = useProject();
  const minuteCount = countLabourMinutes({ date, userIds, startTime, endTime }, timeZone);
  return (
    <>
      <MultiPickerField
        control={control}
        name="userIds"
        label="Crew"
        options={usePersonOptions()}
      />
      <Row style={styles.times}>
        <Column isFlexible>
          <DateTimeField control={control} name="startTime" label="Start" mode="time" isOptional />
        </Column>
        <Column isFlexible>
          <DateTimeField control={control} name="endTime" label="Finish" mode="time" isOptional />
        </Column>
      </Row>
      {minuteCount > 0 && (
        <AppText variant="secondary">{formatLabourHours(minuteCount)} for the whole crew</AppText>
      )}
    </>
  );
}

function renderFields(sectionKey: SectionKey, { control }: FieldsProps): ReactElement {
  switch (sectionKey) {
    case 'work':
      return (
        <TextField
          control={control}
          name="workDone"
          label="What was done"
          placeholder="Lifts built, bays decked, ties fitted"
          multiline
        />
      );
    case 'crew':
      return <CrewFields control={control} />;
    case 'materials':
      return <MaterialLinesField control={control} name="materials" label="Materials used" />;
    case 'delays':
      return (
        <>
          <TextField
            control={control}
            name="delays"
            label="What held you up"
            placeholder="Permits, weather, access"
            multiline
          />
          <StepperField
            control={control}
            name="delayMinutes"
            label="Time lost"
            unit="min"
            step={15}
            max={MAX_DELAY_MINUTES}
          />
        </>
      );
    case 'photos':
      return <PhotosField control={control} name="photoKeys" label="Photos of the work" />;
  }
}

interface Props extends FieldsProps {
  sectionKey: SectionKey;
  /** The report as last saved. */
  report: ProgressReport | undefined;
}

/** One section's fields, under a heading that says when the section was last saved. */
export function ReportSectionFields({ control, sectionKey, report }: Props): ReactElement {
  const { formatDateTime } = useDateFormats();
  const isChanged = useWatch({
    control,
    compute: (values) => !isSectionEqual(sectionKey, values, report ?? EMPTY_CONTENT),
  });
  const savedAt = getSectionSavedAt(report, sectionKey);
  const savedText = savedAt && `Saved: ${formatDateTime(savedAt)}`;
  return (
    <Section title={REPORT_SECTIONS[sectionKey].label} detail={isChanged ? 'Draft' : savedText}>
      <Card>{renderFields(sectionKey, { control })}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' } });
