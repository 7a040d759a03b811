import { setTimeout as sleep } from 'node:timers/promises';

import type { ApiClient, ApiResponse } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/errors';

import type { Random } from './Random';

const NETWORK_FAULT_WEIGHTS = {
  none: 130,
  dropRequest: 3,
  dropResponse: 4,
  duplicateRequest: 3,
  lateRequest: 2,
  delayResponse: 4,
  errorBeforeServer: 2,
  errorAfterServer: 2,
  loginPage: 2,
};
const STORAGE_FAULT_WEIGHTS = { none: 294, failWrite: 4, killBeforeWrite: 1, killAfterWrite: 1 };
/** Most announcements are dropped, so that phones often write from a stale cache. */
const ANNOUNCEMENT_RATE = 0.01;
const MAX_DELAY_MS = 300;

export type StorageFault = keyof typeof STORAGE_FAULT_WEIGHTS;
type Send = () => Promise<ApiResponse>;

/** Chooses one phone's network and storage faults, and counts those that it injects. */
export class Faults {
  isEnabled = false;
  private readonly backgroundRequests: Promise<unknown>[] = [];

  constructor(
    private readonly random: Random,
    private readonly counts: Record<string, number>,
    /** Storage faults are this many times rarer than in a short run. */
    private readonly storageFaultDivisor = 1,
  ) {}

  countEvent(name: string): void {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  drawStorageFault(): StorageFault {
    const none = STORAGE_FAULT_WEIGHTS.none * this.storageFaultDivisor;
    return this.drawFault({ ...STORAGE_FAULT_WEIGHTS, none });
  }

  /** Waits for the duplicated and late requests, which no phone is waiting for. */
  async drainRequests(): Promise<void> {
    await Promise.all(this.backgroundRequests.splice(0));
  }

  wrapClient(client: ApiClient): ApiClient {
    return {
      ...client,
      send: (...request) => this.forwardRequest(() => client.send(...request)),
      uploadMedia: (...request) => this.forwardRequest(() => client.uploadMedia(...request)),
      subscribeToChanges: (projectId, accessToken, { onChange, onClose }) =>
        client.subscribeToChanges(projectId, accessToken, {
          onChange: (entities) => this.random.drawBoolean(ANNOUNCEMENT_RATE) && onChange(entities),
          onClose,
        }),
    };
  }

  private drawFault<Name extends string>(weights: Record<Name, number>): Name | 'none' {
    const fault = this.isEnabled ? this.random.pickWeighted(weights) : 'none';
    if (fault !== 'none') this.countEvent(fault);
    return fault;
  }

  private sleepRandomly(): Promise<void> {
    return sleep(this.random.drawInteger(0, MAX_DELAY_MS));
  }

  private sendLater(send: Send): void {
    this.backgroundRequests.push(
      this.sleepRandomly()
        .then(send)
        .catch(() => undefined),
    );
  }

  private async forwardRequest(send: Send): Promise<ApiResponse> {
    const fault = this.drawFault(NETWORK_FAULT_WEIGHTS);
    const timeout = new ApiError('network_error', `injected fault ${fault}`);
    if (fault === 'duplicateRequest' || fault === 'lateRequest') this.sendLater(send);
    if (fault === 'dropRequest' || fault === 'lateRequest') throw timeout;
    if (fault === 'errorBeforeServer') return { status: 503, body: 'Service Unavailable' };
    if (fault === 'loginPage') return { status: 200, body: '<html>Guest Wi-Fi</html>' };

    const response = await send();
    if (fault === 'dropResponse') throw timeout;
    if (fault === 'errorAfterServer') return { status: 504, body: 'Gateway Timeout' };
    if (fault === 'delayResponse') await this.sleepRandomly();
    return response;
  }
}
