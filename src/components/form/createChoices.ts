import type { Choice } from './ChoiceField';

/** Turns a table of labels into the options of a `ChoiceField` or `PickerField`. */
export function createChoices<Value extends string>(
  labels: Record<Value, string>,
): Pick<Choice<Value>, 'value' | 'label'>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
