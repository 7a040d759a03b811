import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';

import { IconButton } from './IconButton';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  isInvalid?: boolean;
  isRound?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A filled text box that outlines in black on focus. `label` is for screen readers. */
export function Input(props: InputProps): ReactElement {
  const { label, isInvalid, isRound, leading, trailing, onFocus, onBlur, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        isRound && styles.round,
        isInvalid && inputStyles.invalid,
        isFocused && styles.focused,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={COLORS.textSecondary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchInput({ onChange, ...props }: SearchInputProps): ReactElement {
  return (
    <Input
      {...props}
      isRound
      label="Search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={onChange}
      leading={<Search color={COLORS.textSecondary} size={20} />}
      trailing={
        props.value !== '' && (
          <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}

/** Shared with the fields that look like an input and open a picker. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADIUS.input,
    backgroundColor: COLORS.input,
  },
  invalid: { borderColor: COLORS.tagRed },
});

const styles = StyleSheet.create({
  round: { minHeight: SIZES.touchTarget + 2, borderRadius: RADIUS.pill },
  focused: { borderColor: COLORS.primary },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: COLORS.text,
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
