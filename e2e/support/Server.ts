import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import type { EntityName, RecordOf } from '@/types/api';

import { projectId } from '../../dev/demoSite.json';
import logins from '../../dev/logins.json';
import { DEV_PYTHON_ENV, PYTHON_PATH } from '../../dev/python';

/** Priya Nair, Dale McKinnon, Helen Marsh, Omar Farouk and Luis Ortega. */
const LOGIN_NAMES = ['supervisor', 'crew', 'owner', 'office', 'secondSupervisor'] as const;
export type LoginName = (typeof LOGIN_NAMES)[number];

export function getLogin(name: LoginName): { username: string; password: string } {
  return logins[LOGIN_NAMES.indexOf(name)];
}

/** The real server, on a private copy of the demo database. */
export class Server {
  private readonly accessTokens = new Map<LoginName, string>();

  private constructor(
    readonly url: string,
    readonly stop: () => Promise<unknown>,
  ) {}

  static async start(): Promise<Server> {
    const child = spawn(PYTHON_PATH, ['-m', 'serve_copy'], {
      env: { ...DEV_PYTHON_ENV, ...process.env, PYTHONPATH: DEV_PYTHON_ENV.PYTHONPATH },
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    const [output] = await Promise.race([once(child.stdout, 'data'), exit]);
    child.stdout.resume();
    return new Server(String(output).trim(), () => {
      child.stdin.end();
      return exit;
    });
  }

  /** Sends a request from a device other than the one under test. */
  async send(login: LoginName, method: string, path: string, body?: object): Promise<Response> {
    return fetch(this.url + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        Authorization: `Bearer ${await this.getAccessToken(login)}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
      },
    });
  }

  async listRecords<Name extends EntityName>(entity: Name): Promise<RecordOf<Name>[]> {
    const path = `/${entity}?projectId=${projectId}&limit=5000`;
    return (await (await this.send('supervisor', 'GET', path)).json()).items;
  }

  /** Creates a record, or updates it if `record` has a revision. */
  async putRecord<Name extends EntityName>(
    login: LoginName,
    entity: Name,
    record: Partial<RecordOf<Name>>,
  ): Promise<RecordOf<Name>> {
    const body = { ...record, projectId, baseRevision: record.revision ?? null };
    const response = await this.send(login, 'PUT', `/${entity}/${record.id ?? randomUUID()}`, body);
    if (!response.ok) throw new Error(`PUT /${entity} failed: ${await response.text()}`);
    return response.json();
  }

  private async getAccessToken(login: LoginName): Promise<string> {
    if (!this.accessTokens.has(login)) {
      const response = await fetch(`${this.url}/auth/login`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ ...getLogin(login), deviceId: 'e2e' }),
      });
      this.accessTokens.set(login, (await response.json()).accessToken);
    }
    return this.accessTokens.get(login) as string;
  }
}
