import { act, screen } from '@testing-library/react-native';

import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { createAppWithContact, createFix } from '../../../dev/testing/emergencyFixtures';
import { pressControl, renderApp, replayFixes, typeText } from '../../../dev/testing/renderApp';

async function openAlert(app: MemoryApp) {
  await renderApp(app);
  await pressControl('SOS');
}

async function advanceClock({ adapters }: MemoryApp, durationS: number) {
  await act(async () => adapters.clock.advance(durationS * 1000));
}

function getComposedText({ adapters }: MemoryApp) {
  expect(adapters.sms.composedMessages).toHaveLength(1);
  return adapters.sms.composedMessages[0].message;
}

describe('without a contact', () => {
  let app: MemoryApp;
  beforeEach(async () => {
    app = await createMemoryApp();
    await openAlert(app);
    await replayFixes(app, [createFix()]);
  });

  it('opens the contact setup with the current coordinates', async () => {
    expect(await screen.findByRole('heading', { name: 'Emergency contact' })).toBeOnTheScreen();
    expect(screen.getByText('47.42113, 10.98530')).toBeOnTheScreen();
  });

  it('continues the alert with the number that was typed', async () => {
    await typeText('Phone number', '+44 7700 900123');
    await pressControl('Save and continue');
    await pressControl('Open SMS');

    expect(app.adapters.sms.composedMessages).toEqual([
      { phone: '+447700900123', message: expect.stringContaining('47.42113, 10.98530') },
    ]);
  });

  it('saves the contact for the next alert', async () => {
    await typeText('Phone number', '+44 7700 900123');
    await typeText('Name (optional)', 'Home');
    await pressControl('Save and continue');
    await pressControl('Cancel');

    await pressControl('SOS');

    expect(await screen.findByText('To Home · +44 7700 900123')).toBeOnTheScreen();
  });

  it('asks for the country code', async () => {
    await typeText('Phone number', '07700 900123');
    await pressControl('Save and continue');

    expect(screen.getByText(/^Start with the country code/)).toBeOnTheScreen();
  });

  it('asks before it discards a typed number', async () => {
    await typeText('Phone number', '+44 7700');

    await pressControl('Cancel');

    expect(screen.getByText('Cancel this alert?')).toBeOnTheScreen();
  });

  it('can open the composer without a recipient', async () => {
    await pressControl('Choose in messages app');
    await pressControl('Open SMS');

    expect(app.adapters.sms.composedMessages).toEqual([
      { phone: null, message: expect.stringContaining('47.42113, 10.98530') },
    ]);
  });
});

