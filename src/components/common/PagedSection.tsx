import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import { formatNumber } from '@/domain/text';

import { Button } from './Button';
import { ListCard, Section } from './Card';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 25;

interface Props<Item> {
  title: string;
  items: Item[];
  renderItem(item: Item): ReactNode;
}

/** A detail screen's list of related records, which starts short. Renders nothing when empty. */
export function PagedSection<Item extends { id: string }>(props: Props<Item>): ReactElement | null {
  const { title, items, renderItem } = props;
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={title} detail={formatNumber(items.length)}>
      <ListCard>
        {items.slice(0, rowCount).map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
        {items.length > rowCount && (
          <Button
            variant="link"
            label="Show more"
            accessibilityLabel={`Show more ${title.toLowerCase()}`}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListCard>
    </Section>
  );
}
