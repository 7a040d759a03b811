import type { Clock, FileStore } from '@/device/types';
import type { ApiClient, ApiRequest, ApiResponse } from '@/services/api/apiClient';
import type { EntityName, Schemas, User, WritableEntityName } from '@/types/api';

import openApi from '../../server/openapi.json';
import type { BackingStore } from './backingStore';
import { FAKE_PASSWORD, FAKE_PROJECT, FAKE_USER } from './fakeAccounts';
import { FakeDatabase } from './FakeDatabase';

const ENTITY_NAMES = Object.keys(openApi.paths).flatMap(
  (path) => /^\/([\w-]+)\/\{id\}$/.exec(path)?.[1] ?? [],
) as EntityName[];

function createError(status: number, code: string): ApiResponse {
  return { status, body: { code, detail: code } };
}

function createSuccess(body: unknown): ApiResponse {
  return { status: 200, body };
}

/** The server's stand-in: fixed users and tokens, records in memory, media in `mediaStore`. */
export class FakeServer {
  users: User[] = [FAKE_USER];
  syncEpoch = 'epoch-1';
  readonly database: FakeDatabase;
  /** Users whose refresh token is accepted. */
  readonly signedInUserIds = new Set<string>();
  /** Returns a response to send in place of the usual one. */
  interceptRequest?: (request: ApiRequest) => ApiResponse | undefined;
  private tokenGeneration = 1;

  constructor(
    private readonly clock: Clock,
    readonly mediaStore: BackingStore<Uint8Array>,
  ) {
    this.database = new FakeDatabase(FAKE_PROJECT, clock);
  }

  expireAccessTokens(): void {
    this.tokenGeneration += 1;
  }

  /** Returns the client for the phone that owns `files`. */
  createClient(files: FileStore): ApiClient {
    return {
      send: async (request, accessToken) =>
        this.interceptRequest?.(request) ??
        this.handlePublicRequest(request) ??
        this.authenticate(accessToken, async (user) => this.handleRequest(request, user)),
      uploadMedia: (key, accessToken) =>
        this.authenticate(accessToken, async () => {
          await this.mediaStore.setMany([[key, await files.readFile(key)]]);
          return createSuccess({ key });
        }),
      downloadMedia: (key, accessToken) =>
        this.authenticate(accessToken, async () => {
          const [bytes] = await this.mediaStore.getMany([key]);
          if (!bytes) return createError(404, 'not_found');
          await files.writeFile(key, bytes);
          return createSuccess(null);
        }),
      subscribeToChanges: (_projectId, _accessToken, { onChange }) => {
        onChange([]);
        return this.database.changes.subscribe((entity) => onChange([entity]));
      },
    };
  }

  private getAccessToken(userId: string): string {
    return `access-${this.tokenGeneration}-${userId}`;
  }

  private async authenticate(
    accessToken: string | undefined,
    handle: (user: User) => Promise<ApiResponse>,
  ): Promise<ApiResponse> {
    const user = this.users.find(({ id }) => this.getAccessToken(id) === accessToken);
    if (!user || !this.signedInUserIds.has(user.id)) return createError(401, 'invalid_token');
    const serverTime = new Date(this.clock.now()).toISOString();
    // The JSON round trip keeps the phone and the server from sharing objects.
    const response = JSON.parse(JSON.stringify(await handle(user))) as ApiResponse;
    return { ...response, serverTime, syncEpoch: this.syncEpoch };
  }

  private handlePublicRequest({ path, body }: ApiRequest): ApiResponse | undefined {
    const { username, password, refreshToken = '' } = (body ?? {}) as Record<string, string>;
    if (path === '/auth/login') {
      const user = this.users.find(({ id }) => id === username && password === FAKE_PASSWORD);
      if (!user) return createError(401, 'invalid_credentials');
      this.signedInUserIds.add(user.id);
      const accessToken = this.getAccessToken(user.id);
      return createSuccess({ accessToken, refreshToken: user.id, user });
    }
    if (path !== '/auth/refresh') return undefined;
    return this.signedInUserIds.has(refreshToken)
      ? createSuccess({ accessToken: this.getAccessToken(refreshToken) })
      : createError(401, 'invalid_token');
  }

  private handleRequest(request: ApiRequest, user: User): ApiResponse {
    const { path, idempotencyKey, body } = request;
    const [, entity, id] = path.split('/') as [string, EntityName, string?];
    if (path === '/auth/me') return createSuccess(user);
    if (path === '/auth/password')
      return createSuccess(Object.assign(user, { mustChangePassword: false }));
    if (path === '/projects') return createSuccess({ items: [this.database.project] });
    if (path === '/audit-entries') return createSuccess([]);
    if (path.endsWith('/revisions')) return this.getRevisions(user);
    if (path === '/auth/logout') {
      this.signedInUserIds.delete(user.id);
      return { status: 204, body: '' };
    }
    if (request.expectedEpoch && request.expectedEpoch !== this.syncEpoch) {
      return createError(412, 'sync_epoch_changed');
    }
    if (path === '/writes') return this.applyBatch(body as Schemas['BatchRequest'], user);
    if (idempotencyKey) {
      return this.database.applyWrite({
        entity: (path.endsWith('/checkins') ? 'muster-check-ins' : entity) as WritableEntityName,
        userId: user.id,
        idempotencyKey,
        body: body as Record<string, unknown>,
      });
    }
    if (!id) return this.listPage(entity, request.query ?? {});
    const record = this.database.listRecords(entity).find((candidate) => candidate.id === id);
    return record ? createSuccess(record) : createError(404, 'not_found');
  }

  /** `interceptRequest` sees each write as the PUT that it stands for. */
  private applyBatch({ writes }: Schemas['BatchRequest'], user: User): ApiResponse {
    const storedKeys = new Set<string>();
    let isStopped = false;
    const results = writes.map(({ idempotencyKey, entity, id, body, dependsOn = [] }) => {
      if (isStopped || !dependsOn.every((key) => storedKeys.has(key))) {
        return { idempotencyKey, ...createError(424, 'not_attempted') };
      }
      const request: ApiRequest = { method: 'PUT', path: `/${entity}/${id}`, idempotencyKey, body };
      const response = this.interceptRequest?.(request) ?? this.handleRequest(request, user);
      if (response.status === 200) storedKeys.add(idempotencyKey);
      isStopped = response.status >= 500;
      return { idempotencyKey, ...response };
    });
    return createSuccess({ results });
  }

  private getHighestRevision(entity: EntityName): number {
    return this.database.listRecords(entity).at(-1)?.revision ?? 0;
  }

  private getRevisions(user: User): ApiResponse {
    const entries = ENTITY_NAMES.map((entity) => [entity, this.getHighestRevision(entity)]);
    return createSuccess({
      revisions: { projects: this.database.project.revision, ...Object.fromEntries(entries) },
      accessHash: JSON.stringify(user),
    });
  }

  /** Filters are ignored, so a filtered list returns a superset of the real server's. */
  private listPage(entity: EntityName, query: NonNullable<ApiRequest['query']>): ApiResponse {
    const records = this.database
      .listRecords(entity)
      .filter(({ revision }) => revision > Number(query.since ?? 0));
    const items = records.slice(0, Number(query.limit ?? Infinity));
    const cursor = items.at(-1)?.revision ?? this.getHighestRevision(entity);
    return createSuccess({ items, cursor, hasMore: items.length < records.length });
  }
}
