import * as fc from 'fast-check';

import { createFix } from '../../../dev/testing/emergencyFixtures';
import { UNIT_SYSTEMS } from '../model';
import { DEFAULT_TEMPLATE } from './contact';
import { type AlertContent, buildAlertMessage, buildTestMessage } from './message';

/** The ASCII characters of the GSM-7 basic table, which each take one septet. */
const GSM_7_PATTERN = /^[\n A-Za-z0-9!"#$%&'()*+,\-./:;<=>?@_]*$/;
const TWO_SEGMENT_LENGTH = 2 * 153;

const CONTENT: AlertContent = {
  template: 'Please help me.',
  location: { status: 'current', fix: createFix() },
  placeName: '',
  time: { t: createFix().t, utcOffsetMin: 60 },
  units: 'metric',
};

function buildMessage(overrides: Partial<AlertContent>): string {
  return buildAlertMessage({ ...CONTENT, ...overrides });
}

function buildMessageAt(lat: number, lon: number): string {
  return buildMessage({ location: { status: 'current', fix: createFix(0, { lat, lon }) } });
}

const defaultMessageArbitrary = fc
  .record({
    status: fc.constantFrom('current', 'locating', 'noSignal', 'permissionDenied', 'servicesOff'),
    ageS: fc.integer({ min: 0, max: 365 * 86_400 }),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    accuracyM: fc.integer({ min: 1, max: 20_000 }),
    hasFix: fc.boolean(),
    units: fc.constantFrom(...UNIT_SYSTEMS),
  })
  .map(({ status, ageS, hasFix, units, ...fields }) =>
    buildMessage({
      template: DEFAULT_TEMPLATE,
      location: { status, fix: hasFix ? createFix(ageS, fields) : null },
      units,
    }),
  );

describe('buildAlertMessage', () => {
  it('has the template, the position, a map link, the place name and the time', () => {
    expect(buildMessage({ placeName: ' North ridge ' }).split('\n')).toEqual([
      'Please help me.',
      'My position:',
      '47.42113, 10.98530 (+/-5 m)',
      'https://maps.google.com/?q=47.42113,10.98530',
      'Place: North ridge',
      'Time: 10 Jan 2027 10:00 UTC+01:00',
    ]);
  });

  it('leaves out a blank place name', () => {
    expect(buildMessage({ placeName: '  ' })).not.toContain('Place');
  });

  it('signs southern and western coordinates in the text and the link', () => {
    expect(buildMessageAt(-50.942301, -73.406788)).toContain(
      '-50.94230, -73.40679 (+/-5 m)\nhttps://maps.google.com/?q=-50.94230,-73.40679\n',
    );
  });

  it('keeps the sign between 0 and -1 degrees', () => {
    expect(buildMessageAt(-0.5, -0.12)).toContain('-0.50000, -0.12000');
  });

  it('has no negative zero', () => {
    expect(buildMessageAt(51.5, -0.000001)).toContain('51.50000, 0.00000');
  });

  it('gives the accuracy in feet under imperial units', () => {
    expect(buildMessage({ units: 'imperial' })).toContain('(+/-16 ft)');
  });

  it('leaves out an unknown accuracy', () => {
    const fix = createFix(0, { accuracyM: null });

    expect(buildMessage({ location: { status: 'current', fix } })).toContain('10.98530\nhttps');
  });

  it.each([
    [0, '10 Jan 2027 09:00 UTC+00:00'],
    [345, '10 Jan 2027 14:45 UTC+05:45'],
    [-570, '9 Jan 2027 23:30 UTC-09:30'],
  ])('formats the time at an offset of %d min', (utcOffsetMin, expected) => {
    expect(buildMessage({ time: { ...CONTENT.time, utcOffsetMin } })).toContain(expected);
  });

  it('marks a last known position with its age', () => {
    expect(buildMessage({ location: { status: 'noSignal', fix: createFix(720) } })).toContain(
      'Last known position, 12 min old:\n47.42113, 10.98530',
    );
  });

  it('says so when there is no position', () => {
    expect(buildMessage({ location: { status: 'servicesOff', fix: null } }).split('\n')).toEqual([
      'Please help me.',
      'My location is not available.',
      'Location is turned off on my phone.',
      'Time: 10 Jan 2027 10:00 UTC+01:00',
    ]);
  });

  it('replaces smart punctuation in typed text', () => {
    expect(buildMessage({ template: 'I’m hurt – “Hut 2”…' })).toContain('I\'m hurt - "Hut 2"...');
  });

  it('keeps typed text in other scripts', () => {
    expect(buildMessage({ placeName: '富士山' })).toContain('Place: 富士山');
  });

  it('uses only GSM-7 characters by default', () => {
    fc.assert(fc.property(defaultMessageArbitrary, (message) => GSM_7_PATTERN.test(message)));
  });

  it('fits two SMS segments with the longest generated text', () => {
    const fix = createFix(365 * 86_400, { lat: -89.1, lon: -179.1, accuracyM: 20_000 });

    const message = buildMessage({
      template: DEFAULT_TEMPLATE,
      location: { status: 'permissionDenied', fix },
      units: 'imperial',
    });

    expect(message.length).toBeLessThanOrEqual(TWO_SEGMENT_LENGTH);
  });
});

describe('buildTestMessage', () => {
  it('marks the template as a test before and after it', () => {
    expect(buildTestMessage('Please help me.')).toMatch(/^TEST.*\n"Please help me."\n.*TEST\.$/);
  });
});
