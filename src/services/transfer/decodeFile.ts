import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { UserFacingError } from '../../domain/errors';
import type { InputFile } from '../adapters';

/** Yields the text of `file` in chunks, decoded as its byte order mark or XML declaration says. */
export async function* decodeFile(file: InputFile): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  try {
    for await (const bytes of file.readChunks()) {
      decoder ??= new TextDecoder(getEncoding(bytes, { defaultEncoding: 'UTF-8' }));
      yield decoder.decode(bytes, { stream: true });
    }
  } catch (cause) {
    throw new UserFacingError('The file could not be read. Save it on this phone and try again.', {
      cause,
    });
  }
  if (decoder) yield decoder.decode();
}
