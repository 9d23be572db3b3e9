import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { AppMap } from '../../components/map/AppMap';
import { QueryFallback } from '../../components/QueryFallback';
import { WaypointSheet } from '../../components/WaypointSheet';
import type { Coordinate, TrackSummary, Waypoint } from '../../domain/model';
import { findRouteElevation } from '../../domain/routeElevation';
import { useTrackSessions } from '../../hooks/useSessions';
import { useTrackRoute } from '../../hooks/useTracks';
import { useWaypoints, type WaypointTarget } from '../../hooks/useWaypoints';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { TrackActions } from './TrackActions';
import { TrackDetailList } from './TrackDetailList';
import { TrackOverview } from './TrackOverview';

/** How far the rounded panel lies over the lower edge of the map. */
const PANEL_OVERLAP = RADIUS.sheet;

/** The map stays outside the list, so that panning it never competes with scrolling. */
export function TrackDetail({ track }: { track: TrackSummary }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const routeQuery = useTrackRoute(track);
  const sessionQuery = useTrackSessions(track.id);
  const waypointQuery = useWaypoints({ trackId: track.id });
  const [waypointTarget, setWaypointTarget] = useState<WaypointTarget | null>(null);
  const mapInsets = useMemo(() => ({ top: top + SPACING.lg, bottom: PANEL_OVERLAP }), [top]);
  const editWaypoint = useCallback((waypoint: Waypoint) => setWaypointTarget({ waypoint }), []);

  const route = routeQuery.data;
  const sessions = sessionQuery.data;
  const waypoints = waypointQuery.data;
  const failedQuery = [routeQuery, sessionQuery, waypointQuery].find((query) => query.isError);

  function addWaypoint(coordinate: Coordinate): void {
    const ele = findRouteElevation(route ?? [], coordinate);
    setWaypointTarget({ owner: { trackId: track.id }, position: { ...coordinate, ele } });
  }

  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        {route && (
          <AppMap
            camera="fit"
            route={route}
            waypoints={waypoints}
            insets={mapInsets}
            onLongPress={addWaypoint}
            onWaypointPress={editWaypoint}
          />
        )}
        <View style={[styles.header, { top: top + SPACING.sm }]}>
          <IconButton
            isOnMap
            label="Back"
            icon="chevron-left"
            onPress={() => navigation.goBack()}
          />
          <TrackActions track={track} />
        </View>
      </View>
      <View style={styles.panel}>
        {sessions && waypoints && !failedQuery ? (
          <TrackDetailList
            header={<TrackOverview track={track} route={route} sessions={sessions} />}
            track={track}
            sessions={sessions}
            waypoints={waypoints}
            onWaypointPress={editWaypoint}
          />
        ) : (
          <QueryFallback query={failedQuery ?? sessionQuery} />
        )}
      </View>
      {waypointTarget && (
        <WaypointSheet target={waypointTarget} onClose={() => setWaypointTarget(null)} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { height: '40%', backgroundColor: colors.gridBackground },
  header: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  panel: {
    flex: 1,
    overflow: 'hidden',
    marginTop: -PANEL_OVERLAP,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
}));
