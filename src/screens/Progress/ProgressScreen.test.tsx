import { screen } from '@testing-library/react-native';

import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { pressControl, renderApp, waitForTabTransition } from '../../../dev/testing/renderApp';
import { seedLineTrack } from '../../../dev/testing/seedLineTrack';

let app: MemoryApp;

beforeEach(async () => {
  app = await createMemoryApp();
});

async function openTab(name: string) {
  await pressControl(name, 'tab');
  await waitForTabTransition();
}

async function openProgress() {
  await renderApp(app);
  await openTab('Progress');
}

function findSelectedOption(name: string) {
  return screen.findByRole('radio', { name, checked: true });
}

it('shows the empty state without sessions', async () => {
  await openProgress();

  expect(await screen.findByText('No progress yet')).toBeOnTheScreen();
});

describe('with sessions', () => {
  beforeEach(async () => {
    await seedLineTrack(app.services, 'Canal', { startMs: Date.UTC(2027, 0, 5, 12), speedMps: 5 });
    await seedLineTrack(app.services, 'Park', { startMs: Date.UTC(2027, 0, 1, 12), climbM: 50 });
    await seedLineTrack(app.services, 'Road', {
      startMs: Date.UTC(2026, 9, 14, 12),
      activityType: 'cycle',
      distanceM: 6000,
      speedMps: 10,
    });
  });

  it('starts with the distance of this week', async () => {
    await openProgress();

    expect(await findSelectedOption('This week, 1.20 km')).toBeOnTheScreen();
  });

  it.each([
    ['Months', 'This month, 2.40 km'],
    ['Years', 'This year, 2.40 km'],
  ])('sums by %s', async (option, expectedBar) => {
    await openProgress();

    await pressControl(option, 'radio');

    expect(await findSelectedOption(expectedBar)).toBeOnTheScreen();
  });

  it('draws the chosen metric', async () => {
    await openProgress();

    await pressControl(/^Moving/, 'radio');

    expect(await findSelectedOption('This week, 0:04 h')).toBeOnTheScreen();
  });

  it('shows the totals of a pressed bar', async () => {
    await openProgress();

    await pressControl(/^Last week/, 'radio');

    expect(await screen.findByRole('radio', { name: 'Moving 0:05 h' })).toBeOnTheScreen();
  });

  it('steps back beyond the first bar, up to the earliest session', async () => {
    await openProgress();

    await pressControl(/^19–25 Oct 2026/, 'radio');
    await pressControl('Previous week');

    expect(await findSelectedOption('12–18 Oct 2026, 6.00 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  it('filters the totals and the records by activity type', async () => {
    await openProgress();

    await pressControl('Cycle', 'radio');

    expect(await findSelectedOption('This week, 0.00 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Cycle record, 5K, 8:20/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Run record/ })).toBeNull();
  });

  it('opens the session of a record', async () => {
    await openProgress();

    await pressControl(/^Cycle record, Longest/);

    expect(await screen.findByText('Wed 14 Oct, 12:00')).toBeOnTheScreen();
  });

  it('shows the next best record after its track is deleted', async () => {
    await openProgress();
    await screen.findByRole('button', { name: 'Run record, 1K, 3:20, 5 Jan, Canal' });

    await openTab('Tracks');
    await pressControl(/^Canal,/);
    await pressControl('More actions');
    await pressControl('Delete');
    await pressControl('Delete track');
    await openTab('Progress');

    const name = 'Run record, 1K, 4:10, 1 Jan, Park';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows no metric unit when the units are imperial', async () => {
    await app.services.settings.updateSettings({ units: 'imperial' });
    await openProgress();

    await findSelectedOption('This week, 0.75 mi');

    expect(screen.queryAllByText(/\bk?m\b/, { includeHiddenElements: true })).toEqual([]);
  });
});
