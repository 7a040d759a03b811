import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '@/components/overlay/toasts';
import { sumBy } from '@/domain/collections';
import type { SiteDocument } from '@/domain/documents';
import { formatCount } from '@/domain/text';
import { useDevice, useRuntime } from '@/hooks/useRuntime';

/** Invalidate this after a download. */
export const STORED_FILES_QUERY_KEY = ['storedDocumentFiles'];

export interface DocumentFile {
  key: string;
  byteCount: number;
}

export interface DocumentFiles {
  files: DocumentFile[];
  /** Undefined until the phone's storage has been checked. */
  missingFiles: DocumentFile[] | undefined;
  /** From 0 to 1, by size, or null while nothing is downloading. */
  progress: number | null;
  downloadAll(): Promise<void>;
}

export function sumByteCounts(files: DocumentFile[]): number {
  return sumBy(files, ({ byteCount }) => byteCount);
}

/** Availability is read from the file store, which holds only complete downloads. */
export function useDocumentFiles(documents: SiteDocument[]): DocumentFiles {
  const fileStore = useDevice().files;
  const { media } = useRuntime();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<number | null>(null);
  const files = documents.flatMap(({ fileKey, fileByteCount }) =>
    fileKey ? [{ key: fileKey, byteCount: fileByteCount ?? 0 }] : [],
  );
  const { data: missingFiles } = useQuery({
    queryKey: [...STORED_FILES_QUERY_KEY, files],
    queryFn: async () => {
      const isStored = await Promise.all(files.map(({ key }) => fileStore.hasFile(key)));
      return files.filter((_, index) => !isStored[index]);
    },
  });

  async function downloadAll(): Promise<void> {
    const queue = missingFiles ?? [];
    const totalByteCount = sumByteCounts(queue);
    let finishedByteCount = 0;
    let failureCount = 0;
    for (const { key, byteCount } of queue) {
      const reportProgress = (fraction: number): void =>
        setProgress((finishedByteCount + fraction * byteCount) / totalByteCount);
      reportProgress(0);
      await media.ensureFile(key, reportProgress).catch(() => (failureCount += 1));
      finishedByteCount += byteCount;
      await queryClient.invalidateQueries({ queryKey: STORED_FILES_QUERY_KEY });
    }
    setProgress(null);
    if (failureCount > 0) {
      const title = `Could not download ${formatCount(failureCount, 'document')}`;
      showErrorToast(title, 'Check your signal and free space, then try again.');
    }
  }

  return { files, missingFiles, progress, downloadAll };
}
