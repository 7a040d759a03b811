import type { ReactElement } from 'react';

import { Chip, ChipRow } from './Chip';

interface Props<Name extends string> {
  options: Partial<Record<NoInfer<Name>, { label: string }>>;
  value: Name;
  onChange(value: NoInfer<Name>): void;
}

/** A row of chips of which exactly one is selected. */
export function ChipSelector<Name extends string>(props: Props<Name>): ReactElement {
  const { options, value, onChange } = props;
  return (
    <ChipRow>
      {(Object.entries(options) as [Name, { label: string }][]).map(([name, { label }]) => (
        <Chip key={name} label={label} isSelected={name === value} onPress={() => onChange(name)} />
      ))}
    </ChipRow>
  );
}
