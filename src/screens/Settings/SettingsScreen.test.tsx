import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { openTab } from '../../../dev/testing/openTab';
import { pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';
import type { Settings } from '../../domain/model';

let app: MemoryApp;
beforeEach(async () => {
  app = await createMemoryApp();
  await renderApp(app);
  await openTab('Settings');
});

async function expectSettings(expected: Partial<Settings>) {
  await waitFor(() => expect(app.services.settings.store.getState()).toMatchObject(expected));
}

async function enterWeight(text: string) {
  await typeText('Body weight', text);
  await act(async () => fireEvent(screen.getByLabelText('Body weight'), 'blur'));
}

it('does not read the tracks again after a change', async () => {
  const listTracks = jest.spyOn(app.services.tracks, 'listTracks');

  await pressControl('Voice cues', 'switch');

  await expectSettings({ voiceCues: false });
  expect(listTracks).not.toHaveBeenCalled();
});

describe('weight', () => {
  it('is saved with a decimal comma when the field loses focus', async () => {
    await enterWeight('72,5');

    await expectSettings({ weightKg: 72.5 });
  });

  it('is saved with the button', async () => {
    await typeText('Body weight', '81');
    await pressControl('Save weight');

    await expectSettings({ weightKg: 81 });
  });

  it('shows an error and stays unchanged when it is out of range', async () => {
    await typeText('Body weight', '30');
    await enterWeight('300');

    expect(screen.getByText('Enter a weight from 30 to 250 kg.')).toBeOnTheScreen();
    await expectSettings({ weightKg: 70 });
  });

  it('does not drift when it is confirmed in pounds', async () => {
    await pressControl('Imperial', 'radio');
    await screen.findByDisplayValue('154.3');

    await enterWeight('154.3');

    await expectSettings({ weightKg: 70 });
  });

  it('is saved in the units that it was typed in when the units change', async () => {
    await typeText('Body weight', '80');

    await pressControl('Imperial', 'radio');

    expect(await screen.findByDisplayValue('176.4')).toBeOnTheScreen();
  });

  it('keeps the typed text when the write fails', async () => {
    app.adapters.databaseFaults.remainingWriteCount = 0;

    await enterWeight('81');

    expect(await screen.findByText('Weight not saved')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('81')).toBeOnTheScreen();
  });
});

describe('GPS interval', () => {
  it('cannot go below 1 s', () => {
    expect(screen.getByRole('button', { name: 'Shorter GPS interval' })).toBeDisabled();
  });

  it('steps up to 10 s and no further', async () => {
    await act(() => app.services.settings.updateSettings({ sampleIntervalS: 9 }));

    await pressControl('Longer GPS interval');

    await expectSettings({ sampleIntervalS: 10 });
    expect(screen.getByRole('button', { name: 'Longer GPS interval' })).toBeDisabled();
  });
});

describe('switches and choices', () => {
  it('turns auto-pause off', async () => {
    await pressControl('Auto-pause', 'switch');

    await expectSettings({ autoPause: false, voiceCues: true });
  });

  it('turns voice cues off', async () => {
    await pressControl('Voice cues', 'switch');

    await expectSettings({ autoPause: true, voiceCues: false });
  });

  it('changes the map style', async () => {
    await pressControl(/^Terrain/, 'radio');

    await expectSettings({ mapStyle: 'terrain' });
  });

  it('reverts a choice and says so when the write fails', async () => {
    app.adapters.databaseFaults.remainingWriteCount = 0;

    await pressControl(/^Terrain/, 'radio');

    expect(await screen.findByText('Map style not saved')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Standard/ })).toBeChecked();
  });
});

describe('during a recording', () => {
  it('says that weight and auto-pause apply from the next activity', async () => {
    await act(() =>
      app.services.recorder.start({
        activityType: 'run',
        mode: 'free',
        trackId: null,
        isReversed: false,
      }),
    );

    expect(
      screen.getAllByText(/applies from your next activity/, { includeHiddenElements: true }),
    ).toHaveLength(2);
  });
});

describe('About', () => {
  it('shows the version', () => {
    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });
});
