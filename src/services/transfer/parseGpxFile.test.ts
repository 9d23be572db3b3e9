import { createInputFile } from '../../../dev/fakes/createFakeFiles';
import { MAX_GPX_SIZE_BYTES, parseGpxFile } from './parseGpxFile';

function createXml(encoding: string, name = 'Café'): string {
  const track = `<trk><name>${name}</name><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>`;
  return `<?xml version="1.0" encoding="${encoding}"?><gpx>${track}</gpx>`;
}

describe('parseGpxFile', () => {
  it.each([
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${createXml('UTF-8')}`)],
    ['UTF-8 declared as UTF-16', Buffer.from(createXml('utf-16'))],
    ['UTF-16LE', Buffer.from(`\ufeff${createXml('UTF-16')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${createXml('UTF-16')}`, 'utf16le').swap16()],
    ['Latin-1', Buffer.from(createXml('ISO-8859-1'), 'latin1')],
  ])('decodes %s', async (_, bytes) => {
    const { tracks } = await parseGpxFile(createInputFile('a.gpx', bytes));
    expect(tracks[0].name).toBe('Café');
  });

  it('names an unnamed track after the file', async () => {
    const { tracks } = await parseGpxFile(
      createInputFile('Ridge walk.GPX', createXml('UTF-8', '')),
    );
    expect(tracks[0].name).toBe('Ridge walk');
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const file = {
      ...createInputFile('a.gpx', ''),
      sizeBytes: MAX_GPX_SIZE_BYTES + 1,
      readChunks: jest.fn(),
    };

    await expect(parseGpxFile(file)).rejects.toThrow('up to 20 MB');
    expect(file.readChunks).not.toHaveBeenCalled();
  });

  it('refuses a file over 20 MB that reports no size', async () => {
    const file = { ...createInputFile('a.gpx', ' '.repeat(MAX_GPX_SIZE_BYTES + 1)), sizeBytes: 0 };

    await expect(parseGpxFile(file)).rejects.toThrow('up to 20 MB');
  });

  it('says that a missing file could not be read', async () => {
    const file = createInputFile('a.gpx', '');
    file.readChunks = () => {
      throw new Error('ENOENT');
    };

    await expect(parseGpxFile(file)).rejects.toThrow('could not be read');
  });
});
