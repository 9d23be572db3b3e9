import { defineState } from '../support/defineState';
import type { PreviewDriver } from '../support/PreviewDriver';

async function openTrack(preview: PreviewDriver, name: string): Promise<void> {
  await preview.press(new RegExp(`^${name}`));
  await preview.getControl(/^Map scale/, 'img').waitFor();
}

defineState('map-loop', async (preview) => {
  await preview.open();
  await openTrack(preview, 'Lake loop');
});

defineState('map-zoomed-unavailable', async (preview) => {
  await preview.open({ controls: { isMapFailing: true } });
  await openTrack(preview, 'High pass');
  await preview.page.mouse.dblclick(200, 190, { delay: 40 });
  await preview.getControl('Recenter map').waitFor();
});

defineState('map-antimeridian', async (preview) => {
  await preview.open({
    library: 'empty',
    seed: ({ services, tools }) => {
      const path = tools.createLoopPath(9000);
      const fixes = tools.simulateFixes({ path, speedMps: 10, origin: { lat: 70, lon: 180 } });
      const route = [
        ...tools.toTrackPoints(fixes.slice(0, 400)),
        ...tools.toTrackPoints(fixes.slice(460, 800), 1),
      ];
      return tools.seedRoute(services, 'Date line', route);
    },
  });
  await openTrack(preview, 'Date line');
});
