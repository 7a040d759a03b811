import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, useMemo, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Stack';
import { useOptionPicker } from '@/components/overlay/OptionPicker';
import { COLORS } from '@/constants/colors';
import type { MaterialLine } from '@/domain/forms';
import { formatItemName, MAX_LINE_QTY, sortItems } from '@/domain/materials';
import { useRecordMap } from '@/hooks/useRecords';

import { FieldFrame, useField, type FieldProps } from './Field';
import { Stepper } from './StepperField';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** 1 by default. */
  minQty?: number;
  /** The text under a line's name, such as the stock on hand. */
  describeLine?(line: MaterialLine): { text: string; isWarning: boolean } | undefined;
}

/** The value is `MaterialLine[]`, with one line for each item. */
export function MaterialLinesField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { minQty = 1, describeLine } = props;
  const { value: lines, onChange, frame } = useField<MaterialLine[], Values>(props);
  const { pickMany } = useOptionPicker();
  const items = useRecordMap('inventory-items');
  const options = useMemo(
    () =>
      sortItems(items.values())
        .filter((item) => item.isActive)
        .map((item) => ({ value: item.id, label: formatItemName(item) })),
    [items],
  );

  function pickItems(): void {
    const linesByItemId = new Map(lines.map((line) => [line.itemId, line]));
    pickMany({
      title: frame.label,
      options,
      values: [...linesByItemId.keys()],
      onChange: (itemIds) =>
        onChange(itemIds.map((itemId) => linesByItemId.get(itemId) ?? { itemId, qty: 1 })),
    });
  }

  return (
    <FieldFrame {...frame}>
      {lines.map((line) => {
        const name = formatItemName(items.get(line.itemId));
        const note = describeLine?.(line);
        return (
          <Fragment key={line.itemId}>
            <Row isWrapping>
              <Column gap="none" style={styles.name}>
                <AppText variant="strong">{name}</AppText>
                {note && (
                  <AppText variant="secondary" color={note.isWarning ? COLORS.danger : undefined}>
                    {note.text}
                  </AppText>
                )}
              </Column>
              <Row gap="none" style={styles.controls}>
                <Stepper
                  label={name}
                  min={minQty}
                  max={MAX_LINE_QTY}
                  value={line.qty}
                  onChange={(qty) =>
                    onChange(lines.map((other) => (other === line ? { ...line, qty } : other)))
                  }
                />
                <IconButton
                  icon={Trash}
                  label={`Remove ${name}`}
                  color={COLORS.textSecondary}
                  onPress={() => onChange(lines.filter((other) => other !== line))}
                />
              </Row>
            </Row>
            <Divider />
          </Fragment>
        );
      })}
      <Button variant="secondary" icon={Plus} label="Add materials" onPress={pickItems} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 100, flexShrink: 1, flexBasis: 96 },
  controls: { flexGrow: 1, justifyContent: 'space-between' },
});
