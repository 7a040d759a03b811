import type { CoreDevice, Runtime } from '@/runtime/createRuntime';
import { POLL_INTERVAL_MS } from '@/runtime/startRuntime';
import { ApiError } from '@/services/api/errors';
import type { OutboxItem } from '@/services/outbox/outboxItem';
import { buildQueue } from '@/services/outbox/queue';

import { projectId } from '../dev/demoSite.json';
import { createMemoryStore } from '../dev/fakes/backingStore';
import { createFakeKeychain, FakeFileStore, FakeKeyValueStorage } from '../dev/fakes/storage';
import { FakeConnectivity, FakeLifecycle } from '../dev/fakes/system';
import logins from '../dev/logins.json';
import { AppKilledError, AppProcess, StorageFaultError } from './AppProcess';
import type { Faults } from './Faults';
import { waitUntil } from './processes';

/** Timers run this many times faster than on a phone, so a 5 s backoff takes 50 ms. */
const TIMER_SPEED = 100;
/** The poll is slower, or pulls would take most of the server's time. */
const POLL_SPEED = 6;
const SETTLE_TIMEOUT_MS = 300_000;

export const CREW_ID = 'user-40203';
/** Mostly the demo site's two supervisors, because they can submit every form. */
export const USER_IDS = ['user-40117', 'user-40102', CREW_ID, 'user-40117', 'user-40102'] as const;

/** The app's real runtime on in-memory hardware, which outlives each launch of the app. */
export class SimulatedPhone {
  clockOffsetMs = 0;
  private readonly connectivity = new FakeConnectivity();
  readonly device: CoreDevice = {
    connectivity: this.connectivity,
    lifecycle: new FakeLifecycle(),
    storage: new FakeKeyValueStorage(createMemoryStore()),
    keychain: createFakeKeychain(createMemoryStore()),
    files: new FakeFileStore(createMemoryStore()),
    clock: {
      now: () => Date.now() + this.clockOffsetMs,
      setTimeout(callback, delayMs) {
        const speed = delayMs === POLL_INTERVAL_MS ? POLL_SPEED : TIMER_SPEED;
        const timer = setTimeout(callback, delayMs / speed);
        return () => clearTimeout(timer);
      },
    },
  };
  private app: AppProcess;

  constructor(
    readonly name: string,
    private readonly serverUrl: string,
    readonly faults: Faults,
    /** The person who holds the phone. `prepareSession` signs them in. */
    public userId: string,
  ) {
    this.app = new AppProcess(this.device, serverUrl, faults);
    this.app.kill();
  }

  get runtime(): Runtime {
    return this.app.runtime;
  }

  get isConnected(): boolean {
    return this.connectivity.isConnected;
  }

  get items(): OutboxItem[] {
    return this.runtime.outbox.getState().items;
  }

  setConnected(isConnected: boolean): void {
    if (this.connectivity.isConnected !== isConnected) this.connectivity.setConnected(isConnected);
  }

  killApp(): void {
    this.app.kill();
  }

  /** Returns whether `task` finished. An injected fault or a failed request gives false. */
  async attemptTask(task: (runtime: Runtime) => Promise<unknown>): Promise<boolean> {
    try {
      await this.app.runTask(task);
      return true;
    } catch (error) {
      const expectedErrors = [AppKilledError, StorageFaultError, ApiError];
      if (expectedErrors.some((errorClass) => error instanceof errorClass)) return false;
      throw error;
    }
  }

  /** Launches the app and signs in as needed. Returns whether the project's records are open. */
  async prepareSession(): Promise<boolean> {
    if (!this.app.isAlive) {
      this.app = new AppProcess(this.device, this.serverUrl, this.faults);
      if (!(await this.attemptTask(() => this.app.start()))) this.killApp();
    }
    await this.attemptTask(async ({ session, account, cache, puller }) => {
      const { user, expiredUserIds } = session.getState();
      if (user && user.id !== this.userId) await account.logOut();
      const isSignedIn = user?.id === this.userId && !expiredUserIds.includes(this.userId);
      const login = logins.find(({ username }) => `user-${username}` === this.userId);
      if (!isSignedIn && login && this.connectivity.isConnected) {
        await account.signIn(login.username, login.password);
      }
      const { user: signedInUser, activeProjectId } = session.getState();
      if (signedInUser && activeProjectId !== projectId) await session.selectProject(projectId);
      // The user pulls to refresh until the first pull is complete.
      if (cache.getState().updatedAt === null) await puller.pull();
    });
    const { scope, updatedAt } = this.runtime.cache.getState();
    const isSignedIn = this.runtime.session.getState().user?.id === this.userId;
    return this.app.isAlive && isSignedIn && scope?.userId === this.userId && updatedAt !== null;
  }

  /** The items that will still be sent without any action by their author. */
  listSendableItems(): OutboxItem[] {
    const heldEntries = buildQueue(this.items).filter((entry) => entry.isHeld);
    const heldItems = new Set(heldEntries.map(({ item }) => item));
    return this.items.filter((item) => item.state !== 'sent' && !heldItems.has(item));
  }

  /** Sends all that can be sent. An author whose session was refused signs in again. */
  sendOutbox(): Promise<void> {
    return waitUntil(
      `${this.name} has sent its outbox`,
      async () => {
        const { expiredUserIds } = this.runtime.session.getState();
        const pausedItem = this.listSendableItems().find((item) =>
          expiredUserIds.includes(item.userId),
        );
        this.userId = pausedItem?.userId ?? this.userId;
        return (await this.prepareSession()) && this.listSendableItems().length === 0;
      },
      SETTLE_TIMEOUT_MS,
    );
  }

  pullRecords(): Promise<void> {
    return waitUntil(`${this.name} has pulled every record`, async () => {
      if (!(await this.prepareSession())) return false;
      await this.runtime.puller.pull();
      return this.runtime.status.getState().pullErrorCode === null;
    });
  }
}
