import { screen } from '@testing-library/react-native';

import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { createAppWithContact } from '../../../dev/testing/emergencyFixtures';
import { openTab } from '../../../dev/testing/openTab';
import { pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';

async function openContactScreen(app: MemoryApp) {
  await renderApp(app);
  await openTab('Settings');
  await pressControl(/^Emergency contact/);
  await screen.findByLabelText('Phone number');
  return app;
}

describe('saving', () => {
  it('returns to Settings, which shows the contact', async () => {
    await openContactScreen(await createMemoryApp());
    await typeText('Phone number', '0044 (0)7700-900123');
    await typeText('Name (optional)', 'Home');

    await pressControl('Save contact');

    expect(await screen.findByText('Home · +44 7700 900123')).toBeOnTheScreen();
  });

  it('shows an error for a number without a country code', async () => {
    await openContactScreen(await createMemoryApp());
    await typeText('Phone number', '07700 900123');

    await pressControl('Save contact');

    expect(screen.getByText(/^Start with the country code/)).toBeOnTheScreen();
  });

  it('shows a failed write and keeps the input', async () => {
    const { adapters } = await openContactScreen(await createAppWithContact());
    adapters.databaseFaults.remainingWriteCount = 0;
    await typeText('Name (optional)', 'Club');

    await pressControl('Save contact');

    expect(await screen.findByText('Contact not saved')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Club')).toBeOnTheScreen();
  });
});

describe('leaving with changes', () => {
  beforeEach(async () => {
    await openContactScreen(await createAppWithContact());
    await typeText('Name (optional)', 'Club');
    await pressControl('Back');
  });

  it('keeps the input on "Keep editing"', async () => {
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Club')).toBeOnTheScreen();
  });

  it('keeps the stored contact on "Discard changes"', async () => {
    await pressControl('Discard changes');

    expect(await screen.findByText('Home · +44 7700 900123')).toBeOnTheScreen();
  });
});

describe('message', () => {
  it('previews the typed text', async () => {
    await openContactScreen(await createMemoryApp());

    await typeText('Your text', 'I have asthma.');

    expect(screen.getByText(/^I have asthma\.\sMy position:/)).toBeOnTheScreen();
  });

  it('opens a test that is marked as one', async () => {
    const { adapters } = await openContactScreen(await createAppWithContact());

    await pressControl('Test');

    expect(adapters.sms.composedMessages).toEqual([
      { phone: '+447700900123', message: expect.stringMatching(/^TEST.*\n"Please help me."/) },
    ]);
  });

  it('offers to copy the test when SMS is unavailable', async () => {
    const { adapters } = await openContactScreen(await createAppWithContact());
    adapters.sms.behavior = 'unavailable';

    await pressControl('Test');

    expect(await screen.findByRole('button', { name: 'Copy message' })).toBeOnTheScreen();
  });
});

describe('removing', () => {
  it('clears the contact after a confirmation', async () => {
    await openContactScreen(await createAppWithContact());

    await pressControl('Remove contact');
    await pressControl('Remove');

    expect(await screen.findByText(/^Not set/)).toBeOnTheScreen();
  });
});
