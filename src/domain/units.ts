import type { Units } from './model';

/** A display unit and its size in the SI unit of the quantity. */
export interface Unit {
  symbol: string;
  sizeSi: number;
}

export interface UnitSet {
  distance: Unit;
  /** Elevations and short distances. */
  length: Unit;
  speed: Unit;
  weight: Unit;
}

const METERS_PER_MILE = 1609.344;

export const UNIT_SETS: Record<Units, UnitSet> = {
  metric: {
    distance: { symbol: 'km', sizeSi: 1000 },
    length: { symbol: 'm', sizeSi: 1 },
    speed: { symbol: 'km/h', sizeSi: 1000 / 3600 },
    weight: { symbol: 'kg', sizeSi: 1 },
  },
  imperial: {
    distance: { symbol: 'mi', sizeSi: METERS_PER_MILE },
    length: { symbol: 'ft', sizeSi: 0.3048 },
    speed: { symbol: 'mph', sizeSi: METERS_PER_MILE / 3600 },
    weight: { symbol: 'lb', sizeSi: 0.45359237 },
  },
};
