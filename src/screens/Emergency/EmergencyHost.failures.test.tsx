import { act, screen } from '@testing-library/react-native';

import { createMemoryApp, type MemoryApp, relaunchApp } from '../../../dev/fakes/createMemoryApp';
import {
  blockDatabase,
  createAppWithContact,
  createFix,
  TEST_CONTACT,
} from '../../../dev/testing/emergencyFixtures';
import { pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';
import { DEFAULT_TEMPLATE } from '../../domain/emergency/contact';

jest.mock('../Progress/ProgressScreen', () => ({
  ProgressScreen() {
    throw new Error('Injected render failure.');
  },
}));

afterEach(() => jest.restoreAllMocks());

function relaunchWithoutDatabase(app: MemoryApp) {
  app.adapters.databaseFaults.isOpenFailing = true;
  return relaunchApp(app);
}

async function openAlertWithFix({ adapters }: MemoryApp) {
  adapters.location.lastKnownFix = createFix();
  await pressControl('SOS');
}

async function enterNumber() {
  await typeText('Phone number', TEST_CONTACT.phone);
  await pressControl('Save and continue');
}

async function expectComposerOpens({ adapters }: MemoryApp, template: string) {
  await pressControl('Open SMS');
  await screen.findByText('Check your messages');
  expect(adapters.sms.composedMessages).toEqual([
    { phone: TEST_CONTACT.phone, message: expect.stringContaining(`${template}\nMy position:`) },
  ]);
}

describe('when the database does not open', () => {
  it('uses the stored number with the default template', async () => {
    const app = relaunchWithoutDatabase(await createAppWithContact());
    await renderApp(app);

    await openAlertWithFix(app);

    await expectComposerOpens(app, DEFAULT_TEMPLATE);
  });

  it('uses a typed number', async () => {
    const app = relaunchWithoutDatabase(await createMemoryApp());
    await renderApp(app);
    await openAlertWithFix(app);

    await enterNumber();

    await expectComposerOpens(app, DEFAULT_TEMPLATE);
  });
});

describe('when the database is busy', () => {
  let releaseDatabase: () => void;
  afterEach(() => act(async () => releaseDatabase()));

  it('uses the contact that was read at launch', async () => {
    const app = await createAppWithContact();
    await renderApp(app);
    releaseDatabase = blockDatabase(app);

    await openAlertWithFix(app);

    await expectComposerOpens(app, TEST_CONTACT.template);
  });

  it('uses a typed number before it is saved', async () => {
    const app = await createMemoryApp();
    await renderApp(app);
    releaseDatabase = blockDatabase(app);
    await openAlertWithFix(app);

    await enterNumber();

    await expectComposerOpens(app, DEFAULT_TEMPLATE);
  });
});

describe('when the secure store fails', () => {
  let app: MemoryApp;
  beforeEach(async () => {
    app = await createAppWithContact();
    jest.spyOn(app.adapters.secureStore, 'getItem').mockRejectedValue(new Error('Locked.'));
    jest.spyOn(app.adapters.secureStore, 'setItem').mockRejectedValue(new Error('Locked.'));
    await renderApp(app);
    await openAlertWithFix(app);
    await screen.findByText('The number could not be read');
  });

  it('uses a typed number', async () => {
    await enterNumber();

    await expectComposerOpens(app, TEST_CONTACT.template);
  });

  it('says that the typed number was not saved', async () => {
    await enterNumber();

    expect(await screen.findByText('The contact was not saved completely')).toBeOnTheScreen();
  });

  it('uses the stored number when a retry succeeds', async () => {
    jest.restoreAllMocks();

    await pressControl('Try again');

    await expectComposerOpens(app, TEST_CONTACT.template);
  });
});

describe('when half of the contact is missing', () => {
  it('uses a number that has no details', async () => {
    const app = await createAppWithContact();
    await app.sql.run('DELETE FROM emergency_contact');
    await renderApp(app);

    await openAlertWithFix(app);

    await expectComposerOpens(app, DEFAULT_TEMPLATE);
  });

  it('asks only for the number after a phone transfer', async () => {
    const app = await createMemoryApp((await createAppWithContact()).sql.exportBytes());
    await renderApp(app);
    await openAlertWithFix(app);
    await screen.findByText('Enter the number again');

    await enterNumber();

    expect(screen.getByText('To Home · +44 7700 900123')).toBeOnTheScreen();
    await expectComposerOpens(app, TEST_CONTACT.template);
  });
});

describe('on the render error screen', () => {
  it('sets up a contact and opens the composer', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const app = await createMemoryApp();
    await renderApp(app);
    await pressControl('Progress', 'tab');
    await screen.findByText('This screen stopped working');

    await openAlertWithFix(app);
    await enterNumber();

    await expectComposerOpens(app, DEFAULT_TEMPLATE);
  });
});
