import { screen } from '@testing-library/react-native';

import { createMemoryApp } from '../../../dev/fakes/createMemoryApp';
import { seedRoute } from '../../../dev/simulation/seedLibrary';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createLinePoints } from '../../../dev/testing/seedLineTrack';
import { findChart } from '../../../dev/testing/sessionSteps';
import type { RoutePoint } from '../../domain/model';

async function openRoute(route: readonly RoutePoint[]) {
  const app = await createMemoryApp();
  await seedRoute(app.services, 'Pass', route);
  await renderApp(app);
  await pressControl(/^Pass/);
}

describe('a track without sessions', () => {
  it('shows the elevation profile of its route', async () => {
    await openRoute(createLinePoints({ climbM: 30 }));

    expect(await findChart('Elevation profile')).toHaveAccessibleName(
      /between 600 m and 630 m over 1\.20 km/,
    );
  });

  it('says when the route has no elevation', async () => {
    await openRoute(createLinePoints().map((point) => ({ ...point, ele: null })));

    expect(await screen.findByText('No elevation data')).toBeOnTheScreen();
  });
});
