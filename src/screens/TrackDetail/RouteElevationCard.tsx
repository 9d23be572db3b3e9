import type { ReactElement } from 'react';

import type { RoutePoint } from '../../domain/model';

export function RouteElevationCard(_props: { route: readonly RoutePoint[] }): ReactElement | null {
  return null;
}
