import { defineState } from '../support/defineState';

defineState('tracks-database-error', async (preview) => {
  await preview.open({ library: 'empty', controls: { isDatabaseOpenFailing: true } });
  await preview.getText('Your tracks did not open').waitFor();
});
