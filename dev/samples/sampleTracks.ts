import type { WaypointDetails } from '../../src/domain/model';
import type { SampleRouteName } from './routes';
import type { SessionOptions } from './simulateSession';

export interface SampleSession extends Omit<SessionOptions, 'startMs' | 'seed'> {
  ageDays: number;
  /** The local time of the start, in hours. */
  startHour: number;
  isRace?: boolean;
  note?: string;
}

export interface SampleTrack {
  name: SampleRouteName;
  /** Oldest first. A track without sessions is an imported route. */
  sessions: SampleSession[];
  waypoints: (WaypointDetails & { routeFraction: number })[];
}

// prettier-ignore
export const SAMPLE_TRACKS: readonly SampleTrack[] = [
  {
    name: 'High pass',
    sessions: [],
    waypoints: [
      { routeFraction: 0.35, category: 'water', name: 'Stream crossing', note: 'Last water before the pass.' },
      { routeFraction: 0.62, category: 'shelter', name: 'Pass hut', note: 'Open June to October.' },
    ],
  },
  {
    name: 'Lake loop',
    sessions: [
      { ageDays: 98, startHour: 8.2, speedFactor: 0.89, note: 'First time around the lake.' },
      { ageDays: 84, startHour: 9.05, speedFactor: 0.91, stopS: 50 },
      { ageDays: 72, startHour: 17.6, speedFactor: 0.94, isRace: true },
      { ageDays: 59, startHour: 7.3, speedFactor: 0.92, note: 'Headwind on the north shore.' },
      { ageDays: 45, startHour: 12.4, speedFactor: 0.96, isRace: true },
      { ageDays: 33, startHour: 7.85, speedFactor: 0.93, routeFraction: 0.7, note: 'Tight calf, stopped at the boathouse.' },
      { ageDays: 21, startHour: 9.5, speedFactor: 0.985, isRace: true },
      { ageDays: 7, startHour: 8.7, speedFactor: 0.97, stopS: 35 },
      { ageDays: 0, startHour: 7.7, speedFactor: 1.02, isRace: true, sampleIntervalS: 2, note: 'Cold and clear. Held the pace on the climb.' },
    ],
    waypoints: [
      { routeFraction: 0.1, category: 'water', name: 'Fountain', note: 'Turned off in hard frost.' },
      { routeFraction: 0.29, category: 'danger', name: 'Slippery boardwalk', note: 'Ices over in the morning.' },
      { routeFraction: 0.48, category: 'view', name: 'Lake lookout', note: '' },
      { routeFraction: 0.68, category: 'shelter', name: 'Boathouse', note: '' },
      { routeFraction: 0.88, category: 'other', name: 'Sprint from the gate', note: 'Flat from here.' },
    ],
  },
  {
    name: 'Ridge trail',
    sessions: [
      { ageDays: 91, startHour: 9.75, speedFactor: 0.94, stopS: 600, sampleIntervalS: 8, note: 'Lunch at the summit.' },
      { ageDays: 15, startHour: 10.2, stopS: 300, sampleIntervalS: 8 },
    ],
    waypoints: [
      { routeFraction: 0.31, category: 'danger', name: 'Loose scree', note: 'Keep left of the cairn.' },
      { routeFraction: 0.5, category: 'view', name: 'Summit cross', note: '' },
    ],
  },
  {
    name: 'Valley ride',
    sessions: [
      { ageDays: 78, startHour: 14.1, speedFactor: 0.93, sampleIntervalS: 5 },
      { ageDays: 50, startHour: 10.6, speedFactor: 1.01, sampleIntervalS: 5, isRace: true },
      { ageDays: 4, startHour: 13.3, speedFactor: 0.98, sampleIntervalS: 5, stopS: 240, note: 'Coffee stop at the mill.' },
    ],
    waypoints: [{ routeFraction: 0.5, category: 'other', name: 'Mill café', note: 'Closed on Mondays.' }],
  },
  {
    name: 'Park laps',
    sessions: [
      { ageDays: 66, startHour: 18.2, speedFactor: 0.93 },
      { ageDays: 39, startHour: 18.05, speedFactor: 0.97, isRace: true },
      { ageDays: 26, startHour: 6.9, speedFactor: 1.01, isRace: true },
      { ageDays: 11, startHour: 17.8, speedFactor: 0.96 },
      { ageDays: 2, startHour: 18.4, speedFactor: 0.98, note: 'Three even laps.' },
    ],
    waypoints: [],
  },
  {
    name: 'Canal walk',
    sessions: [
      { ageDays: 55, startHour: 15.5, speedFactor: 1.02, sampleIntervalS: 6 },
      { ageDays: 9, startHour: 12.25, speedFactor: 0.96, sampleIntervalS: 6 },
    ],
    waypoints: [],
  },
];
