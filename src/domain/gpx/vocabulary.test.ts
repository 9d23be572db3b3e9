import { parseActivityType, parseWaypointCategory } from './vocabulary';

describe('parseActivityType', () => {
  it.each([
    ['trail_running', 'run'],
    ['9', 'run'],
    ['Mountain Biking', 'cycle'],
    ['VirtualRide', 'cycle'],
    ['Hike', 'hike'],
    ['nordic walking', 'walk'],
    ['BackcountrySki', 'ski'],
    ['motorcycling', 'other'],
    ['unknown', null],
    ['', null],
  ])('reads %j as %s', (type, expected) => {
    expect(parseActivityType(type)).toBe(expected);
  });
});

describe('parseWaypointCategory', () => {
  it.each([
    ['', 'Drinking Water', 'water'],
    ['Summit', '', 'view'],
    ['', 'Campground', 'shelter'],
    ['user', 'Flag, Blue', 'other'],
  ])('reads the type %j with the symbol %j as %s', (type, symbol, expected) => {
    expect(parseWaypointCategory(type, symbol)).toBe(expected);
  });
});
