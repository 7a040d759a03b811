import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/spacing';
import { TONES, type Tone } from '@/theme/tones';

import { FieldFrame, useField, type FieldProps } from './Field';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  /** The fill when selected. Black by default. */
  tone?: Tone;
}

export const YES_NO_CHOICES: Choice<boolean>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface GroupProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function ChoiceGroup<Value>(props: GroupProps<Value>): ReactElement {
  const { label, choices, value, onChange } = props;
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {choices.map(({ icon: Icon, tone, ...choice }) => {
        const isSelected = choice.value === value;
        const fill = tone ? TONES[tone].solid : COLORS.primary;
        const color = isSelected ? TONES[tone ?? 'neutral'].onSolid : COLORS.text;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[
              styles.choice,
              choices.length === 4 && styles.halfWidth,
              isSelected && { backgroundColor: fill, borderColor: fill },
            ]}
          >
            {Icon && <Icon color={color} size={18} />}
            <AppText variant="strong" color={color}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function ChoiceField<Values extends FieldValues, Value>(
  props: FieldProps<Values> & { choices: Choice<Value>[] },
): ReactElement {
  const { value, onChange, frame } = useField<Value | null, Values>(props);
  return (
    <FieldFrame {...frame}>
      <ChoiceGroup label={frame.label} choices={props.choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.surface,
  },
  halfWidth: { minWidth: '45%' },
});
