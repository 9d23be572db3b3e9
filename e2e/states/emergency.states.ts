import { defineState } from '../support/defineState';
import { openContactScreen, openWithContact } from '../support/emergencySteps';
import type { PreviewDriver } from '../support/PreviewDriver';
import { recordFreely } from '../support/recording';

async function openAlert(preview: PreviewDriver, waitS: number) {
  await preview.press('SOS');
  await preview.getControl('Cancel').waitFor();
  await preview.advance(waitS);
}

defineState('contact-empty', async (preview) => {
  await preview.open({ library: 'empty' });
  await openContactScreen(preview);
});

defineState('contact-validation-error', async (preview) => {
  await preview.open({ library: 'empty' });
  await openContactScreen(preview);
  await preview.getControl('Phone number', 'textbox').fill('07700 900123');
  await preview.getControl('Name (optional)', 'textbox').fill('Home');
  await preview.press('Save contact');
  await preview.getText(/^Start with the country code/).waitFor();
});

defineState('contact-test-no-sms', async (preview) => {
  await openWithContact(preview, { isSmsUnavailable: true });
  await openContactScreen(preview);
  await preview.press('Test');
  await preview.getControl('Copy message').waitFor();
  await preview.getControl('Remove contact').scrollIntoViewIfNeeded();
});

defineState('emergency-setup', async (preview) => {
  await preview.open({ library: 'empty' });
  await openAlert(preview, 1);
  await preview.getText('Position from just now').waitFor();
});

defineState('emergency-confirm', async (preview) => {
  await recordFreely(preview, 300);
  await openAlert(preview, 1);
  await preview.getText('Position from just now').waitFor();
});

defineState('emergency-locating', async (preview) => {
  await openWithContact(preview, { gps: 'noFix' });
  await openAlert(preview, 4);
  await preview.press('Open SMS');
  await preview.getControl('Send now').waitFor();
});

defineState('emergency-last-known', async (preview) => {
  await openWithContact(preview, { gps: 'noFix' });
  await openAlert(preview, 15);
  await preview.getText(/^Using your last known position/).waitFor();
});

defineState('emergency-no-location', async (preview) => {
  await openWithContact(preview, { gps: 'noLocation', isLocationOff: true });
  await openAlert(preview, 1);
  await preview.getText('Location is turned off').waitFor();
});

defineState('emergency-no-sms', async (preview) => {
  await openWithContact(preview, { isSmsUnavailable: true });
  await openAlert(preview, 1);
  await preview.press('Open SMS');
  await preview.getText('SMS is not available').waitFor();
});

defineState('emergency-composer-opened', async (preview) => {
  await openWithContact(preview);
  await openAlert(preview, 1);
  await preview.press('Open SMS');
  await preview.getText('Check your messages').waitFor();
});
