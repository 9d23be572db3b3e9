import type { ReactElement } from 'react';

import type { MapViewProps } from '../../src/components/map/MapViewProps';

export function FakeMapView(_props: MapViewProps): ReactElement | null {
  return null;
}
