import { useMemo } from 'react';

import { createGround, type Ground } from '@/domain/map/ground';
import { useProject } from '@/hooks/useSession';

export function useGround(): Ground {
  const { boundary } = useProject();
  return useMemo(() => createGround(boundary), [boundary]);
}
