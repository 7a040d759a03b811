import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chip';
import { Column } from '@/components/common/Stack';
import { SheetBody } from '@/components/overlay/BottomSheet';
import { useModals } from '@/components/overlay/ModalHost';
import { addDays, formatDate, formatRelativeDate } from '@/domain/time';
import { useDevice } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useTime';

import { useField, type FieldProps } from './Field';
import { PickerBox } from './PickerField';

const DEFAULT_TIME = '07:00';

export interface DateTimePick {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onChange(value: string): void;
}

function DateTimeSheet({ mode, value, onChange }: DateTimePick): ReactElement {
  const { DatePicker } = useDevice();
  const today = useToday();
  const [pickedValue, setPickedValue] = useState(value ?? (mode === 'date' ? today : DEFAULT_TIME));
  const shortcutDates = mode === 'date' ? [-1, 0, 1].map((offset) => addDays(today, offset)) : [];
  return (
    <SheetBody>
      <ChipRow>
        {shortcutDates.map((date) => (
          <Chip key={date} label={formatRelativeDate(date, today)} onPress={() => onChange(date)} />
        ))}
      </ChipRow>
      <Column style={{ alignItems: 'center' }}>
        <DatePicker mode={mode} value={pickedValue} onChange={setPickedValue} />
      </Column>
      <Button label="Done" onPress={() => onChange(pickedValue)} />
    </SheetBody>
  );
}

export function useDateTimePicker(): (pick: DateTimePick) => void {
  const { openSheet } = useModals();
  return (pick) =>
    openSheet({
      title: pick.title,
      render: (close) => (
        <DateTimeSheet
          {...pick}
          onChange={(value) => {
            close();
            pick.onChange(value);
          }}
        />
      ),
    });
}

export function DateTimeField<Values extends FieldValues>(
  props: FieldProps<Values> & Pick<DateTimePick, 'mode'>,
): ReactElement {
  const { mode } = props;
  const { value, onChange, frame } = useField<string | null, Values>(props);
  const pickDateTime = useDateTimePicker();
  return (
    <PickerBox
      frame={frame}
      icon={mode === 'date' ? Calendar : Clock}
      text={value && mode === 'date' ? formatDate(value, 'ddd D MMM YYYY') : (value ?? undefined)}
      onPress={() => pickDateTime({ title: frame.label, mode, value, onChange })}
    />
  );
}
