import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/python';

export const BUNDLE_PATH = join(ROOT_DIRECTORY, '.cache/e2e/preview.js');
const PAGE_PATH = join(ROOT_DIRECTORY, 'dev/preview/index.html');

/** Serves the preview's page and its prebuilt bundle on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; stop(): void }> {
  const server = createServer((request, response) => {
    const isBundle = request.url?.includes('.bundle');
    response.setHeader('Content-Type', `text/${isBundle ? 'javascript' : 'html'}; charset=utf-8`);
    response.setHeader('Cache-Control', 'max-age=3600');
    createReadStream(isBundle ? BUNDLE_PATH : PAGE_PATH).pipe(response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => void server.close() };
}
