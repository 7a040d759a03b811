import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';
import { SIZES } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';

import { FieldFrame, useField, type FieldProps } from './Field';

interface Range {
  min?: number;
  max?: number;
  /** A fractional step also allows typed decimals. */
  step?: number;
  unit?: string;
}

interface StepperProps extends Range {
  label: string;
  value: number;
  onChange(value: number): void;
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, value, onChange, min = 0, max = 99_999, step = 1, unit } = props;
  // While the user types, the text may be incomplete, such as "2." or "".
  const [typedText, setTypedText] = useState<string | null>(null);
  const isInteger = Number.isInteger(step);

  function changeValue(nextValue: number): void {
    const rounded = isInteger ? Math.round(nextValue) : Math.round(nextValue * 100) / 100;
    onChange(Math.min(max, Math.max(min, rounded)));
  }

  function handleStep(direction: number): void {
    setTypedText(null);
    changeValue(value + direction * step);
  }

  function handleText(text: string): void {
    if (!(isInteger ? /^\d*$/ : /^\d*[.,]?\d*$/).test(text)) return;
    setTypedText(text);
    changeValue(Number(text.replace(',', '.')) || 0);
  }

  return (
    <Row gap="xs">
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        isOutlined
        isDisabled={value <= min}
        onPress={() => handleStep(-1)}
      />
      <TextInput
        aria-label={label}
        inputMode={isInteger ? 'numeric' : 'decimal'}
        selectTextOnFocus
        maxLength={7}
        value={typedText ?? String(value)}
        onChangeText={handleText}
        onBlur={() => setTypedText(null)}
        style={styles.input}
      />
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        isOutlined
        isDisabled={value >= max}
        onPress={() => handleStep(1)}
      />
      {unit ? <AppText variant="secondary"> {unit}</AppText> : null}
    </Row>
  );
}

export function StepperField<Values extends FieldValues>(
  props: FieldProps<Values> & Range,
): ReactElement {
  const { value, onChange, frame } = useField<number, Values>(props);
  const { min, max, step, unit } = props;
  return (
    <FieldFrame {...frame}>
      <Stepper {...{ min, max, step, unit, value, onChange }} label={frame.label} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 64,
    minHeight: SIZES.touchTarget,
    padding: 0,
    fontSize: TYPOGRAPHY.header.fontSize,
    fontWeight: '700',
    textAlign: 'center',
    color: COLORS.text,
  },
});
