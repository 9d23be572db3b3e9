import { act, screen } from '@testing-library/react-native';

import { createInputFile } from '../dev/fakes/createFakeFiles';
import { MEMORY_APP_START_MS, type MemoryApp } from '../dev/fakes/createMemoryApp';
import { createGpxText } from '../dev/fixtures/createGpxText';
import { createLinePath } from '../dev/simulation/paths';
import { simulateFixes } from '../dev/simulation/simulateFixes';
import { createAppWithContact } from '../dev/testing/emergencyFixtures';
import { openTab } from '../dev/testing/openTab';
import { pressControl, renderApp, replayFixes } from '../dev/testing/renderApp';
import { createLinePoints, seedLineTrack } from '../dev/testing/seedLineTrack';
import { chooseAction, dragAcrossChart, findChart } from '../dev/testing/sessionSteps';

const METRIC_UNIT_PATTERN = /(?<![a-z])(m|km|kph|kg|(kilo)?met(er|re)s?|kilo(gram)?s?)(?![a-z])/i;
const TEXT_PROP_NAMES = [
  'accessibilityLabel',
  'accessibilityHint',
  'aria-label',
  'aria-valuetext',
  'placeholder',
];
const BEST_SESSION = { distanceM: 2000, speedMps: 4, climbM: 60 };

/** Returns the rendered texts and accessible names that hold a metric unit, on covered screens too. */
function findMetricTexts(): string[] {
  return screen.root
    .findAll((node) => typeof node.type === 'string')
    .flatMap(({ props, children }) => [...children, ...TEXT_PROP_NAMES.map((name) => props[name])])
    .filter((text) => typeof text === 'string' && METRIC_UNIT_PATTERN.test(text));
}

async function raceAndSave(app: MemoryApp, inspectScreen: () => void) {
  const fixes = simulateFixes({
    path: [{ x: -200, y: 0 }, ...createLinePath(2300)],
    speedMps: 5,
    startMs: MEMORY_APP_START_MS,
    getEleM: (distanceM) => 600 + distanceM / 30,
  });
  await pressControl('Start');
  await pressControl('Race a track', 'radio');
  await replayFixes(app, fixes.slice(0, 1));
  await pressControl(/^Loop.*away/s, 'radio');
  inspectScreen();
  await pressControl('Start race');
  await screen.findByRole('button', { name: 'Start anyway' });
  await replayFixes(app, fixes.slice(1, 5));
  await screen.findByText(/ft to the start/);
  inspectScreen();
  await replayFixes(app, fixes.slice(5, 200));
  inspectScreen();
  await pressControl(/^Speed .*, average/);
  inspectScreen();
  await pressControl('SOS');
  await screen.findByText(/^Your position/);
  inspectScreen();
  await pressControl('Open SMS');
  await screen.findByText('Check your messages');
  inspectScreen();
  await pressControl('Close');
  await replayFixes(app, fixes.slice(200));
  await pressControl('Stop');
  await screen.findByRole('radio', { name: /^End at the finish line/ });
  inspectScreen();
  await pressControl('Save');
}

async function compareAndTrim(inspectScreen: () => void) {
  await pressControl('Compare');
  inspectScreen();
  await pressControl(/mi$/, 'radio');
  await findChart('Where you gained time');
  inspectScreen();
  await chooseAction('Trim');
  await screen.findByRole('slider', { name: 'End' });
  await dragAcrossChart('Trim', 1, 0.75);
  await pressControl('Trim');
  inspectScreen();
  await pressControl('Trim session');
  await screen.findByText(/^You covered/);
  inspectScreen();
}

async function visitLibrary(app: MemoryApp, inspectScreen: () => void) {
  await chooseAction('Open track');
  await screen.findByRole('button', { name: /^Spring, Water/ });
  inspectScreen();
  await pressControl('Back');
  await pressControl('Back');
  await openTab('Progress');
  await pressControl(/^Ascent/, 'radio');
  inspectScreen();
  await openTab('Settings');
  await pressControl(/^Emergency contact/);
  await screen.findByText('Preview, with an example position');
  inspectScreen();
  const file = createInputFile('walk.gpx', createGpxText(createLinePoints({ distanceM: 500 })));
  await act(async () => app.adapters.files.openFile(file));
  await screen.findByText('1 file imported');
  inspectScreen();
}

it('shows no metric unit on any screen while imperial is selected', async () => {
  const app = await createAppWithContact();
  const { trackId } = await seedLineTrack(app.services, 'Loop', BEST_SESSION);
  const spring = { name: 'Spring', category: 'water', note: '' } as const;
  await app.services.waypoints.addWaypoint({ trackId }, createLinePoints()[10], spring);
  await renderApp(app);
  await screen.findByRole('button', { name: /^Loop/ });
  expect(findMetricTexts()).toContain('km');
  await openTab('Settings');
  await pressControl('Imperial', 'radio');
  await openTab('Tracks');

  const metricTexts: string[] = [];
  const inspectScreen = () => void metricTexts.push(...findMetricTexts());
  await raceAndSave(app, inspectScreen);
  await compareAndTrim(inspectScreen);
  await visitLibrary(app, inspectScreen);

  expect(metricTexts).toEqual([]);
});
