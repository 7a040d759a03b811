import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { LoadStateView } from '@/components/common/LoadStateView';
import { Screen } from '@/components/common/Screen';
import { useDevice } from '@/hooks/useRuntime';
import { useIsConnected } from '@/hooks/useSession';
import type { RouteProps } from '@/navigation/types';

import { useDrawingUris } from './useDrawingUris';

function DrawingViewer({ mediaKey }: { mediaKey: string | undefined }): ReactElement {
  const { PdfViewer } = useDevice();
  const isConnected = useIsConnected();
  const [download] = useDrawingUris(mediaKey ? [mediaKey] : []);
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (!download || isUnreadable) {
    return (
      <EmptyState
        icon={FileX}
        tone="red"
        title="This drawing cannot be shown"
        message="Open it again from its work pack. If that fails, ask the site office for a new copy."
      />
    );
  }
  if (download.data) return <PdfViewer uri={download.data} onError={() => setIsUnreadable(true)} />;
  if (!download.isError) return <LoadStateView state="loading" />;
  return <LoadStateView state={isConnected ? 'error' : 'offline'} onRetry={download.refetch} />;
}

export function DrawingScreen({ params }: RouteProps<'workPackDrawing'>): ReactElement {
  return (
    <Screen title={params.title ?? 'Drawing'} subtitle={params.id} isScrollable={false}>
      <DrawingViewer mediaKey={params.mediaKey} />
    </Screen>
  );
}
