import { useMemo } from 'react';

import { listTowers, type Tower } from '@/domain/map/scene';
import { isActive } from '@/domain/tagStatus';
import { useLoadState, useRecords, type LoadState } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useTagStatuses } from '@/hooks/useTagStatus';

import { useGround } from './useGround';

/** No towers until scaffolds and tags are complete, because partial data must not give a status. */
export function useTowers(): { towers: Tower[]; loadState: LoadState } {
  const loadState = useLoadState('tags', 'scaffolds');
  const scaffolds = useRecords('scaffolds');
  const { getScaffoldStatus } = useTagStatuses();
  const ground = useGround();
  const isReady = loadState === 'ready';
  const towers = useMemo(
    () => (isReady ? listTowers(scaffolds, ground, getScaffoldStatus) : []),
    [isReady, scaffolds, ground, getScaffoldStatus],
  );
  return { towers, loadState };
}

/** Returns a function that opens a tower's only active tag, or else calls `showCard`. */
export function useOpenTower(showCard: (tower: Tower) => void): (tower: Tower) => void {
  const { openRoute } = useRouter();
  const { getScaffoldTags } = useTagStatuses();
  return (tower) => {
    const [tag, ...otherTags] = getScaffoldTags(tower.id).filter(isActive);
    if (tag && otherTags.length === 0) openRoute('tagDetail', { id: tag.id });
    else showCard(tower);
  };
}
