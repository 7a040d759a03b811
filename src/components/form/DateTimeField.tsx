import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chip';
import { Column, Row } from '@/components/common/Stack';
import { SheetBody } from '@/components/overlay/BottomSheet';
import { useModals } from '@/components/overlay/ModalHost';
import { addDays, formatDate, formatRelativeDate } from '@/domain/time';
import { useDevice } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useTime';

import { useField, type FieldProps } from './Field';
import { PickerBox } from './PickerField';

const DEFAULT_TIME = '07:00';

interface DateTimePick {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onChange(value: string): void;
  /** Adds a button that empties the value. */
  onClear?(): void;
}

function DateTimeSheet(props: DateTimePick & { close(): void }): ReactElement {
  const { mode, value, onChange, onClear, close } = props;
  const { DatePicker } = useDevice();
  const today = useToday();
  const [pickedValue, setPickedValue] = useState(value ?? (mode === 'date' ? today : DEFAULT_TIME));
  const shortcutDates = mode === 'date' ? [-1, 0, 1].map((offset) => addDays(today, offset)) : [];

  function confirmValue(confirmedValue: string): void {
    close();
    onChange(confirmedValue);
  }

  function clearValue(): void {
    close();
    onClear?.();
  }

  return (
    <SheetBody>
      <ChipRow>
        {shortcutDates.map((date) => (
          <Chip
            key={date}
            label={formatRelativeDate(date, today)}
            onPress={() => confirmValue(date)}
          />
        ))}
      </ChipRow>
      <Column style={styles.picker}>
        <DatePicker mode={mode} value={pickedValue} onChange={setPickedValue} />
      </Column>
      <Row>
        {onClear && value !== null && (
          <Button isFlexible variant="secondary" label="Clear" onPress={clearValue} />
        )}
        <Button isFlexible label="Done" onPress={() => confirmValue(pickedValue)} />
      </Row>
    </SheetBody>
  );
}

export function useDateTimePicker(): (pick: DateTimePick) => void {
  const { openSheet } = useModals();
  return (pick) =>
    openSheet({
      title: pick.title,
      render: (close) => <DateTimeSheet {...pick} close={close} />,
    });
}

export function DateTimeField<Values extends FieldValues>(
  props: FieldProps<Values> & Pick<DateTimePick, 'mode'> & { isOptional?: boolean },
): ReactElement {
  const { mode, isOptional } = props;
  const { value, onChange, frame } = useField<string | null, Values>(props);
  const pickDateTime = useDateTimePicker();
  const onClear = isOptional ? () => onChange(null) : undefined;
  return (
    <PickerBox
      frame={frame}
      icon={mode === 'date' ? Calendar : Clock}
      text={value && mode === 'date' ? formatDate(value, 'ddd D MMM YYYY') : (value ?? undefined)}
      onPress={() => pickDateTime({ title: frame.label, mode, value, onChange, onClear })}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
