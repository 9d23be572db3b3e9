import type { Files, InputFile } from '../../src/services/adapters';

const CHUNK_BYTE_COUNT = 256 * 1024;

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FakeFiles extends Files {
  /** What the next `pickFiles` call returns. */
  nextPick: InputFile[];
  sharedFiles: SharedFile[];
  /** Acts as "Open with Retrace" from another app. */
  openFile(file: InputFile): void;
}

export function createInputFile(name: string, content: string | Uint8Array): InputFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    async *readChunks() {
      for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
        yield bytes.subarray(start, start + CHUNK_BYTE_COUNT);
      }
    },
    release() {},
  };
}

export function createFakeFiles(): FakeFiles {
  const listeners = new Set<(file: InputFile) => void>();
  const files: FakeFiles = {
    nextPick: [],
    sharedFiles: [],
    pickFiles: async () => files.nextPick.splice(0),
    async shareFile({ name, mimeType, chunks }) {
      let text = '';
      for await (const chunk of chunks) text += chunk;
      files.sharedFiles.push({ name, mimeType, text });
    },
    watchOpenedFiles(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openFile: (file) => listeners.forEach((listener) => listener(file)),
  };
  return files;
}
