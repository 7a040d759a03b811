/** Builds the preview and seeds a template database, which each test then copies. */
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { DEV_PYTHON_ENV, PYTHON_PATH, requireServerPackages } from '../../dev/python';
import { BUNDLE_PATH } from './previewServer';

const runCommand = promisify(execFile);

export default async function setUpRun(): Promise<() => Promise<void>> {
  requireServerPackages();
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  databaseUrl.pathname = `putlog_e2e_${process.pid}`;
  const settings = {
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: mkdtempSync(join(tmpdir(), 'putlog-e2e-')),
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    CORS_ORIGINS: '["*"]',
  };
  // The test workers inherit these.
  Object.assign(process.env, settings);
  const env = { ...DEV_PYTHON_ENV, ...settings };

  async function tearDownRun(): Promise<void> {
    await runCommand(PYTHON_PATH, ['-m', 'databases', 'drop', databaseUrl.href], { env });
    rmSync(settings.MEDIA_DIRECTORY, { recursive: true });
  }

  mkdirSync(dirname(BUNDLE_PATH), { recursive: true });
  const buildOptions = '--config dev/metro.config.js --platform web --dev true --minify false';
  const buildArguments = ['build', 'dev/preview/index.tsx', ...buildOptions.split(' ')];
  const steps = await Promise.allSettled([
    runCommand('node_modules/.bin/metro', [...buildArguments, '--out', BUNDLE_PATH]),
    runCommand(PYTHON_PATH, ['-m', 'prepare'], { env }),
  ]);
  const failure = steps.find((step) => step.status === 'rejected');
  if (failure) {
    await tearDownRun();
    throw new Error(`${failure.reason.message}\n${failure.reason.stdout}`);
  }
  return tearDownRun;
}
