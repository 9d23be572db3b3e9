import { screen } from '@testing-library/react-native';

import { createMemoryApp, relaunchApp } from '../dev/fakes/createMemoryApp';
import { pressControl, renderApp } from '../dev/testing/renderApp';

describe('startup', () => {
  it('shows the error screen when the database does not open', async () => {
    const app = await createMemoryApp();
    app.adapters.databaseFaults.isOpenFailing = true;

    await renderApp(relaunchApp(app));

    expect(screen.getByText('Your tracks did not open')).toBeOnTheScreen();
  });

  it('opens the tabs when a retry succeeds', async () => {
    const app = await createMemoryApp();
    app.adapters.databaseFaults.isOpenFailing = true;
    await renderApp(relaunchApp(app));

    app.adapters.databaseFaults.isOpenFailing = false;
    await pressControl('Try again');

    expect(await screen.findByRole('tab', { name: 'Tracks' })).toBeOnTheScreen();
  });

  it('asks for an update when the database is newer than the app', async () => {
    const app = await createMemoryApp();
    await app.sql.execute('PRAGMA user_version = 99');

    await renderApp(relaunchApp(app));

    expect(screen.getByText(/saved by a newer version of Retrace/)).toBeOnTheScreen();
  });
});
