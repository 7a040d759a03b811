import { useModals } from '@/components/overlay/ModalHost';
import type { RouteArguments } from '@/navigation/types';
import type { Draft } from '@/stores/draftStore';

import { useRouter } from './useRoutes';

export interface DraftActions {
  openDraft(draft: Draft, mode?: 'push' | 'replace'): void;
  confirmDiscard(): Promise<boolean>;
}

export function useDraftActions(): DraftActions {
  const { openRoute, replaceRoute } = useRouter();
  const { confirm } = useModals();
  return {
    openDraft({ id, routeName, params }, mode = 'push') {
      const route = [routeName, { ...params, draftId: id }] as RouteArguments;
      if (mode === 'push') openRoute(...route);
      else replaceRoute(...route);
    },
    confirmDiscard: () =>
      confirm({
        title: 'Discard this draft?',
        message: 'It has not been sent, and cannot be brought back.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }),
  };
}
