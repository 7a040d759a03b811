import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { FieldError } from '@/components/form/Field';
import { PickerBox } from '@/components/form/PickerField';
import { SheetBody } from '@/components/overlay/BottomSheet';
import { useModals } from '@/components/overlay/ModalHost';
import { useOptionPicker } from '@/components/overlay/OptionPicker';
import { formatCount, formatNumber } from '@/domain/text';
import { countPeople, type TimesheetEntry } from '@/domain/timesheets';
import { usePersonNames } from '@/hooks/useRecords';

import { SAME_TIMES_MESSAGE } from '../timesheetFormSchema';
import { useSupervisorOptions } from '../useTimesheetOptions';
import { TimeRangeInput } from './TimeRangeInput';

type EntryChanges = Partial<Omit<TimesheetEntry, 'userId'>>;

interface SheetProps {
  entries: TimesheetEntry[];
  onApply(changes: EntryChanges): void;
  onAddShift(changes: EntryChanges): void;
}

/** A value that the user does not set stays as it is for each entry. */
function EntryEditSheet({ entries, onApply, onAddShift }: SheetProps): ReactElement {
  const [changes, setChanges] = useState<EntryChanges>({});
  const { pickOne } = useOptionPicker();
  const options = useSupervisorOptions(entries);
  const changedEntries = entries.map((entry) => ({ ...entry, ...changes }));
  const hasSameTimes = changedEntries.some(({ start, end }) => start === end);
  const addChanges = (added: EntryChanges): void => setChanges({ ...changes, ...added });

  function getSharedValue(name: keyof EntryChanges): string | undefined {
    const values = new Set(changedEntries.map((entry) => entry[name] ?? undefined));
    return values.size === 1 ? [...values][0] : undefined;
  }

  const supervisorId = getSharedValue('supervisorId');
  return (
    <SheetBody>
      <TimeRangeInput
        times={{ start: getSharedValue('start'), end: getSharedValue('end') }}
        hint="An end before the start is on the next day."
        onChange={addChanges}
      />
      {hasSameTimes && <FieldError message={SAME_TIMES_MESSAGE} />}
      <PickerBox
        frame={{ label: 'Supervisor' }}
        text={options.find(({ value }) => value === supervisorId)?.label}
        placeholder="Unchanged"
        onPress={() =>
          pickOne({
            title: 'Supervisor',
            options,
            value: supervisorId,
            onChange: (value) => addChanges({ supervisorId: value }),
          })
        }
      />
      <Button label="Apply" isDisabled={hasSameTimes} onPress={() => onApply(changes)} />
      {changes.start !== undefined && !hasSameTimes && (
        <Button
          variant="secondary"
          label="Add as an extra shift"
          onPress={() => onAddShift(changes)}
        />
      )}
    </SheetBody>
  );
}

interface Props {
  entries: TimesheetEntry[];
  selectedIndexes: ReadonlySet<number>;
  onChange(entries: TimesheetEntry[]): void;
  onDone(): void;
}

/** The form's footer while entries are selected. */
export function SelectionActions(props: Props): ReactElement {
  const { entries, selectedIndexes, onChange, onDone } = props;
  const { openSheet, confirm } = useModals();
  const getName = usePersonNames();
  const selected = entries.filter((_, index) => selectedIndexes.has(index));
  const personCount = countPeople(selected);
  const subject =
    personCount === 1 ? getName(selected[0]?.userId) : formatCount(personCount, 'person', 'people');

  function replaceEntries(nextEntries: TimesheetEntry[]): void {
    onChange(nextEntries);
    onDone();
  }

  function openEditSheet(): void {
    openSheet({
      title: `Times for ${subject}`,
      render: (close) => (
        <EntryEditSheet
          entries={selected}
          onApply={(changes) => {
            close();
            replaceEntries(
              entries.map((entry, index) =>
                selectedIndexes.has(index) ? { ...entry, ...changes } : entry,
              ),
            );
          }}
          onAddShift={(changes) => {
            close();
            replaceEntries([...entries, ...selected.map((entry) => ({ ...entry, ...changes }))]);
          }}
        />
      ),
    });
  }

  async function removeSelected(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${subject}?`,
      message: 'The selected hours come off this timesheet when you save it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) replaceEntries(entries.filter((_, index) => !selectedIndexes.has(index)));
  }

  return (
    <Row>
      <IconButton isOutlined icon={X} label="Clear selection" onPress={onDone} />
      <IconButton isOutlined icon={Trash} label="Remove selected" onPress={removeSelected} />
      <Button
        isFlexible
        icon={Clock}
        label={`Set times (${formatNumber(selected.length)})`}
        onPress={openEditSheet}
      />
    </Row>
  );
}
