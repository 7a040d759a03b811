import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { Input } from '@/components/common/Input';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/domain/validation';

import { FieldFrame, useField, type FieldProps } from './Field';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Pick<TextInputProps, 'placeholder' | 'multiline' | 'autoCapitalize' | 'inputMode' | 'maxLength'>;

export function TextField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { value, onChange, onBlur, frame } = useField<string, Values>(props);
  const { placeholder, multiline, autoCapitalize, inputMode } = props;
  return (
    <FieldFrame {...frame}>
      <Input
        {...{ placeholder, multiline, autoCapitalize, inputMode, value, onBlur }}
        label={frame.label}
        maxLength={props.maxLength ?? (multiline ? MAX_LONG_TEXT_LENGTH : MAX_SHORT_TEXT_LENGTH)}
        isInvalid={frame.error !== undefined}
        onChangeText={onChange}
      />
    </FieldFrame>
  );
}
