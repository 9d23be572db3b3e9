import { defineState } from '../support/defineState';
import { openWithContact } from '../support/emergencySteps';
import type { PreviewDriver } from '../support/PreviewDriver';

async function openSettings(preview: PreviewDriver) {
  await openWithContact(preview);
  await preview.press('Settings', 'tab');
  await preview.getText(/^Home/).waitFor();
}

defineState('settings-overview', openSettings);

defineState('settings-validation-error', async (preview) => {
  await openSettings(preview);
  await preview.getControl('Body weight', 'textbox').fill('300');
  await preview.press('Save weight');
  await preview.getText('Enter a weight from 30 to 250 kg.').waitFor();
});

defineState('settings-about', async (preview) => {
  await openSettings(preview);
  await preview.getText(/^If it is on/).evaluate((text) => text.scrollIntoView());
});
