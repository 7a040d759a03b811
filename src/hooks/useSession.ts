import { createContext, useCallback } from 'react';
import { useStore } from 'zustand';

import type { Permission, Project, User } from '@/types/api';

import { useRequiredContext, useRuntime } from './useRuntime';

export interface ActiveSession {
  user: User;
  project: Project;
  permissions: Permission[];
}

/** Provided only while a user is signed in and has chosen a project. */
export const ActiveSessionContext = createContext<ActiveSession | null>(null);

function useActiveSession(): ActiveSession {
  return useRequiredContext(ActiveSessionContext, 'ActiveSessionContext');
}

export function useUser(): User {
  return useActiveSession().user;
}

export function useProject(): Project {
  return useActiveSession().project;
}

/** The returned check admits a null permission, which any member holds. */
export function usePermissionCheck(): (permission: Permission | null) => boolean {
  const { permissions } = useActiveSession();
  return useCallback(
    (permission) => permission === null || permissions.includes(permission),
    [permissions],
  );
}

export function usePermission(permission: Permission): boolean {
  return usePermissionCheck()(permission);
}

export function useIsConnected(): boolean {
  return useStore(useRuntime().status, (state) => state.isConnected);
}
