import { parseDecimal, parseTime, parseUtcOffsetMin, toName } from './values';

describe('parseDecimal', () => {
  it.each(['47.25', '47,25', ' 47.25\n', '+47.25', '4.725E1'])('reads %j', (text) => {
    expect(parseDecimal(text)).toBe(47.25);
  });

  it.each(['', ' ', 'NaN', '0x10', '12 m', '1,234.5', '1,2,3'])('refuses %j', (text) => {
    expect(parseDecimal(text)).toBeNaN();
  });
});

describe('parseTime', () => {
  const EXPECTED_T = Date.UTC(2026, 5, 1, 8);

  it.each([
    '2026-06-01T08:00:00Z',
    '2026-06-01T08:00:00',
    '2026-06-01t08:00:00.0000000z',
    '2026-06-01T10:00:00+02:00',
    '2026-06-01T10:00:00+0200',
    '2026-06-01T10:00+02',
    '2026-06-01T04:30:00-03:30',
    '2026-06-01 08:00:00 UTC',
    '2026/6/1 8:00:00',
    '20260601T080000Z',
  ])('reads %s', (text) => {
    expect(parseTime(text)).toBe(EXPECTED_T);
  });

  it.each(['2026-06-01T08:00:00.137Z', '2026-06-01T08:00:00,1371Z'])(
    'keeps the milliseconds of %s',
    (text) => {
      expect(parseTime(text)).toBe(EXPECTED_T + 137);
    },
  );

  it.each([
    '01/02/2026 08:00',
    '2026-06-01',
    '2026-02-30T08:00:00Z',
    '2026-06-01T25:00:00Z',
    '2026-06-01 08:00:00 CEST',
  ])('refuses %s', (text) => {
    expect(parseTime(text)).toBeNull();
  });
});

describe('parseUtcOffsetMin', () => {
  it('reads a local offset', () => {
    expect(parseUtcOffsetMin('2026-06-01T04:30:00-03:30')).toBe(-210);
  });

  it.each(['Z', '+00:00', ''])('finds no local offset in the zone %j', (zone) => {
    expect(parseUtcOffsetMin(`2026-06-01T08:00:00${zone}`)).toBeNull();
  });
});

describe('toName', () => {
  it('joins lines', () => {
    expect(toName('\n  Lake\n  loop\n', 80)).toBe('Lake loop');
  });

  it('shortens by code points', () => {
    expect(toName('𠮷'.repeat(5), 3)).toBe('𠮷𠮷𠮷');
  });
});
