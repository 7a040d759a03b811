/** Builds the stores and services. Nothing runs until `startRuntime`. */
import type { DeviceServices } from '@/device/types';
import { createAccountService, type AccountService } from '@/services/api/accountService';
import type { ApiClient } from '@/services/api/apiClient';
import { createAuthorizedApi, type AuthorizedApi } from '@/services/api/authorizedApi';
import { createTokenVault, type TokenVault } from '@/services/api/tokenVault';
import { createMediaService, type MediaService } from '@/services/media/mediaService';
import { createOutboxService, type OutboxService } from '@/services/outbox/outboxService';
import { createSender, type Sender } from '@/services/outbox/sender';
import { createTransmitter } from '@/services/outbox/transmitter';
import { createVersionedStorage, type VersionedStorage } from '@/services/storage/versionedStorage';
import { createPuller, type Puller } from '@/services/sync/puller';
import { createCacheStore, type CacheStore } from '@/stores/cacheStore';
import { createDraftStore, type DraftStore } from '@/stores/draftStore';
import { createOutboxStore, type OutboxStore } from '@/stores/outboxStore';
import { createRecordStore, type RecordStore } from '@/stores/recordStore';
import { createSessionStore, type SessionStore } from '@/stores/sessionStore';
import { createStatusStore, type StatusStore } from '@/stores/statusStore';

/** The device services that synchronisation needs. It runs without any user interface. */
export type CoreDevice = Pick<
  DeviceServices,
  'clock' | 'storage' | 'keychain' | 'connectivity' | 'lifecycle' | 'files'
>;

export interface Runtime extends Omit<CoreDevice, 'storage' | 'keychain'> {
  storage: VersionedStorage;
  tokenVault: TokenVault;
  apiClient: ApiClient;
  api: AuthorizedApi;
  session: SessionStore;
  status: StatusStore;
  outbox: OutboxStore;
  drafts: DraftStore;
  cache: CacheStore;
  records: RecordStore;
  account: AccountService;
  sender: Sender;
  outboxService: OutboxService;
  puller: Puller;
  media: MediaService;
}

export function createRuntime(device: CoreDevice, apiClient: ApiClient): Runtime {
  const { clock, files, connectivity, lifecycle } = device;
  const storage = createVersionedStorage(device.storage);
  const tokenVault = createTokenVault(device.keychain);
  const stores = {
    session: createSessionStore(storage),
    status: createStatusStore(storage, clock),
    outbox: createOutboxStore(storage),
    drafts: createDraftStore(storage),
    cache: createCacheStore(storage),
  };
  const records = createRecordStore(stores);
  const api = createAuthorizedApi({ ...stores, apiClient, tokenVault });
  const core = { ...stores, clock, files, apiClient, api, tokenVault };

  const account = createAccountService(core);
  const transmitter = createTransmitter(core);
  const sender = createSender({ ...core, transmitter, getRecords: records.getRecords });
  return {
    ...core,
    connectivity,
    lifecycle,
    storage,
    records,
    account,
    sender,
    outboxService: createOutboxService({ ...core, sender }),
    puller: createPuller({ ...core, account }),
    media: createMediaService(core),
  };
}
