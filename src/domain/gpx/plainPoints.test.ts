import { compactPoints, omitPlainPoints } from './plainPoints';

const PLAIN_POINT = '<trkpt lat="1" lon="2" ele="3" time="4"/>';

describe('compactPoints', () => {
  it('makes one empty element of a point with an elevation and a time', () => {
    const xml = '<trkpt lat="1" lon="2">\n <ele>3</ele>\n <time>4</time>\n</trkpt>';
    expect(compactPoints(xml)).toBe(PLAIN_POINT);
  });

  it('keeps other children', () => {
    expect(compactPoints('<trkpt lat="1" lon="2"><ele>3</ele><sat>9</sat></trkpt>')).toBe(
      '<trkpt lat="1" lon="2" ele="3" time=""><sat>9</sat></trkpt>',
    );
  });
});

describe('omitPlainPoints', () => {
  it('removes plain points', () => {
    expect(omitPlainPoints(`<a>${PLAIN_POINT}${PLAIN_POINT}</a>`)).toBe('<a></a>');
  });

  it.each([
    PLAIN_POINT.replace('lon', 'lat'),
    PLAIN_POINT.replace('"2"', '"2'),
    `<b ${PLAIN_POINT}`,
  ])('leaves %s for the validator', (point) => {
    expect(omitPlainPoints(`<a>${point}</a>`)).toBe(`<a>${point}</a>`);
  });
});
