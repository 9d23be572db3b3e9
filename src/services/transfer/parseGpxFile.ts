import { type GpxDocument, GpxFileError } from '../../domain/gpx/GpxDocument';
import { parseGpx } from '../../domain/gpx/parseGpx';
import { toName } from '../../domain/gpx/values';
import { MAX_TRACK_NAME_LENGTH } from '../../domain/validation';
import type { InputFile } from '../adapters';
import { TimeSlicer } from '../TimeSlicer';
import { decodeFile } from './decodeFile';

export const MAX_GPX_SIZE_BYTES = 20 * 1024 * 1024;

export interface ParseOptions {
  slicer?: TimeSlicer;
  /** Receives the fraction of the file that has been parsed. */
  onProgress?(fraction: number): void;
}

function assertSizeAllowed(size: number): void {
  if (size > MAX_GPX_SIZE_BYTES) {
    throw new GpxFileError(
      'File too large',
      'Retrace imports GPX files of up to 20 MB. Split it into shorter tracks.',
    );
  }
}

/** Reads a GPX file in time slices. A track without a name is named after the file. */
export async function parseGpxFile(
  file: InputFile,
  { slicer = new TimeSlicer(), onProgress }: ParseOptions = {},
): Promise<GpxDocument> {
  assertSizeAllowed(file.sizeBytes);
  let xml = '';
  for await (const text of decodeFile(file)) {
    xml += text;
    // An Android content provider need not report a size.
    assertSizeAllowed(xml.length);
    await slicer.yieldIfDue();
  }
  const baseName = toName(file.name.replace(/\.(gpx|xml)$/i, ''), MAX_TRACK_NAME_LENGTH);
  return parseGpx(xml, baseName || 'Imported track', (fraction) => {
    onProgress?.(fraction);
    return slicer.yieldIfDue();
  });
}
