import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { inputStyles } from '@/components/common/Input';
import { Column } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { useOptionPicker, type Option } from '@/components/overlay/OptionPicker';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { FieldFrame, useField, type FieldFrameProps, type FieldProps } from './Field';

interface PickerBoxProps {
  frame: FieldFrameProps;
  text: string | undefined;
  description?: string;
  placeholder?: string;
  icon?: LucideIcon;
  onPress(): void;
}

/** A field that looks like an input and opens a sheet. */
export function PickerBox(props: PickerBoxProps): ReactElement {
  const { frame, text, description, placeholder = 'Choose', icon: Icon = ChevronDown } = props;
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${text || placeholder}`}
        onPress={props.onPress}
        style={[inputStyles.box, styles.box, frame.error !== undefined && inputStyles.invalid]}
      >
        <Column gap="none" isFlexible>
          <AppText color={text ? COLORS.text : COLORS.textSecondary} numberOfLines={4}>
            {text || placeholder}
          </AppText>
          {description ? (
            <AppText variant="secondary" numberOfLines={1}>
              {description}
            </AppText>
          ) : null}
        </Column>
        <Icon color={COLORS.textSecondary} size={20} />
      </Touchable>
    </FieldFrame>
  );
}

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: Option[];
  placeholder?: string;
}

/** Picks one record or person. `clearLabel` makes the field optional. */
export function PickerField<Values extends FieldValues>(
  props: Props<Values> & { clearLabel?: string; onPicked?(value: string | null): void },
): ReactElement {
  const { options, placeholder, clearLabel, onPicked } = props;
  const { value, onChange, frame } = useField<string | null, Values>(props);
  const { pickOne } = useOptionPicker();
  const selected = options.find((option) => option.value === value);

  function handleChange(pickedValue: string | null): void {
    onChange(pickedValue);
    onPicked?.(pickedValue);
  }

  return (
    <PickerBox
      frame={frame}
      text={selected?.label ?? (value ? 'Not available. Choose another' : undefined)}
      description={selected?.description}
      placeholder={placeholder ?? clearLabel}
      onPress={() =>
        pickOne({ title: frame.label, options, value, clearLabel, onChange: handleChange })
      }
    />
  );
}

export function MultiPickerField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { options, placeholder } = props;
  const { value: values, onChange, frame } = useField<string[], Values>(props);
  const { pickMany } = useOptionPicker();
  const selected = options.filter((option) => values.includes(option.value));
  return (
    <PickerBox
      frame={frame}
      text={selected.map((option) => option.label).join(', ')}
      description={selected.length > 2 ? `${selected.length} selected` : undefined}
      placeholder={placeholder}
      onPress={() => pickMany({ title: frame.label, options, values, onChange })}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: SPACING.md, paddingVertical: SPACING.sm },
});
