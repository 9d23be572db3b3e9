import { splitGpx } from './splitGpx';

const POINT = '<trkpt lat="1" lon="2"><ele>3</ele></trkpt>';

function split(xml: string): { runs: string[]; remainder: string } {
  const runs: string[] = [];
  const splitter = splitGpx(xml);
  let step = splitter.next();
  for (; !step.done; step = splitter.next()) {
    runs.push(step.value.excerpt.getText().replace(/<\/?retrace-run>/g, ''));
  }
  return { runs, remainder: step.value.getText() };
}

describe('splitGpx', () => {
  it('replaces a run of points with a numbered placeholder', () => {
    expect(split(`<trkseg>${POINT}${POINT}</trkseg>`)).toEqual({
      runs: [POINT + POINT],
      remainder: '<trkseg><retrace-run index="0"/></trkseg>',
    });
  });

  it('puts at most 100 points in a run', () => {
    expect(split(POINT.repeat(101)).runs).toEqual([POINT.repeat(100), POINT]);
  });

  it('ends a run at the end of a segment', () => {
    expect(split(`<trkseg>${POINT}</trkseg><trkseg>${POINT}</trkseg>`).runs).toEqual([
      POINT,
      POINT,
    ]);
  });

  it('continues a run across a comment', () => {
    expect(split(`${POINT}<!-- lap 2 -->${POINT}`).runs).toHaveLength(1);
  });

  it('finds self-closing points with a prefix', () => {
    const points = "<g:rtept lat='1' lon='2'/><g:rtept\nlat='3' lon='4' />";
    expect(split(`<g:rte>${points}</g:rte>`).runs).toEqual([points]);
  });

  it.each([`<!-- ${POINT} -->`, `<![CDATA[${POINT}]]>`, `<?note ${POINT} ?>`])(
    'finds no point in %s',
    (xml) => {
      expect(split(xml)).toEqual({ runs: [], remainder: xml });
    },
  );

  it('leaves out nested extensions of a point', () => {
    const xml = '<wpt><extensions><extensions><a/></extensions></extensions><name/></wpt>';
    expect(split(xml).runs).toEqual(['<wpt><name/></wpt>']);
  });

  it('leaves out the extensions of a track, with the points inside them', () => {
    expect(split(`<trk><extensions>${POINT}</extensions></trk>`)).toEqual({
      runs: [],
      remainder: '<trk></trk>',
    });
  });
});
