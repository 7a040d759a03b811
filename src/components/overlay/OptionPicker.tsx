/** Sheets that pick one or several options, with search for a long list. */
import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { EmptyState } from '@/components/common/EmptyState';
import { SearchInput } from '@/components/common/Input';
import { ListRow } from '@/components/common/ListRow';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { sortBy, toggleItem } from '@/domain/collections';
import { useSearch } from '@/hooks/useSearch';

import { useModals } from './ModalHost';

const MAX_UNSEARCHED_OPTIONS = 7;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SinglePick<Value extends string> {
  title: string;
  options: Option<Value>[];
  value?: Value | null;
  /** Adds a first row that picks null. */
  clearLabel?: string;
  onChange(value: Value | null): void;
}

interface MultiplePick<Value extends string> {
  title: string;
  options: Option<Value>[];
  values: Value[];
  /** Called on each tap, so that closing the sheet loses nothing. */
  onChange(values: Value[]): void;
}

function getSearchText({ label, description = '' }: Option): string {
  return `${label} ${description}`;
}

interface OptionListProps<Value extends string> {
  options: Option<Value>[];
  firstRow?: ReactElement | null;
  renderRow(option: Option<Value>): ReactElement;
}

function OptionList<Value extends string>(props: OptionListProps<Value>): ReactElement {
  const { options, firstRow, renderRow } = props;
  const { query, setQuery, results } = useSearch(options, getSearchText);
  const message = query ? 'Try other words.' : 'There is nothing to pick on this project yet.';
  const emptyState = <EmptyState icon={SearchX} title="No matches" message={message} />;
  if (options.length <= MAX_UNSEARCHED_OPTIONS) {
    return (
      <ScrollView>
        {firstRow}
        {options.map((option) => (
          <View key={option.value}>{renderRow(option)}</View>
        ))}
        {options.length === 0 && emptyState}
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchInput placeholder="Search" value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={results}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={query ? null : firstRow}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

function SinglePicker<Value extends string>(props: SinglePick<Value>): ReactElement {
  const { options, value, clearLabel, onChange } = props;
  const renderMark = (rowValue: Value | null): ReactElement =>
    rowValue === value ? <Check color={COLORS.text} size={22} /> : <View />;
  return (
    <OptionList
      options={options}
      firstRow={
        clearLabel ? (
          <ListRow title={clearLabel} trailing={renderMark(null)} onPress={() => onChange(null)} />
        ) : null
      }
      renderRow={(option) => (
        <ListRow
          title={option.label}
          subtitle={option.description}
          leading={option.leading}
          trailing={renderMark(option.value)}
          onPress={() => onChange(option.value)}
        />
      )}
    />
  );
}

function MultiplePicker<Value extends string>(
  props: MultiplePick<Value> & { onDone(): void },
): ReactElement {
  const [values, setValues] = useState(props.values);
  // The order is fixed on opening, so that a row does not move when it is pressed.
  const [selectedFirst] = useState(() => {
    const selectedValues = new Set(props.values);
    return sortBy(props.options, ({ value }) => (selectedValues.has(value) ? 0 : 1));
  });

  function toggleValue(value: Value): void {
    const nextValues = toggleItem(values, value);
    setValues(nextValues);
    props.onChange(nextValues);
  }

  return (
    <>
      <OptionList
        options={selectedFirst}
        renderRow={(option) => (
          <ListRow
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isChecked={values.includes(option.value)}
            trailing={<CheckMark isChecked={values.includes(option.value)} />}
            onPress={() => toggleValue(option.value)}
          />
        )}
      />
      <View style={styles.footer}>
        <Button label={`Done (${values.length})`} onPress={props.onDone} />
      </View>
    </>
  );
}

export interface OptionPicker {
  pickOne<Value extends string>(pick: SinglePick<Value>): void;
  pickMany<Value extends string>(pick: MultiplePick<Value>): void;
}

export function useOptionPicker(): OptionPicker {
  const { openSheet } = useModals();
  return useMemo(
    () => ({
      pickOne: (pick) =>
        openSheet({
          title: pick.title,
          isTall: pick.options.length > MAX_UNSEARCHED_OPTIONS,
          render: (close) => (
            <SinglePicker
              {...pick}
              onChange={(value) => {
                close();
                pick.onChange(value);
              }}
            />
          ),
        }),
      pickMany: (pick) =>
        openSheet({
          title: pick.title,
          isTall: pick.options.length > MAX_UNSEARCHED_OPTIONS,
          render: (close) => <MultiplePicker {...pick} onDone={close} />,
        }),
    }),
    [openSheet],
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { padding: SPACING.lg, borderTopWidth: 1, borderTopColor: COLORS.border },
});
