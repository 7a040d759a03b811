import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { ChoiceGroup, type Choice } from '@/components/form/ChoiceField';
import { FieldFrame } from '@/components/form/Field';
import type { AttendanceType } from '@/domain/attendance';

const CHOICES: Choice<boolean>[] = [
  { value: true, label: 'Fit', icon: Check, tone: 'green' },
  { value: false, label: 'Not fit', icon: X, tone: 'red' },
];

const QUESTIONS = {
  in: {
    label: 'Are you fit for work?',
    hint: 'Rested, well, and not affected by alcohol, drugs or medicine.',
  },
  out: { label: 'Are you leaving fit and well?', hint: 'No injury or illness from this shift.' },
};

interface Props {
  type: AttendanceType;
  value: boolean | null;
  onChange(value: boolean): void;
  error?: string;
}

export function FitnessQuestion({ type, value, onChange, error }: Props): ReactElement {
  const { label, hint } = QUESTIONS[type];
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChoiceGroup label={label} choices={CHOICES} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
