import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/hooks/useRuntime';
import { useIsConnected } from '@/hooks/useSession';

/** Downloads each file that the phone lacks, and tries again when the connection changes. */
export function useDrawingUris(mediaKeys: string[]): UseQueryResult<string>[] {
  const { media } = useRuntime();
  const isConnected = useIsConnected();
  return useQueries({
    queries: mediaKeys.map((mediaKey) => ({
      queryKey: ['drawing', mediaKey, isConnected],
      queryFn: () => media.loadFileUri(mediaKey),
    })),
  });
}
