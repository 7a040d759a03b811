import { useModals } from '@/components/overlay/ModalHost';
import { showStorageErrorToast } from '@/components/overlay/toasts';
import { useDraftActions } from '@/hooks/useDraftActions';
import { useRuntime } from '@/hooks/useRuntime';
import type { OutboxItem } from '@/services/outbox/outboxItem';

export interface OutboxActions {
  retryItem(): void;
  editItem(): void;
  /** Asks first. Resolves to whether the item was discarded. */
  discardItem(): Promise<boolean>;
}

export function useOutboxActions(item: OutboxItem): OutboxActions {
  const { outboxService } = useRuntime();
  const { confirm } = useModals();
  const { openDraft } = useDraftActions();
  return {
    retryItem: () => void outboxService.retryItem(item).catch(showStorageErrorToast),
    editItem: () => void outboxService.reopenAsDraft(item).then(openDraft, showStorageErrorToast),
    async discardItem() {
      const isConfirmed = await confirm({
        title: 'Discard this work?',
        message: item.receipt
          ? 'The server keeps the record, but never gets its remaining photos or signatures.'
          : 'It is removed from this phone and is not sent. This cannot be undone.',
        confirmLabel: 'Discard for good',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return outboxService.discardItem(item).then(
        () => true,
        () => {
          showStorageErrorToast();
          return false;
        },
      );
    },
  };
}
