import type { ReactElement } from 'react';

import { useOptionPicker, type Option } from '@/components/overlay/OptionPicker';

import { Chip } from './Chip';

interface Props<Value extends string> {
  /** The label while nothing is chosen, such as "All crews". */
  allLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

export function FilterChip<Value extends string>(props: Props<Value>): ReactElement {
  const { allLabel, options, value, onChange } = props;
  const { pickOne } = useOptionPicker();
  return (
    <Chip
      hasMenu
      isSelected={value !== null}
      label={options.find((option) => option.value === value)?.label ?? allLabel}
      onPress={() => pickOne({ title: 'Show', options, value, clearLabel: allLabel, onChange })}
    />
  );
}
