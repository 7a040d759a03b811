import type { Clock, Unsubscribe } from '@/device/types';
import type { ApiClient, ApiRequest, ApiResponse, ChangeListener } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/errors';

import { Emitter } from './Emitter';
import type { FakeConnectivity } from './system';

export const FAULT_DELAY_MS = 4_000;

export const FAULT_LABELS = {
  none: 'None',
  delay: 'Slow: 4 s a request',
  dropRequest: 'Drop requests',
  dropResponse: 'Drop responses',
  serverError: 'Answer 503',
  refuseWrites: 'Refuse writes with 422',
  loginPage: 'Answer with a Wi-Fi login page',
  stallUploads: 'Stall uploads',
  noSocket: 'No WebSocket',
};
export type Fault = keyof typeof FAULT_LABELS;

/** Puts an unreliable network between the app and any server, real or fake. */
export class FaultyApiClient implements ApiClient {
  /** Every request that the app attempted, in order. An upload appears as `POST /media`. */
  readonly requests: ApiRequest[] = [];
  private fault: Fault = 'none';
  private readonly faultChanges = new Emitter<Fault>();

  constructor(
    private readonly server: ApiClient,
    private readonly device: { clock: Clock; connectivity: FakeConnectivity },
  ) {}

  setFault(fault: Fault): void {
    this.fault = fault;
    this.faultChanges.emit(fault);
  }

  send = (request: ApiRequest, accessToken?: string): Promise<ApiResponse> =>
    this.forward(request, () => this.server.send(request, accessToken));

  uploadMedia = (key: string, accessToken: string): Promise<ApiResponse> =>
    this.forward({ method: 'POST', path: '/media', body: { key } }, async () => {
      while (this.fault === 'stallUploads') await this.waitForFaultChange();
      return this.server.uploadMedia(key, accessToken);
    });

  downloadMedia: ApiClient['downloadMedia'] = (key, ...options) =>
    this.forward({ method: 'GET', path: `/media/${key}` }, () =>
      this.server.downloadMedia(key, ...options),
    );

  subscribeToChanges = (
    projectId: string,
    token: string,
    listener: ChangeListener,
  ): Unsubscribe => {
    if (this.fault === 'noSocket' || this.fault === 'dropRequest') {
      return this.device.clock.setTimeout(listener.onClose, 0);
    }
    const closeSocket = this.server.subscribeToChanges(projectId, token, listener);
    const stopWatching = this.faultChanges.subscribe((fault) => {
      if (fault !== 'noSocket') return;
      unsubscribe();
      listener.onClose();
    });
    function unsubscribe(): void {
      closeSocket();
      stopWatching();
    }
    return unsubscribe;
  };

  private waitForFaultChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.faultChanges.subscribe(() => resolve(unsubscribe()));
    });
  }

  private async forward(
    request: ApiRequest,
    send: () => Promise<ApiResponse>,
  ): Promise<ApiResponse> {
    const { fault } = this;
    this.requests.push(request);
    if (!this.device.connectivity.isConnected || fault === 'dropRequest') {
      throw new ApiError('network_error', 'the fake network dropped the request');
    }
    if (fault === 'serverError') return { status: 503, body: 'Service Unavailable' };
    if (fault === 'loginPage') return { status: 200, body: '<html>Guest Wi-Fi</html>' };
    if (fault === 'refuseWrites' && (request.idempotencyKey || request.path === '/writes')) {
      return { status: 422, body: { code: 'unknown_reference', detail: 'refused by a fault' } };
    }
    if (fault === 'delay') {
      await new Promise<void>((resolve) => this.device.clock.setTimeout(resolve, FAULT_DELAY_MS));
    }
    const response = await send();
    if (fault === 'dropResponse') {
      throw new ApiError('network_error', 'the fake network dropped the response');
    }
    return response;
  }
}
