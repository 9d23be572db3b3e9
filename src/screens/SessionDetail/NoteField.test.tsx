import { act, screen } from '@testing-library/react-native';

import { createMemoryApp } from '../../../dev/fakes/createMemoryApp';
import { pressControl, typeText } from '../../../dev/testing/renderApp';
import { seedLineTrack } from '../../../dev/testing/seedLineTrack';
import { findChart, openSession } from '../../../dev/testing/sessionSteps';
import { AUTOSAVE_DELAY_MS } from '../../hooks/useNoteDraft';

async function typeNote({ isDiskFull = false } = {}) {
  const app = await createMemoryApp();
  const { session } = await seedLineTrack(app.services, 'Loop');
  await openSession(app);
  if (isDiskFull) app.adapters.databaseFaults.remainingWriteCount = 0;
  await typeText('Note', 'Windy');
  return {
    app,
    pauseTyping: () => act(async () => app.adapters.clock.advance(AUTOSAVE_DELAY_MS)),
    readNote: async () => (await app.services.sessions.getSession(session.id))?.note,
  };
}

describe('the note of a session', () => {
  it('is saved when typing pauses', async () => {
    const { pauseTyping, readNote } = await typeNote();

    await pauseTyping();

    await screen.findByText('Saved');
    expect(await readNote()).toBe('Windy');
  });

  it('is saved when the screen is left at once', async () => {
    await typeNote();

    await pressControl('Back');
    await pressControl(/^Session, /);
    await findChart('Speed');

    expect(screen.getByDisplayValue('Windy')).toBeOnTheScreen();
  });

  it('is saved by a retry after a failed write', async () => {
    const { app, pauseTyping, readNote } = await typeNote({ isDiskFull: true });
    await pauseTyping();
    await screen.findByText('Note not saved');

    app.adapters.databaseFaults.remainingWriteCount = Infinity;
    await pressControl('Retry');

    await screen.findByText('Saved');
    expect(await readNote()).toBe('Windy');
  });

  it('stays on screen when it cannot be saved on leaving', async () => {
    await typeNote({ isDiskFull: true });

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Windy')).toBeOnTheScreen();
  });

  it('can be discarded when it cannot be saved', async () => {
    await typeNote({ isDiskFull: true });

    await pressControl('Back');
    await pressControl('Discard changes');

    expect(await screen.findByRole('button', { name: /^Session, / })).toBeOnTheScreen();
  });
});
