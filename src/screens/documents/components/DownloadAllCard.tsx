import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Column } from '@/components/common/Stack';
import { formatByteCount } from '@/domain/documents';
import { formatCount, joinParts } from '@/domain/text';
import { useIsConnected } from '@/hooks/useSession';

import { sumByteCounts, type DocumentFiles } from '../useDocumentFiles';

export function DownloadAllCard(props: DocumentFiles): ReactElement | null {
  const { files, missingFiles, progress, downloadAll } = props;
  const isConnected = useIsConnected();
  if (!missingFiles || files.length === 0) return null;
  if (missingFiles.length === 0) {
    const title = joinParts(
      'All documents are on this phone',
      formatByteCount(sumByteCounts(files)),
    );
    return <Notice tone="green" icon={CircleCheck} title={title} />;
  }
  const storedCount = files.length - missingFiles.length;
  return (
    <Column gap="sm">
      <AppText variant="secondary">
        {joinParts(
          `${storedCount} of ${formatCount(files.length, 'document')} on this phone`,
          !isConnected && 'the rest need signal',
        )}
      </AppText>
      {progress !== null && <ProgressBar label="Downloading" fraction={progress} height={8} />}
      <Button
        variant="secondary"
        icon={Download}
        label={`Download all (${formatByteCount(sumByteCounts(missingFiles))})`}
        isLoading={progress !== null}
        isDisabled={!isConnected}
        onPress={downloadAll}
      />
    </Column>
  );
}
