import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { CursorStore } from '../../components/charts/DiagramCard';
import { AppMap } from '../../components/map/AppMap';
import type { MapContent } from '../../components/map/MapViewProps';
import { findCoordinate } from '../../domain/charts/profileSeries';
import type { Profile } from '../../domain/recording/ProfileSample';

interface CursorMapProps extends Pick<MapContent, 'route' | 'backgroundRoute' | 'waypoints'> {
  profile: Profile;
  /** Holds the elapsed time in `profile`, in seconds. */
  cursor: CursorStore;
}

/** A map that marks where the athlete was at the cursor. */
export function CursorMap({ profile, cursor, ...content }: CursorMapProps): ReactElement {
  const elapsedS = useStore(cursor);
  const coordinate = elapsedS === null ? null : findCoordinate(profile, elapsedS);
  return <AppMap {...content} camera="fit" cursor={coordinate} />;
}
