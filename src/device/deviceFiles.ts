import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import type { Files, InputFile, OutputFile } from '../services/adapters';

export const CHUNK_BYTE_COUNT = 256 * 1024;
const FILE_URL_PATTERN = /^(file|content):\/\//;

async function* readWithHandle(file: File): AsyncIterable<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    let chunk = handle.readBytes(CHUNK_BYTE_COUNT);
    while (chunk.length > 0) {
      yield chunk;
      chunk = handle.readBytes(CHUNK_BYTE_COUNT);
    }
  } finally {
    handle.close();
  }
}

/** expo-file-system cannot open a handle on the URI of an Android content provider. */
async function* readWithoutHandle(file: File): AsyncIterable<Uint8Array> {
  const bytes = await file.bytes();
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    yield bytes.subarray(start, start + CHUNK_BYTE_COUNT);
  }
}

function createInputFile(file: File, name: string, isTemporaryCopy: boolean): InputFile {
  return {
    name,
    // Android reports null for a file that is gone. Reading it then rejects.
    sizeBytes: file.size ?? 0,
    readChunks: () => (file.uri.startsWith('file:') ? readWithHandle : readWithoutHandle)(file),
    release() {
      if (isTemporaryCopy && file.exists) file.delete();
    },
  };
}

/** iOS copies an opened file into the app's inbox, and can spell `/var` as `/private/var`. */
function isInboxUrl(url: string): boolean {
  return url.replace('file:///private/', 'file:///').startsWith(`${Paths.document.uri}Inbox/`);
}

/** The receiving app can still be reading after the sheet closes, so the next export cleans up. */
async function writeExport({ name, chunks }: OutputFile): Promise<File> {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name);
  file.create();
  try {
    for await (const chunk of chunks) file.write(chunk, { append: true });
  } catch (error) {
    file.delete();
    throw error;
  }
  return file;
}

export const deviceFiles: Files = {
  async pickFiles({ allowsMultiple }) {
    // Many phones know no MIME type for GPX, and a filter would hide those files.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ uri, name }) => createInputFile(new File(uri), name, true));
  },

  async shareFile(output) {
    const { uri } = await writeExport(output);
    await shareAsync(uri, { mimeType: output.mimeType, dialogTitle: output.name });
  },

  watchOpenedFiles(listener) {
    function handleUrl(url: string | null): void {
      if (url === null || !FILE_URL_PATTERN.test(url)) return;
      // The URL would otherwise be reported again to the next listener.
      Linking.clearInitialURL();
      const file = new File(url);
      listener(createInputFile(file, file.name, isInboxUrl(url)));
    }

    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    handleUrl(Linking.getLinkingURL());
    return () => subscription.remove();
  },
};
