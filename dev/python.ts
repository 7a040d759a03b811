import { existsSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '..');
export const PYTHON_PATH = join(ROOT_DIRECTORY, 'server/.venv/bin/python');

/** Lets `python -m` find the modules in dev/server. */
export const DEV_PYTHON_ENV = { ...process.env, PYTHONPATH: join(ROOT_DIRECTORY, 'dev/server') };

export function requireServerPackages(): void {
  if (existsSync(PYTHON_PATH)) return;
  console.error('The server packages are missing. Run: poetry -C server install');
  process.exit(1);
}
