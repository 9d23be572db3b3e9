import { findValidationError } from '../validation';
import { formatPhone, phoneSchema } from './phoneNumber';

describe('phoneSchema', () => {
  it.each([
    ['spaces', '+44 7700 900123'],
    ['the prefix 00', '0044 7700 900123'],
    ['dashes', '+44-7700-900-123'],
    ['non-breaking dashes and spaces', '+44\u00A07700\u2011900123'],
    ['dots', '+44.7700.900.123'],
    ['a country code in brackets', '(+44) 7700 900123'],
    ['a trunk prefix in brackets', '+44 (0)7700 900123'],
    ['direction marks', '\u202A+44 7700 900123\u202C\u200E'],
    ['Arabic digits', '+٤٤٧٧٠٠٩٠٠١٢٣'],
  ])('converts a number with %s to E.164', (_, text) => {
    expect(phoneSchema.parse(text)).toBe('+447700900123');
  });

  it('keeps the leading zero of an Italian landline', () => {
    expect(phoneSchema.parse('+39 02 1234 5678')).toBe('+390212345678');
  });

  it('asks for a number when the text is blank', () => {
    expect(findValidationError(phoneSchema, ' \u200E')).toBe('Enter a phone number.');
  });

  it.each(['07700 900123', '(202) 555-0123', '112'])('asks for the country code of %s', (text) => {
    expect(findValidationError(phoneSchema, text)).toMatch(/^Start with the country code/);
  });

  it.each(['+', '+44 77', '+44 7700 900123 4567', '+999 123456789', '+44 7700 900123 ext 5'])(
    'rejects %s',
    (text) => {
      expect(findValidationError(phoneSchema, text)).toMatch(/^This is not a full phone number/);
    },
  );
});

describe('formatPhone', () => {
  it('groups the digits', () => {
    expect(formatPhone('+12025550123')).toBe('+1 202 555 0123');
  });
});
