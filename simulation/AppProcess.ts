import WebSocket from 'ws';

import type { Clock, Unsubscribe } from '@/device/types';
import { createRuntime, type CoreDevice, type Runtime } from '@/runtime/createRuntime';
import { startRuntime } from '@/runtime/startRuntime';
import { createHttpApiClient } from '@/services/api/httpApiClient';

import type { Faults } from './Faults';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

type AsyncMethod = (...methodArguments: unknown[]) => Promise<unknown>;

const NEVER = new Promise<never>(() => undefined);

export class AppKilledError extends Error {}

/** One launch of the app. Once it is killed, none of its calls to the device start or return. */
export class AppProcess {
  readonly runtime: Runtime;
  isAlive = true;
  private stopRuntime?: Unsubscribe;
  private readonly killListeners = new Set<() => void>();

  constructor(
    device: CoreDevice,
    serverUrl: string,
    private readonly faults: Faults,
  ) {
    const apiClient = faults.wrapClient(createHttpApiClient(serverUrl, device.files));
    const clock: Clock = {
      now: device.clock.now,
      setTimeout: (callback, delayMs) =>
        device.clock.setTimeout(() => this.isAlive && callback(), delayMs),
    };
    this.runtime = createRuntime(
      {
        ...device,
        clock,
        storage: this.wrapMethods(device.storage, ['setMany', 'removeMany'], this.writeWithFaults),
        keychain: this.wrapMethods(
          device.keychain,
          ['setSecret', 'removeSecret'],
          this.writeWithFaults,
        ),
        files: this.wrapMethods(device.files, ['writeFile', 'removeFile'], this.writeWithFaults),
      },
      this.wrapMethods(apiClient, ['send', 'uploadMedia'], this.callWhileAlive),
    );
  }

  async start(): Promise<void> {
    this.stopRuntime = await this.runTask(startRuntime);
    if (!this.isAlive) this.stopRuntime();
  }

  kill(): void {
    this.isAlive = false;
    this.stopRuntime?.();
    this.killListeners.forEach((listener) => listener());
  }

  /** Rejects with `AppKilledError` if the app is killed before `task` settles. */
  runTask<Result>(task: (runtime: Runtime) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const rejectAsKilled = (): void => reject(new AppKilledError('the app was killed'));
      if (!this.isAlive) return rejectAsKilled();
      this.killListeners.add(rejectAsKilled);
      task(this.runtime)
        .then(resolve, reject)
        .finally(() => this.killListeners.delete(rejectAsKilled));
    });
  }

  private wrapMethods<Service extends object>(
    service: Service,
    methodNames: (keyof Service)[],
    wrapCall: (call: () => Promise<unknown>) => Promise<unknown>,
  ): Service {
    const wrappers = methodNames.map((name) => {
      const method = service[name] as AsyncMethod;
      const wrapper: AsyncMethod = (...values) => wrapCall(() => method(...values));
      return [name, wrapper];
    });
    return { ...service, ...Object.fromEntries(wrappers) };
  }

  private callWhileAlive = (call: () => Promise<unknown>): Promise<unknown> =>
    this.isAlive ? call().finally(() => (this.isAlive ? undefined : NEVER)) : NEVER;

  private writeWithFaults = (write: () => Promise<unknown>): Promise<unknown> =>
    this.callWhileAlive(async () => {
      const fault = this.faults.drawStorageFault();
      if (fault === 'failWrite') throw new StorageFaultError('injected storage failure');
      if (fault !== 'killBeforeWrite') await write();
      if (fault !== 'none') this.kill();
    });
}

export class StorageFaultError extends Error {}
