import { fromByteArray, toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';

import type { DownloadRequest, FileStore } from '../types';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const { fs } = BlobUtil;

/** iOS moves the app's container on each update, so only file names are ever stored. */
function getPath(fileName: string): string {
  return `${fs.dirs.DocumentDir}/${fileName}`;
}

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** Gives the file its name only if `write` resolves to true, so that no partial file has it. */
async function writeAtomically(
  fileName: string,
  write: (partialPath: string) => Promise<boolean>,
): Promise<void> {
  const partialPath = `${fs.dirs.CacheDir}/${Math.random().toString(36).slice(2)}-${fileName}`;
  try {
    if (!(await write(partialPath))) return;
    await removePath(getPath(fileName));
    await fs.mv(partialPath, getPath(fileName));
  } finally {
    await removePath(partialPath);
  }
}

async function downloadToPath(request: DownloadRequest, path: string): Promise<number> {
  const response = await BlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS })
    .fetch('GET', request.url, request.headers)
    .progress((received, total) => request.onProgress?.(Number(received) / Number(total)));
  const { status, headers } = response.info();
  if (status !== 200) return status;

  const getHeader = (name: string): string =>
    String(Object.entries(headers).find(([key]) => key.toLowerCase() === name)?.[1] ?? '');
  const { size } = await fs.stat(path);
  // A Wi-Fi login page lacks the server's header.
  if (!getHeader('x-server-time') || Number(size) !== Number(getHeader('content-length') || size)) {
    throw new Error(`the ${size} bytes received are not the whole of ${request.fileName}`);
  }
  return status;
}

export const files: FileStore = {
  hasFile: (fileName) => fs.exists(getPath(fileName)),
  removeFile: (fileName) => removePath(getPath(fileName)),
  getFileUri: async (fileName) => `file://${getPath(fileName)}`,
  readFile: async (fileName) => toByteArray(await fs.readFile(getPath(fileName), 'base64')),
  getFormPart: async (fileName) => ({
    uri: `file://${getPath(fileName)}`,
    name: fileName,
    type: 'application/octet-stream',
  }),
  writeFile: (fileName, bytes) =>
    writeAtomically(fileName, async (path) => {
      await fs.writeFile(path, fromByteArray(bytes), 'base64');
      return true;
    }),
  importFile: (temporaryUri, fileName) =>
    writeAtomically(fileName, async (path) => {
      await fs.cp(decodeURI(temporaryUri).replace(/^file:\/\//, ''), path);
      return true;
    }),
  async downloadFile(request) {
    let status = 0;
    await writeAtomically(request.fileName, async (path) => {
      status = await downloadToPath(request, path);
      return status === 200;
    });
    return status;
  },
};
