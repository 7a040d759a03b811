import { createRuntime, type Runtime } from '@/runtime/createRuntime';
import { startRuntime } from '@/runtime/startRuntime';
import type { Write } from '@/services/outbox/writeDefinition';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createTemporaryDirectoryStore } from '../../dev/fakes/directoryStore';
import { FAKE_PASSWORD, FAKE_USER } from '../../dev/fakes/fakeAccounts';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeServer } from '../../dev/fakes/FakeServer';
import { FaultyApiClient } from '../../dev/fakes/FaultyApiClient';
import { addCleanup } from './cleanup';

/** Wednesday 13 January 2027, 10:00 in the fake project's time zone. */
export const START_TIME_MS = Date.parse('2027-01-13T00:00:00.000Z');

/** Lets every pending promise of the fakes settle. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createServer(): FakeServer {
  const mediaStore = createTemporaryDirectoryStore();
  addCleanup(mediaStore.removeDirectory);
  return new FakeServer(new FakeClock(START_TIME_MS), mediaStore);
}

/** The app's real stores and services on fake hardware, without any screens. */
export class TestPhone {
  readonly device = createFakeDevice(new FakeClock(START_TIME_MS));
  readonly network: FaultyApiClient;
  private startedRuntime: Runtime | undefined;
  private stopRuntime = () => {};

  constructor(readonly server: FakeServer = createServer()) {
    this.network = new FaultyApiClient(server.createClient(this.device.files), this.device);
    addCleanup(() => this.stopApp());
  }

  static async createSignedIn(server?: FakeServer, userId = FAKE_USER.id): Promise<TestPhone> {
    const phone = new TestPhone(server);
    await phone.restartApp();
    await phone.signIn(userId);
    return phone;
  }

  /** A rendered app builds a runtime of its own, so a screen test cannot use this one. */
  get runtime(): Runtime {
    if (!this.startedRuntime) throw new Error('the runtime is stopped; call restartApp');
    return this.startedRuntime;
  }

  get items() {
    return this.runtime.outbox.getState().items;
  }

  /** The record writes that the phone attempted, in order. */
  get writeRequests() {
    return this.network.requests.filter((request) => request.idempotencyKey);
  }

  stopApp(): void {
    this.stopRuntime();
    this.startedRuntime = undefined;
  }

  /** Builds a new runtime over the same storage. */
  async restartApp(): Promise<void> {
    this.stopApp();
    this.startedRuntime = createRuntime(this.device, this.network);
    this.stopRuntime = await startRuntime(this.runtime);
    await flushPromises();
  }

  async signIn(userId: string): Promise<void> {
    await this.runtime.account.signIn(userId, FAKE_PASSWORD);
    await flushPromises();
  }

  async enqueue(...writes: Write[]): Promise<void> {
    await this.runtime.outboxService.enqueueWrites(writes);
    await flushPromises();
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.device.connectivity.setConnected(isConnected);
    await flushPromises();
  }

  advanceClock(durationMs: number): Promise<void> {
    return this.device.clock.advance(durationMs, flushPromises);
  }
}
