import Share from 'react-native-share';

import { files } from '@/device/native/files';
import { sharing } from '@/device/native/sharing';

const mockContents = new Map<string, string>();
let mockResponse: { status: number; headers: Record<string, string>; body: string };

jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(), shareSingle: jest.fn() },
  Social: { Email: 'email' },
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async (path: string) => mockContents.has(path),
    unlink: async (path: string) => mockContents.delete(path),
    stat: async (path: string) => ({ size: mockContents.get(path)?.length }),
    readFile: async (path: string) => mockContents.get(path),
    writeFile: async (path: string, data: string) => mockContents.set(path, data),
    cp: async (from: string, to: string) => mockContents.set(to, mockContents.get(from)!),
    mv: async (from: string, to: string) =>
      mockContents.set(to, mockContents.get(from)!).delete(from),
  },
  config: ({ path }: { path: string }) => ({
    fetch: () => ({
      progress: async () =>
        mockContents.set(path, mockResponse.body) && { info: () => mockResponse },
    }),
  }),
}));

const DOWNLOAD = { url: 'https://putlog.example/media/a.pdf', headers: {}, fileName: 'a.pdf' };
const SERVER_HEADERS = { 'X-Server-Time': '2027-01-13T00:00:00.000Z', 'Content-Length': '4' };
const REPORT = {
  fileName: 'Tank 204/A.pdf',
  mimeType: 'application/pdf',
  bytes: Uint8Array.of(1),
  subject: 'Register',
};

beforeEach(() => mockContents.clear());

test('written bytes read back', async () => {
  await files.writeFile('a.sig', Uint8Array.of(0, 255, 7));

  expect(await files.readFile('a.sig')).toEqual(Uint8Array.of(0, 255, 7));
});

test('a temporary file URI is copied into app storage', async () => {
  mockContents.set('/tmp/my photo.jpg', 'data');

  await files.importFile('file:///tmp/my%20photo.jpg', 'a.jpg');

  expect(mockContents.get('/documents/a.jpg')).toBe('data');
});

test('a complete download is stored', async () => {
  mockResponse = { status: 200, headers: SERVER_HEADERS, body: '%PDF' };

  await files.downloadFile(DOWNLOAD);

  expect([...mockContents]).toEqual([['/documents/a.pdf', '%PDF']]);
});

test('an error response returns its status and stores nothing', async () => {
  mockResponse = { status: 401, headers: SERVER_HEADERS, body: '{}' };

  expect(await files.downloadFile(DOWNLOAD)).toBe(401);
  expect(mockContents.size).toBe(0);
});

test.each([
  ['a truncated download', SERVER_HEADERS, '%P'],
  ['a Wi-Fi login page', {}, '<html>'],
])('%s rejects and stores nothing', async (_, headers, body) => {
  mockResponse = { status: 200, headers, body };

  await expect(files.downloadFile(DOWNLOAD)).rejects.toThrow('not the whole');
  expect(mockContents.size).toBe(0);
});

test('a file is shared from the cache directory, under a safe name', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });

  await sharing.shareFile(REPORT, 'sheet');

  expect(jest.mocked(Share.open).mock.lastCall?.[0].url).toBe('file:///cache/Tank-204-A.pdf');
});

test('a dismissed share sheet is a cancellation', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, message: '' });

  expect(await sharing.shareFile(REPORT, 'sheet')).toBe('cancelled');
});

test('the email channel opens the composer', async () => {
  jest.mocked(Share.shareSingle).mockResolvedValue({ success: true, message: '' });

  await sharing.shareFile(REPORT, 'email');

  expect(Share.shareSingle).toHaveBeenCalledWith(expect.objectContaining({ social: 'email' }));
});
