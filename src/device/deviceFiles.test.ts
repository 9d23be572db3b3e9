import { getDocumentAsync } from 'expo-document-picker';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import { contentsByUri, openHandles } from '../../dev/testing/mockFileSystem';
import type { InputFile } from '../services/adapters';
import { CHUNK_BYTE_COUNT, deviceFiles } from './deviceFiles';

jest.mock('expo-file-system', () => require('../../dev/testing/mockFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove() {} })),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

const PICKED_URI = 'file:///var/app/Caches/DocumentPicker/1.gpx';
const EXPORT_URI = 'file:///var/app/Caches/exports/loop.gpx';
const CONTENT_URI = 'content://mail/attachments/7';

async function pickFile(byteCount: number): Promise<InputFile> {
  contentsByUri.set(PICKED_URI, new Uint8Array(byteCount));
  const assets = [{ uri: PICKED_URI, name: 'Loop.gpx', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return (await deviceFiles.pickFiles({ allowsMultiple: true }))[0];
}

function launchWithUrl(url: string | null): InputFile[] {
  if (url !== null) contentsByUri.set(url, new Uint8Array(CHUNK_BYTE_COUNT + 1));
  jest.mocked(Linking.getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.clearInitialURL).mockImplementation(() => {
    jest.mocked(Linking.getLinkingURL).mockReturnValue(null);
  });
  const files: InputFile[] = [];
  deviceFiles.watchOpenedFiles((file) => files.push(file));
  return files;
}

async function readChunkLengths(file: InputFile): Promise<number[]> {
  const lengths = [];
  for await (const chunk of file.readChunks()) lengths.push(chunk.length);
  return lengths;
}

function shareChunks(name: string, ...items: (string | Error)[]): Promise<void> {
  async function* generateChunks() {
    for (const item of items) {
      if (item instanceof Error) throw item;
      yield item;
    }
  }
  return deviceFiles.shareFile({ name, mimeType: 'application/gpx+xml', chunks: generateChunks() });
}

beforeEach(() => {
  contentsByUri.clear();
  jest.clearAllMocks();
});

describe('picking', () => {
  test('returns no files when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceFiles.pickFiles({ allowsMultiple: false })).toEqual([]);
  });

  test('measures a file whose size the picker omits', async () => {
    expect(await pickFile(42)).toMatchObject({ name: 'Loop.gpx', sizeBytes: 42 });
  });

  test('reads in bounded chunks', async () => {
    const file = await pickFile(CHUNK_BYTE_COUNT + 5);
    expect(await readChunkLengths(file)).toEqual([CHUNK_BYTE_COUNT, 5]);
  });

  test('closes the file when reading stops early', async () => {
    const iterator = (await pickFile(CHUNK_BYTE_COUNT + 5)).readChunks()[Symbol.asyncIterator]();
    await iterator.next();
    await iterator.return?.();
    expect(openHandles.size).toBe(0);
  });

  test('deletes the copy on release, and tolerates a second release', async () => {
    const file = await pickFile(1);
    file.release();
    file.release();
    expect(contentsByUri.has(PICKED_URI)).toBe(false);
  });
});

describe('sharing', () => {
  test('shares a file that holds every chunk', async () => {
    await shareChunks('loop.gpx', '<gpx>', '東京', '</gpx>');
    expect(String(contentsByUri.get(EXPORT_URI))).toBe('<gpx>東京</gpx>');
    expect(shareAsync).toHaveBeenCalledWith(
      EXPORT_URI,
      expect.objectContaining({ mimeType: 'application/gpx+xml' }),
    );
  });

  test('deletes the previous export', async () => {
    await shareChunks('hill.gpx', 'old');
    await shareChunks('loop.gpx', 'new');
    expect([...contentsByUri.keys()]).toEqual([EXPORT_URI]);
  });

  test('leaves and shares no partial file after a failure', async () => {
    await expect(shareChunks('loop.gpx', '<gpx>', new Error('ENOSPC'))).rejects.toThrow('ENOSPC');
    expect(contentsByUri.size).toBe(0);
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('opening from another app', () => {
  test('reports the file that launched the app only once', () => {
    const files = launchWithUrl(CONTENT_URI);
    deviceFiles.watchOpenedFiles((file) => files.push(file));
    expect(files).toHaveLength(1);
  });

  test('reports a file that arrives while the app runs', () => {
    const files = launchWithUrl(null);
    jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: 'file:///inbox/Loop.gpx' });
    expect(files).toMatchObject([{ name: 'Loop.gpx' }]);
  });

  test('ignores a link that is not a file', () => {
    expect(launchWithUrl('retrace://expo-development-client')).toEqual([]);
  });

  test('reads the file of a content provider in bounded chunks', async () => {
    expect(await readChunkLengths(launchWithUrl(CONTENT_URI)[0])).toEqual([CHUNK_BYTE_COUNT, 1]);
  });

  test('deletes the inbox copy on release', () => {
    launchWithUrl('file:///private/var/app/Documents/Inbox/Loop.gpx')[0].release();
    expect(contentsByUri.size).toBe(0);
  });

  test.each([CONTENT_URI, 'file:///var/cloud/Loop.gpx'])('never deletes the original %s', (url) => {
    launchWithUrl(url)[0].release();
    expect(contentsByUri.has(url)).toBe(true);
  });
});
