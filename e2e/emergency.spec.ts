import { getComposedMessages, openContactScreen, openWithContact } from './support/emergencySteps';
import { recordFreely } from './support/recording';
import { expect, test } from './support/test';

test('sets up a contact from SOS and continues the alert', async ({ preview }) => {
  await preview.open({ library: 'empty' });
  await preview.press('SOS');
  await preview.advance(1);

  await preview.getControl('Phone number', 'textbox').pressSequentially('0044 7700 900123');
  await preview.press('Save and continue');
  await preview.getControl('Place name (optional)', 'textbox').pressSequentially('North ridge');
  await preview.press('Open SMS');

  await expect
    .poll(() => getComposedMessages(preview))
    .toEqual([{ phone: '+447700900123', message: expect.stringContaining('Place: North ridge') }]);
});

test('opens SOS again after Cancel', async ({ preview }) => {
  await recordFreely(preview, 30);
  await preview.press('SOS');
  await preview.press('Cancel');

  await preview.press('SOS');
  await preview.press('Open SMS');

  await expect.poll(() => getComposedMessages(preview)).toHaveLength(1);
});

test('keeps the contact across a relaunch', async ({ preview }) => {
  await preview.open({ library: 'empty' });
  await openContactScreen(preview);
  await preview.getControl('Phone number', 'textbox').fill('+44 7700 900123');
  await preview.press('Save contact');
  await preview.getControl(/^Emergency contact, \+44/).waitFor();

  await preview.relaunch();
  await preview.press('SOS');

  await expect(preview.getText('To +44 7700 900123')).toBeVisible();
});

test.describe('on a German phone in Chile', () => {
  test.use({ locale: 'de-DE', timezoneId: 'America/Santiago' });

  test('writes signed coordinates with a decimal point, and the UTC offset', async ({
    preview,
  }) => {
    await openWithContact(preview, { gps: 'noFix' });
    await preview.press('SOS');
    await preview.run(({ adapters: { clock, location } }) =>
      location.emitFixes([
        { lat: -50.9423, lon: -73.406788, ele: 90, t: clock.now(), accuracyM: 8, speedMps: 0 },
      ]),
    );

    await preview.press('Open SMS');

    await preview.getText('Check your messages').waitFor();
    const [{ message }] = await getComposedMessages(preview);
    expect(message.split('\n').slice(2)).toEqual([
      '-50.94230, -73.40679 (+/-8 m)',
      'https://maps.google.com/?q=-50.94230,-73.40679',
      'Time: 10 Jan 2027 06:41 UTC-03:00',
    ]);
  });
});
