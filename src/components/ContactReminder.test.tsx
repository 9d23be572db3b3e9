import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryApp } from '../../dev/fakes/createMemoryApp';
import { pressControl, renderApp, typeText } from '../../dev/testing/renderApp';

const REMINDER_PATTERN = /^Add an emergency contact/;

describe('ContactReminder', () => {
  it('is shown on Recording setup until a contact is saved', async () => {
    await renderApp(await createMemoryApp());
    await pressControl('Start activity');

    await pressControl(REMINDER_PATTERN);
    await typeText('Phone number', '+44 7700 900123');
    await pressControl('Save contact');

    await screen.findByRole('radio', { name: 'Free recording' });
    await waitFor(() => expect(screen.queryByText(REMINDER_PATTERN)).toBeNull());
  });
});
