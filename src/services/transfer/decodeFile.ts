import type { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import type { InputFile } from '../adapters';

/** Keeps the decoder and its code tables off the startup path. */
function loadDecoder(): typeof import('@exodus/bytes/encoding.js') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@exodus/bytes/encoding.js');
}

/** Yields the text of `file` in chunks, decoded as its byte order mark or XML declaration says. */
export async function* decodeFile(file: InputFile): AsyncGenerator<string> {
  const { TextDecoder: Decoder } = loadDecoder();
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for await (const bytes of file.readChunks()) {
    decoder ??= new Decoder(getEncoding(bytes, { defaultEncoding: 'UTF-8' }));
    yield decoder.decode(bytes, { stream: true });
  }
  if (decoder) yield decoder.decode();
}
