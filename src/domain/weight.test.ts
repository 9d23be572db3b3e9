import * as fc from 'fast-check';

import { UNIT_SYSTEMS } from './model';
import { findValidationError } from './validation';
import { createWeightSchema, formatWeightInput } from './weight';

describe('createWeightSchema', () => {
  it.each(['72.5', '72,5', ' 72.50 '])('reads "%s" as 72.5 kg', (text) => {
    expect(createWeightSchema('metric').parse(text)).toBe(72.5);
  });

  it('converts pounds to kilograms', () => {
    expect(createWeightSchema('imperial').parse('165')).toBeCloseTo(74.843, 3);
  });

  it.each(['', '29.9', '250.1', '-70', '7e1', '70,5,1', 'seventy'])('rejects "%s"', (text) => {
    expect(findValidationError(createWeightSchema('metric'), text)).toBe(
      'Enter a weight from 30 to 250 kg.',
    );
  });

  it('states the bounds in pounds under imperial units', () => {
    expect(findValidationError(createWeightSchema('imperial'), '66')).toBe(
      'Enter a weight from 66.1 to 551.2 lb.',
    );
  });

  it.each([
    ['66.1', 30],
    ['551.2', 250],
  ])('maps the bound %s lb to %d kg', (text, expectedKg) => {
    expect(createWeightSchema('imperial').parse(text)).toBe(expectedKg);
  });

  it.each(UNIT_SYSTEMS)('accepts the shown %s weight and shows it again unchanged', (units) => {
    fc.assert(
      fc.property(fc.integer({ min: 30_000, max: 250_000 }), (weightG) => {
        const text = formatWeightInput(weightG / 1000, units);

        expect(formatWeightInput(createWeightSchema(units).parse(text), units)).toBe(text);
      }),
    );
  });
});
