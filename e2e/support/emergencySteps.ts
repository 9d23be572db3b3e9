import type { Controls } from '../../dev/preview/controls';
import type { PreviewDriver } from './PreviewDriver';

/** Launches the app with an emergency contact and no tracks, so no recorded point is known. */
export function openWithContact(preview: PreviewDriver, controls: Partial<Controls> = {}) {
  return preview.open({
    library: 'empty',
    controls,
    seed: ({ services }) =>
      services.emergencyContact.saveContact({
        name: 'Home',
        phone: '+44 7700 900123',
        template: '',
      }),
  });
}

export async function openContactScreen(preview: PreviewDriver) {
  await preview.press('Settings', 'tab');
  await preview.press(/^Emergency contact/);
  await preview.getControl('Phone number', 'textbox').waitFor();
}

export function getComposedMessages(preview: PreviewDriver) {
  return preview.run(({ adapters }) => adapters.sms.composedMessages);
}
