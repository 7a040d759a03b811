import { useQuery, useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadStateView } from '@/components/common/LoadStateView';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Column } from '@/components/common/Stack';
import { SPACING } from '@/constants/spacing';
import { formatByteCount } from '@/domain/documents';
import { useDevice, useRuntime } from '@/hooks/useRuntime';
import { useIsConnected } from '@/hooks/useSession';

import { STORED_FILES_QUERY_KEY } from '../useDocumentFiles';

interface Props {
  fileKey: string;
  byteCount: number;
}

/** Fills its parent. Downloads the PDF unless the phone has it. */
export function DocumentViewer({ fileKey, byteCount }: Props): ReactElement {
  const { PdfViewer, files } = useDevice();
  const { media } = useRuntime();
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  const [progress, setProgress] = useState(0);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const {
    data: uri,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['documentFile', fileKey, isConnected],
    placeholderData: (previous) => previous,
    queryFn: async () => {
      await media.ensureFile(fileKey, setProgress);
      await queryClient.invalidateQueries({ queryKey: STORED_FILES_QUERY_KEY });
      return files.getFileUri(fileKey);
    },
  });

  async function downloadAgain(): Promise<void> {
    await files.removeFile(fileKey);
    await queryClient.invalidateQueries({ queryKey: STORED_FILES_QUERY_KEY });
    await queryClient.resetQueries({ queryKey: ['documentFile', fileKey] });
    setIsUnreadable(false);
  }

  if (isUnreadable) {
    return (
      <EmptyState
        icon={FileX}
        tone="red"
        title="Could not open this document"
        message="The file may be damaged. Download it again when you have signal, or tell the site office."
        action={isConnected && { label: 'Download again', onPress: downloadAgain }}
      />
    );
  }
  if (uri) return <PdfViewer uri={uri} onError={() => setIsUnreadable(true)} />;
  if (isError && isConnected) return <LoadStateView state="error" onRetry={refetch} />;
  if (isError) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="yellow"
        title="Not on this phone yet"
        message="Open it once with signal, or use Download all. After that it works offline."
      />
    );
  }
  return (
    <Column isFlexible style={styles.download}>
      <AppText variant="strong">{`Opening (${formatByteCount(byteCount)})`}</AppText>
      <ProgressBar label="Downloading" fraction={progress} height={8} />
    </Column>
  );
}

const styles = StyleSheet.create({
  download: { justifyContent: 'center', padding: SPACING.xxxl },
});
