import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { DEV_PYTHON_ENV, PYTHON_PATH, ROOT_DIRECTORY } from '../dev/python';
import { findFreePort, runCommand, waitUntil } from './processes';

export const SERVER_LOG_PATH = join(ROOT_DIRECTORY, `.cache/simulation/server-${process.pid}.log`);
/** Short, so that every phone's token expires many times in a run. */
const ACCESS_TOKEN_TTL_SECONDS = 10;

/** The real API process, on a database and a media directory of its own. */
export class Backend {
  databaseUrl = '';
  mediaDirectory = '';
  private readonly signingSecret = randomBytes(32).toString('hex');
  private apiProcess?: ChildProcess;

  private constructor(
    private readonly clusterUrl: string,
    private readonly port: number,
  ) {}

  static async create(clusterUrl: string): Promise<Backend> {
    return new Backend(clusterUrl, await findFreePort());
  }

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  private get env(): NodeJS.ProcessEnv {
    return {
      ...DEV_PYTHON_ENV,
      DATABASE_URL: this.databaseUrl,
      MEDIA_DIRECTORY: this.mediaDirectory,
      SIGNING_SECRET: this.signingSecret,
      ACCESS_TOKEN_TTL_SECONDS: String(ACCESS_TOKEN_TTL_SECONDS),
    };
  }

  async startWithDemoSite(): Promise<void> {
    await this.createEmptyStorage();
    await this.runModule('prepare');
    await this.startApi();
  }

  async createEmptyStorage(): Promise<void> {
    const databaseUrl = new URL(this.clusterUrl);
    databaseUrl.pathname = `putlog_simulation_${randomBytes(6).toString('hex')}`;
    await this.runModule('databases', 'create', databaseUrl.href);
    this.databaseUrl = databaseUrl.href;
    this.mediaDirectory = await mkdtemp(join(tmpdir(), 'putlog-simulation-'));
  }

  /** Ends the API process, and deletes its database and media directory. */
  async destroy(): Promise<void> {
    await this.killApi();
    if (!this.databaseUrl) return;
    await this.runModule('databases', 'drop', this.databaseUrl);
    await rm(this.mediaDirectory, { recursive: true });
    this.databaseUrl = '';
  }

  async runModule(name: string, ...moduleArguments: string[]): Promise<void> {
    await runCommand(PYTHON_PATH, ['-m', name, ...moduleArguments], { env: this.env });
  }

  async startApi(): Promise<void> {
    mkdirSync(dirname(SERVER_LOG_PATH), { recursive: true });
    const logFile = openSync(SERVER_LOG_PATH, 'a');
    const command = `-m uvicorn --factory putlog.app:create_app --port ${this.port} --log-level warning`;
    this.apiProcess = spawn(PYTHON_PATH, command.split(' '), {
      env: this.env,
      stdio: ['ignore', 'ignore', logFile],
    });
    closeSync(logFile);
    await this.waitUntilReady();
  }

  waitUntilReady(): Promise<void> {
    return waitUntil(`the API is ready; see ${SERVER_LOG_PATH}`, async () => {
      const response = await fetch(`${this.url}/health`).catch(() => undefined);
      return response?.ok ?? false;
    });
  }

  async killApi(): Promise<void> {
    if (this.apiProcess?.kill('SIGKILL')) await once(this.apiProcess, 'exit');
    this.apiProcess = undefined;
  }

  /** Reads the database directly, so that a check does not depend on the code under test. */
  async queryRows<Row>(query: string): Promise<Row[]> {
    const statement = `SELECT coalesce(json_agg(result), '[]') FROM (${query}) AS result`;
    const { stdout } = await runCommand('psql', ['-XAtc', statement, this.databaseUrl], {
      maxBuffer: 2 ** 30,
    });
    return JSON.parse(stdout);
  }
}
