import { screen } from '@testing-library/react-native';

import { createInputFile } from '../../../dev/fakes/createFakeFiles';
import { createMemoryApp } from '../../../dev/fakes/createMemoryApp';
import { seedRoute } from '../../../dev/simulation/seedLibrary';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createBackupText } from '../../../dev/testing/transferHelpers';

const ROUTE = [{ lat: 47, lon: 11, ele: null, segmentIndex: 0 }];

async function createBackupWithRoute(): Promise<string> {
  const source = await createMemoryApp();
  await seedRoute(source.services, 'High pass', ROUTE);
  return createBackupText(source);
}

async function restoreThroughSettings(text: string): Promise<void> {
  const app = await createMemoryApp();
  app.adapters.files.nextPick = [createInputFile('backup.jsonl', text)];
  await renderApp(app);
  await pressControl('Settings', 'tab');
  await pressControl('Restore from backup');
}

describe('BackupCard', () => {
  it('shares a dated backup file', async () => {
    const app = await createMemoryApp();
    await renderApp(app);
    await pressControl('Settings', 'tab');

    await pressControl('Create backup');

    await screen.findByText('Check that it arrived');
    expect(app.adapters.files.sharedFiles[0].name).toMatch(/^retrace-backup-2027-01-\d\d\.jsonl$/);
  });

  it('lists a restored track', async () => {
    await restoreThroughSettings(await createBackupWithRoute());
    await screen.findByText('Backup restored');

    await pressControl('Done');
    await pressControl('Tracks', 'tab');

    expect(await screen.findByRole('button', { name: /^High pass/ })).toBeOnTheScreen();
  });

  it('says why a backup was refused', async () => {
    await restoreThroughSettings((await createBackupWithRoute()).slice(0, -20));

    expect(await screen.findByText(/cut off before its end/)).toBeOnTheScreen();
  });
});
