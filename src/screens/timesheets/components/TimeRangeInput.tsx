import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Stack';
import { useDateTimePicker } from '@/components/form/DateTimeField';
import { useIsHeard } from '@/components/form/Field';
import { PickerBox } from '@/components/form/PickerField';
import type { TimeRange } from '@/domain/timesheets';

interface TimeInputProps {
  label: string;
  /** The form field that voice fills. */
  name: string;
  value: string | undefined;
  onChange(value: string): void;
}

function TimeInput({ label, name, value, onChange }: TimeInputProps): ReactElement {
  const pickDateTime = useDateTimePicker();
  return (
    <Column isFlexible>
      <PickerBox
        frame={{ label, isHeard: useIsHeard(name) }}
        icon={Clock}
        text={value}
        placeholder="Varies"
        onPress={() => pickDateTime({ title: label, mode: 'time', value: value ?? null, onChange })}
      />
    </Column>
  );
}

interface Props {
  times: Partial<TimeRange>;
  hint: string;
  onChange(changes: Partial<TimeRange>): void;
}

export function TimeRangeInput({ times, hint, onChange }: Props): ReactElement {
  return (
    <Column gap="sm">
      <Row gap="md">
        <TimeInput
          label="Start"
          name="startTime"
          value={times.start}
          onChange={(start) => onChange({ start })}
        />
        <TimeInput
          label="End"
          name="endTime"
          value={times.end}
          onChange={(end) => onChange({ end })}
        />
      </Row>
      <AppText variant="secondary">{hint}</AppText>
    </Column>
  );
}
