import type { GpxDocument } from './GpxDocument';
import { parseGpx } from './parseGpx';

const POINT =
  '<trkpt lat="47.5" lon="11.25"><ele>600</ele><time>2026-06-01T08:00:00Z</time></trkpt>';
const EXPECTED_POINT = {
  lat: 47.5,
  lon: 11.25,
  ele: 600,
  t: Date.UTC(2026, 5, 1, 8),
  segmentIndex: 0,
};

function parse(xml: string): Promise<GpxDocument> {
  return parseGpx(xml, 'File name', async () => {});
}

function createTrack(points: string, header = ''): string {
  return `<gpx><trk>${header}<trkseg>${points}</trkseg></trk></gpx>`;
}

describe('points', () => {
  it.each([
    ['single quotes', createTrack(POINT.replaceAll('"', "'"))],
    ['decimal commas', createTrack(POINT.replaceAll('.', ','))],
    ['a prefix on every element', createTrack(POINT).replace(/<(\/?)/g, '<$1ns2:')],
    [
      'spaces around values',
      createTrack(POINT.replaceAll('>', '>\r\n\t').replaceAll('="', ' = " ')),
    ],
    ['a blank line before the declaration', `\n<?xml version="1.0"?>${createTrack(POINT)}`],
    ['a document type', `<!DOCTYPE gpx SYSTEM "gpx.dtd">${createTrack(POINT)}`],
    ['a commented-out point', createTrack(`<!-- ${POINT} -->${POINT}`)],
    ['a value in CDATA', createTrack(POINT.replace('600', '<![CDATA[600]]>'))],
    ['another element first', createTrack(POINT.replace('<ele>', '<hdop>1</hdop><ele>'))],
    ['an unknown `time` attribute', createTrack(POINT.replace(' lon', ' time="" lon'))],
    [
      'a time in its extensions',
      createTrack(POINT.replace('<ele>', '<extensions><time>1</time></extensions><ele>')),
    ],
    ['no segment element', `<gpx><trk>${POINT}</trk></gpx>`],
    ['a route', `<gpx><rte>${POINT.replaceAll('trkpt', 'rtept')}</rte></gpx>`],
  ])('reads a file with %s', async (_, xml) => {
    expect((await parse(xml)).tracks[0].points).toEqual([EXPECTED_POINT]);
  });

  it.each(['<trkpt lat="1" lon="2"/>', '<trkpt lat="1" lon="2"><ele/><time> </time></trkpt>'])(
    'gives %s no elevation and no time',
    async (point) => {
      expect((await parse(createTrack(point))).tracks[0].points).toMatchObject([
        { ele: null, t: null },
      ]);
    },
  );

  it('skips and counts invalid coordinates', async () => {
    const invalidPoints = '<trkpt lat="100" lon="0"/><trkpt lat="" lon="0"/><trkpt/>';
    expect(await parse(createTrack(invalidPoints + POINT))).toMatchObject({
      tracks: [{ points: [EXPECTED_POINT] }],
      invalidPointCount: 3,
    });
  });

  it('drops and counts an impossible elevation', async () => {
    expect(await parse(createTrack(POINT.replace('600', '1e25')))).toMatchObject({
      tracks: [{ points: [{ ele: null }] }],
      invalidElevationCount: 1,
    });
  });

  it('numbers the segments that have points', async () => {
    const { tracks } = await parse(createTrack(`${POINT}</trkseg><trkseg/><trkseg>${POINT}`));
    expect(tracks[0].points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 1]);
  });
});

describe('tracks and waypoints', () => {
  it('makes a track of each trk and rte that has points', async () => {
    const xml = `<gpx><rte><name>B</name><rtept lat="1" lon="2"/></rte><trk/><trk><name>A</name>${POINT}</trk></gpx>`;
    expect((await parse(xml)).tracks.map(({ name }) => name)).toEqual(['A', 'B']);
  });

  it.each([
    ['007', '007'],
    ['Caf&#233; &amp; &apos;bar&apos;', "Café & 'bar'"],
    ['Up <![CDATA[<trkpt> &amp;]]> down', 'Up <trkpt> &amp; down'],
    [' ', 'File name'],
    ['x'.repeat(81), 'x'.repeat(80)],
  ])('reads the name %s', async (text, expected) => {
    const { tracks } = await parse(createTrack(POINT, `<name>${text}</name>`));
    expect(tracks[0].name).toBe(expected);
  });

  it('reads a waypoint', async () => {
    const waypoint =
      '<wpt lat="1" lon="2"><name>Spring</name><cmt>Cold</cmt><sym>Drinking Water</sym></wpt>';
    expect((await parse(`<gpx>${waypoint}<trk>${POINT}</trk></gpx>`)).waypoints).toEqual([
      { lat: 1, lon: 2, ele: null, t: null, name: 'Spring', category: 'water', note: 'Cold' },
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['is empty', ' \n'],
    ['not a GPX file', 'milk, eggs, bread'],
    ['“kml” document', '<?xml version="1.0"?><kml></kml>'],
    ['cut off', createTrack(POINT).slice(0, -3)],
    ['only 1 waypoint', '<gpx><wpt lat="1" lon="2"/></gpx>'],
    ['no recorded track', '<gpx/>'],
    ['1 point without a valid latitude', createTrack('<trkpt lat="91" lon="0"/>')],
    ['defines XML entities', `<!DOCTYPE gpx [<!ENTITY a "b">]>${createTrack(POINT)}`],
    ['nested too deeply', createTrack(POINT, '<a>'.repeat(500_000) + '</a>'.repeat(500_000))],
    ['a tag is not valid', createTrack(POINT.replace('600', '<!600') + POINT)],
    ['a tag is not closed', createTrack(POINT.replace('</trkpt>', '') + POINT)],
    ['a tag is not closed', createTrack(POINT.replace('<ele>', '<extensions><ele>') + POINT)],
  ])('names the cause: %s', async (cause, xml) => {
    await expect(parse(xml)).rejects.toMatchObject({
      title: 'No track points found',
      reason: expect.stringContaining(cause),
    });
  });

  it('gives the line of a fault inside a later run', async () => {
    const point = POINT.replace('<ele>', '<extensions>\n</extensions><ele>');
    const xml = createTrack(`${point}\n`.repeat(150) + POINT.replace('</ele>', '</el>'));
    await expect(parse(xml)).rejects.toThrow('damaged on line 301');
  });

  it('gives the line of a fault after the points', async () => {
    const xml = createTrack(`${POINT}\n`.repeat(150)).replace(
      '</trk>',
      '\n<name>A & B</name></trk>',
    );
    await expect(parse(xml)).rejects.toThrow('damaged on line 152');
  });
});
