import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mic from 'lucide-react-native/icons/mic';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Column, Row } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';
import { SIZES } from '@/constants/spacing';

interface FormContextValue {
  heardFields: readonly string[];
  flushSave(): void;
}

export const FormContext = createContext<FormContextValue>({
  heardFields: [],
  flushSave: () => undefined,
});

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  isHeard?: boolean;
}

interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  /** Saves the draft at once. */
  onBlur(): void;
  frame: FieldFrameProps;
}

export function useIsHeard(fieldName: string): boolean {
  return useContext(FormContext).heardFields.includes(fieldName);
}

/** Binds a field component to its form. `Value` is the type that the component edits. */
export function useField<Value, Values extends FieldValues>(
  props: FieldProps<Values>,
): FieldBinding<Value> {
  const { control, name, label, hint } = props;
  const { field, fieldState } = useController({ control, name });
  const { flushSave } = useContext(FormContext);
  const error = fieldState.error?.message ?? fieldState.error?.root?.message;
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur() {
      field.onBlur();
      flushSave();
    },
    frame: { label, hint, error, isHeard: useIsHeard(name) },
  };
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row role="alert" gap="xs">
      <CircleAlert color={COLORS.danger} size={SIZES.smallIcon} />
      <AppText variant="label" color={COLORS.danger} style={styles.text}>
        {message}
      </AppText>
    </Row>
  );
}

/** A field's label, "Heard" mark, hint and error, around its control. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { label, hint, error, isHeard, children } = props;
  return (
    <Column gap="sm">
      <Row>
        <AppText variant="label" style={styles.text}>
          {label}
        </AppText>
        {isHeard && <Badge label="Heard" tone="brand" icon={Mic} />}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
