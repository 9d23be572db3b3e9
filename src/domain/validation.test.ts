import { findValidationError, trackNameSchema } from './validation';

it('rejects a name of spaces', () => {
  expect(findValidationError(trackNameSchema, '  ')).toBe('Enter a name.');
});

it('rejects a name of 81 characters', () => {
  expect(findValidationError(trackNameSchema, 'a'.repeat(81))).toBe('Use 80 characters or fewer.');
});

it('counts a surrogate pair as one character', () => {
  expect(findValidationError(trackNameSchema, '𠮷'.repeat(80))).toBeUndefined();
});