describe('with a contact and a fix', () => {
  let app: MemoryApp;
  beforeEach(async () => {
    app = await createAppWithContact();
    await openAlert(app);
    await replayFixes(app, [createFix()]);
  });

  it('opens the composer with the number, the coordinates and the time on the second tap', async () => {
    await pressControl('Open SMS');

    expect(app.adapters.sms.composedMessages[0].phone).toBe('+447700900123');
    expect(getComposedText(app)).toMatch(
      /^Please help me\.\nMy position:\n47\.42113, 10\.98530 .*\n.*\nTime: \d+ Jan 2027 \d\d:\d\d UTC/,
    );
  });

  it('includes a typed place name', async () => {
    await typeText('Place name (optional)', 'North ridge');
    await pressControl('Open SMS');

    expect(getComposedText(app)).toContain('Place: North ridge');
  });

  it('gives the accuracy in the chosen units', async () => {
    await act(() => app.services.settings.updateSettings({ units: 'imperial' }));
    await pressControl('Open SMS');

    expect(getComposedText(app)).toContain('(+/-16 ft)');
  });

  it('does not claim that the message was sent', async () => {
    await pressControl('Open SMS');

    expect(await screen.findByText('Retrace cannot tell if it went out')).toBeOnTheScreen();
  });

  it('opens the composer again with the latest position', async () => {
    await pressControl('Open SMS');
    await replayFixes(app, [createFix(-30, { lat: 47.5 })]);

    await pressControl('Open SMS again');

    expect(app.adapters.sms.composedMessages[1].message).toContain('47.50000, 10.98530');
  });

  it('calls the contact', async () => {
    await pressControl('Call contact');

    expect(app.adapters.system.openedTargets).toEqual(['tel:+447700900123']);
  });

  it('shows the number when the phone cannot call', async () => {
    jest.spyOn(app.adapters.system, 'openUrl').mockRejectedValue(new Error('No dialer.'));

    await pressControl('Call contact');

    expect(await screen.findByText('Dial +44 7700 900123 on any phone.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed place name', async () => {
    await typeText('Place name (optional)', 'North ridge');

    await pressControl('Cancel');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('North ridge')).toBeOnTheScreen();
  });
});

describe('while there is no fix', () => {
  let app: MemoryApp;
  beforeEach(async () => {
    app = await createAppWithContact();
    app.adapters.location.lastKnownFix = createFix(12 * 60);
    await openAlert(app);
    await pressControl('Open SMS');
  });

  it('waits for 15 s', async () => {
    await advanceClock(app, 14);

    expect(app.adapters.sms.composedMessages).toEqual([]);
  });

  it('then uses the last known fix with its age and no place name', async () => {
    await advanceClock(app, 15);

    expect(getComposedText(app)).toContain('Last known position, 12 min old:\n47.42113, 10.98530');
    expect(getComposedText(app)).not.toContain('Place');
  });

  it('opens the composer as soon as a fresh fix arrives', async () => {
    await replayFixes(app, [createFix(-3, { lat: 47.5 })]);

    expect(getComposedText(app)).toContain('My position:\n47.50000, 10.98530');
  });

  it('uses the last known fix at once on "Send now"', async () => {
    await pressControl('Send now');

    expect(getComposedText(app)).toContain('Last known position, 12 min old');
  });

  it('does not open a second composer when the timeout follows "Send now"', async () => {
    await pressControl('Send now');
    await advanceClock(app, 15);

    expect(app.adapters.sms.composedMessages).toHaveLength(1);
  });

  it('does not open the composer after Cancel', async () => {
    await pressControl('Cancel');
    await advanceClock(app, 15);

    expect(app.adapters.sms.composedMessages).toEqual([]);
  });
});

describe('without any location', () => {
  let app: MemoryApp;
  beforeEach(async () => {
    app = await createAppWithContact();
  });

  it('says so in the message after 15 s', async () => {
    await openAlert(app);
    await pressControl('Open SMS');
    await advanceClock(app, 15);

    expect(getComposedText(app)).toContain('My location is not available.\nMy phone has no GPS');
  });

  it('says at once that the permission is denied', async () => {
    app.adapters.location.permission = 'denied';
    await openAlert(app);
    await pressControl('Open SMS');

    expect(getComposedText(app)).toContain('The app is not allowed to use my location.');
  });

  it('says at once that location is off', async () => {
    app.adapters.location.hasServices = false;
    await openAlert(app);
    await pressControl('Open SMS');

    expect(getComposedText(app)).toContain('Location is turned off on my phone.');
  });

  it('links to the location switch', async () => {
    app.adapters.location.hasServices = false;
    await openAlert(app);

    await pressControl('Settings');

    expect(app.adapters.system.openedTargets).toEqual(['settings:location']);
  });
});

describe.each(['unavailable', 'throwing'] as const)('when SMS is %s', (behavior) => {
  let app: MemoryApp;
  beforeEach(async () => {
    app = await createAppWithContact();
    app.adapters.sms.behavior = behavior;
    await openAlert(app);
    await replayFixes(app, [createFix()]);
    await pressControl('Open SMS');
  });

  it('shows the number and the message', async () => {
    expect(await screen.findByText('SMS is not available')).toBeOnTheScreen();
    expect(screen.getByText('To Home · +44 7700 900123')).toBeOnTheScreen();
    expect(screen.getByText(/Please help me\.\sMy position:\s47\.42113/)).toBeOnTheScreen();
  });

  it('copies the message', async () => {
    await pressControl('Copy message');

    await screen.findByRole('button', { name: 'Copied' });
    expect(app.adapters.system.clipboardText).toContain('?q=47.42113,10.98530');
  });

  it('copies the number', async () => {
    await pressControl('Copy number');

    await screen.findByRole('button', { name: 'Copied' });
    expect(app.adapters.system.clipboardText).toBe('+447700900123');
  });
});
