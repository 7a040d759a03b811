/** `npm run dev`: prepares the demo database, then runs every process until Ctrl-C. */
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';

import logins from './logins.json';
import { DEV_PYTHON_ENV, PYTHON_PATH, requireServerPackages, ROOT_DIRECTORY } from './python';

const HOST = '127.0.0.1';
const PORTS = {
  api: process.env.API_PORT ?? '8000',
  metro: process.env.METRO_PORT ?? '8081',
  preview: process.env.PREVIEW_PORT ?? '8082',
};
const STATE_DIRECTORY = join(ROOT_DIRECTORY, '.cache/dev');
const START_TIMEOUT_MS = 90_000;

function readSigningSecret(): string {
  const path = join(STATE_DIRECTORY, 'signing-key');
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  if (!existsSync(path)) writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(path, 'utf8');
}

const environment = {
  DATABASE_URL: 'postgresql://localhost/putlog_dev',
  REDIS_URL: 'redis://localhost:6379',
  MEDIA_DIRECTORY: join(STATE_DIRECTORY, 'media'),
  SIGNING_SECRET: readSigningSecret(),
  CORS_ORIGINS: JSON.stringify(
    [HOST, 'localhost'].map((host) => `http://${host}:${PORTS.preview}`),
  ),
  ...DEV_PYTHON_ENV,
};
const children: ChildProcess[] = [];

function stopAll(exitCode: number): never {
  children.forEach((child) => child.kill());
  process.exit(exitCode);
}

function startProcess(name: string, command: string, commandArguments: string): void {
  const child = spawn(command, commandArguments.split(' '), {
    cwd: ROOT_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  child.on('exit', (exitCode) => {
    console.error(`${name} exited with code ${exitCode}`);
    stopAll(1);
  });
  children.push(child);
}

function isPortOpen(port: string, host = HOST): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(Number(port), host, () => resolve(Boolean(socket.end())));
    socket.on('error', () => resolve(false));
  });
}

async function waitForPort(port: string): Promise<void> {
  for (const deadline = Date.now() + START_TIMEOUT_MS; Date.now() < deadline;) {
    if (await isPortOpen(port)) return;
    await new Promise((resolve) => setTimeout(resolve, 200));
  }
  console.error(`Nothing listened on port ${port} within ${START_TIMEOUT_MS} ms`);
  stopAll(1);
}

async function runDevelopmentStack(): Promise<void> {
  requireServerPackages();
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isPortOpen(port))) continue;
    console.error(`Port ${port} is in use. Free it, or set ${name.toUpperCase()}_PORT.`);
    stopAll(1);
  }
  const preparation = spawnSync(PYTHON_PATH, ['-m', 'prepare'], {
    env: environment,
    stdio: 'inherit',
  });
  if (preparation.status !== 0) stopAll(1);

  startProcess('The API', PYTHON_PATH, `-m putlog serve --host ${HOST} --port ${PORTS.api}`);
  startProcess('The job worker', PYTHON_PATH, '-m putlog worker');
  const metroOptions = `--host ${HOST} --port ${PORTS.metro} --no-interactive`;
  startProcess('Metro', 'node_modules/.bin/react-native', `start ${metroOptions}`);
  const previewOptions = `--config dev/metro.config.js --host ${HOST} --port ${PORTS.preview}`;
  startProcess('The preview', 'node_modules/.bin/metro', `serve ${previewOptions}`);
  await Promise.all(Object.values(PORTS).map(waitForPort));

  const apiUrl = `http://${HOST}:${PORTS.api}`;
  const query = process.env.API_PORT ? `?apiUrl=${apiUrl}` : '';
  console.log(`\nPreview  http://${HOST}:${PORTS.preview}/${query}`);
  console.log(`API      ${apiUrl}\nMetro    http://${HOST}:${PORTS.metro}\n`);
  console.table(logins);
  console.log('Ctrl-C stops everything.');
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));
void runDevelopmentStack();
