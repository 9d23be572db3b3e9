import type { TextDecoder } from '@exodus/bytes/encoding.js';

import type { InputFile } from '../adapters';

type Decoder = InstanceType<typeof TextDecoder>;

/** The libraries load on first use, which keeps their code tables off the startup path. */
function createDecoder(firstBytes: Uint8Array): Decoder {
  /* eslint-disable @typescript-eslint/no-require-imports */
  const encoding: typeof import('@exodus/bytes/encoding.js') = require('@exodus/bytes/encoding.js');
  const sniffer: typeof import('encoding-sniffer/sniffer') = require('encoding-sniffer/sniffer');
  /* eslint-enable @typescript-eslint/no-require-imports */
  return new encoding.TextDecoder(sniffer.getEncoding(firstBytes, { defaultEncoding: 'UTF-8' }));
}

/** Yields the text of `file` in chunks, decoded as its byte order mark or XML declaration says. */
export async function* decodeFile(file: InputFile): AsyncGenerator<string> {
  let decoder: Decoder | undefined;
  for await (const bytes of file.readChunks()) {
    decoder ??= createDecoder(bytes);
    yield decoder.decode(bytes, { stream: true });
  }
  if (decoder) yield decoder.decode();
}
