import { createContext } from 'react';

import type { AutoSignOutService } from '@/runtime/autoSignOutService';

import { useRequiredContext } from './useRuntime';

export const AutoSignOutContext = createContext<AutoSignOutService | null>(null);

export function useAutoSignOut(): AutoSignOutService {
  return useRequiredContext(AutoSignOutContext, 'AutoSignOutContext');
}
