import isEqual from 'fast-deep-equal';

/**
 * Returns `current` with each form value that differs from `base`, the record as the form opened it.
 * An old draft then cannot undo a change that the same phone has made since.
 */
export function applyEdits<Fields extends object>(
  current: Fields,
  base: Fields,
  values: Partial<Fields>,
): Fields {
  const edits = Object.entries(values).filter(
    ([name, value]) => !isEqual(value, base[name as keyof Fields]),
  );
  return { ...current, ...Object.fromEntries(edits) };
}
