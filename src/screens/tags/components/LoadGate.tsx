import type { ReactElement } from 'react';

import { LoadStateView } from '@/components/common/LoadStateView';
import { Screen } from '@/components/common/Screen';
import { useLoadState } from '@/hooks/useRecords';
import type { EntityName } from '@/types/api';

export const STATUS_ENTITIES: EntityName[] = ['tags', 'scaffolds'];

interface Props {
  title: string;
  entities: EntityName[];
  children: ReactElement;
}

/** Holds a screen back until `entities` are complete, because partial data gives a wrong status. */
export function LoadGate({ title, entities, children }: Props): ReactElement {
  const loadState = useLoadState(...entities);
  if (loadState === 'ready') return children;
  return (
    <Screen title={title} isScrollable={false}>
      <LoadStateView state={loadState} />
    </Screen>
  );
}
