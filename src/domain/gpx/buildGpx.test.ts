import { buildGpx, createGpxFileName, type GpxExport } from './buildGpx';

const POINT = { lat: 47, lon: 11, ele: null, segmentIndex: 0 };

function build(changes: Partial<GpxExport>): string {
  const content: GpxExport = {
    name: 'Loop',
    note: '',
    activityType: 'run',
    points: [POINT],
    waypoints: [],
  };
  return [...buildGpx({ ...content, ...changes })].join('');
}

describe('buildGpx', () => {
  it('writes one trkseg per segment', () => {
    const xml = build({ points: [POINT, POINT, { ...POINT, segmentIndex: 4 }] });
    expect(xml.match(/<trkseg>/g)).toHaveLength(2);
  });

  it('writes a tiny coordinate without an exponent', () => {
    expect(build({ points: [{ ...POINT, lat: 1e-7 }] })).toMatch(/lat="0\.00000010*"/);
  });

  it('writes longitude 180 as -180', () => {
    expect(build({ points: [{ ...POINT, lon: 180 }] })).toContain('lon="-180"');
  });

  it('leaves out characters that XML forbids', () => {
    expect(build({ name: 'A\u0000B\ud800C𠮷' })).toContain('<name>ABC𠮷</name>');
  });
});

describe('createGpxFileName', () => {
  it.each([
    ['Lake loop', 'lake-loop'],
    ['Hill & <Dale>', 'hill-and-dale'],
    ['007', '007'],
    ['../x', 'x'],
    ['東京', 'track'],
  ])('names the export of %s', (name, slug) => {
    const createdAt = new Date(2027, 0, 3, 12).getTime();
    expect(createGpxFileName({ name, createdAt }, null)).toBe(`${slug}-2027-01-03.gpx`);
  });
});
