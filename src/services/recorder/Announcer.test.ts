import { createMemoryApp, deliverFixes, relaunchApp } from '../../../dev/fakes/createMemoryApp';
import { recordFixes, startRecording } from '../../../dev/simulation/driveRecorder';
import { createLinePath } from '../../../dev/simulation/paths';
import { seedTrack } from '../../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';

const LINE = createLinePath(2400);
const FREE_FIXES = simulateFixes({ path: LINE, speedMps: 4 });

let app;
beforeEach(async () => {
  app = await createMemoryApp();
});

async function raceLine(options) {
  const { trackId } = await seedTrack(app.services, 'Canal', toTrackPoints(FREE_FIXES));
  await recordFixes(app, simulateFixes({ path: LINE, speedMps: 4, ...options }), {
    mode: 'race',
    trackId,
  });
}

const DETOUR = [
  { x: 0, y: 0 },
  { x: 300, y: 0 },
  { x: 300, y: 90 },
  { x: 300, y: 0 },
  { x: 600, y: 0 },
];

it('speaks the cues of a race in order', async () => {
  const getSpeedMps = (second) => (second > 100 && second <= 160 ? 0 : 5);
  await raceLine({ speedMps: getSpeedMps });
  expect(app.adapters.speech.spokenTexts).toEqual([
    'You are ahead of your best.',
    'Paused.',
    'You are behind your best.',
    'Resumed.',
    expect.stringMatching(/^Kilometer 1 in 3 minutes \d+ seconds\. \d+ seconds behind\.$/),
    'You are ahead of your best.',
    expect.stringMatching(/^Kilometer 2 in 3 minutes 20 seconds\. \d+ seconds ahead\.$/),
    expect.stringMatching(/^Finished in 8 minutes.*\. A new best, by 2 minutes.*\.$/),
  ]);
});

it('announces no change of lead within 5 s of the ghost', async () => {
  await raceLine({ speedMps: (second) => 4 + 0.5 * Math.cos(second / 10), durationS: 200 });
  expect(app.adapters.speech.spokenTexts).toEqual([]);
});

it('announces leaving and rejoining the route', async () => {
  await raceLine({ path: DETOUR });
  const routeTexts = app.adapters.speech.spokenTexts.filter((text) => text.includes('route'));
  expect(routeTexts).toEqual(['You are off route.', 'Back on route.']);
});

it('plays the off-route haptic with voice cues off', async () => {
  await app.services.settings.updateSettings({ voiceCues: false });
  await raceLine({ path: DETOUR });
  expect([app.adapters.haptics.playedKinds, app.adapters.speech.spokenTexts]).toEqual([
    ['warning'],
    [],
  ]);
});

it('counts miles in imperial units', async () => {
  await app.services.settings.updateSettings({ units: 'imperial' });
  await recordFixes(app, FREE_FIXES);
  expect(app.adapters.speech.spokenTexts).toEqual(['Mile 1 in 6 minutes 43 seconds.']);
});

it('does not repeat what happened while muted', async () => {
  await startRecording(app, FREE_FIXES[0].t);
  app.services.recorder.setMuted(true);
  await deliverFixes(app, FREE_FIXES.slice(0, 300));
  app.services.recorder.setMuted(false);
  await deliverFixes(app, FREE_FIXES.slice(300));
  expect(app.adapters.speech.spokenTexts).toEqual(['Kilometer 2 in 4 minutes 10 seconds.']);
});

it('says nothing about a late batch', async () => {
  await startRecording(app, FREE_FIXES[0].t);
  app.adapters.clock.setNow(FREE_FIXES[400].t);
  await app.adapters.location.emitFixes(FREE_FIXES.slice(0, 300));
  await deliverFixes(app, FREE_FIXES.slice(400, 410));
  expect(app.adapters.speech.spokenTexts).toEqual([]);
});

it('does not repeat a split after a relaunch', async () => {
  await recordFixes(app, FREE_FIXES.slice(0, 300));
  await deliverFixes(relaunchApp(app), FREE_FIXES.slice(300, 310));
  expect(app.adapters.speech.spokenTexts).toHaveLength(1);
});
