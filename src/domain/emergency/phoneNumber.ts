import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

/** Spaces, and the zero-width and direction marks that address books put around a copied number. */
const INVISIBLE_PATTERN = /[\s\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
/** A plus sign or the international prefix 00, with an optional opening bracket before it. */
const INTERNATIONAL_PREFIX_PATTERN = /^\(?(\+|\uFF0B|00)/;

/**
 * Returns `text` in E.164, or null. The check is on the length only, because the allocated ranges
 * in the bundled metadata go out of date and a real contact must never be refused.
 */
function convertToE164(text: string): string | null {
  const international = text.replace(INTERNATIONAL_PREFIX_PATTERN, '+');
  const phoneNumber = parsePhoneNumberFromString(international, { extract: false });
  return phoneNumber?.isPossible() && phoneNumber.ext === undefined ? phoneNumber.number : null;
}

/** Accepts an international number as it is typed or pasted, and outputs E.164. */
export const phoneSchema = z
  .string()
  .overwrite((text) => text.replace(INVISIBLE_PATTERN, ''))
  .min(1, 'Enter a phone number.')
  .regex(INTERNATIONAL_PREFIX_PATTERN, 'Start with the country code, such as +44 or +1.')
  .transform(convertToE164)
  .pipe(z.string('This is not a full phone number. Check the country code and the digits.'));

/** Formats the E.164 number `phone` in groups: "+44 7700 900123". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
