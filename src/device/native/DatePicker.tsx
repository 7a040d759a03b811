import moment from 'moment';
import type { ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';

import type { DatePickerProps } from '../types';

/** The picker works in the phone's time zone. Noon, and a day in January, avoid its clock changes. */
function toPickerDate({ mode, value }: DatePickerProps): Date {
  return moment(mode === 'date' ? `${value}T12:00` : `2020-01-15T${value}`).toDate();
}

export function DatePicker(props: DatePickerProps): ReactElement {
  const { mode, onChange } = props;
  return (
    <NativeDatePicker
      mode={mode}
      theme="light"
      locale="en-GB"
      is24hourSource="locale"
      date={toPickerDate(props)}
      onDateChange={(date) =>
        onChange(moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'))
      }
    />
  );
}
