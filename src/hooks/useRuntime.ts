import { createContext, useContext, type Context } from 'react';

import type { DeviceServices } from '@/device/types';
import type { Runtime } from '@/runtime/createRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);
export const DeviceContext = createContext<DeviceServices | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
