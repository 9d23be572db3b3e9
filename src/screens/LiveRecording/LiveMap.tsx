import { type ReactElement, useCallback, useMemo } from 'react';

import { AppMap } from '../../components/map/AppMap';
import type { Waypoint } from '../../domain/model';
import { getGhostPosition } from '../../domain/race/ghost';
import { useWaypoints, type WaypointTarget } from '../../hooks/useWaypoints';
import type { RecordingView } from '../../services/recorder/RecordingView';
import { RADIUS } from '../../theme/tokens';

/** Progress reaches the map in steps of this length, and not with every fix. */
const PROGRESS_STEP_M = 50;

function getCoveredFraction({ session, target }: RecordingView): number {
  if (!target || !session?.guidance || session.backtrackRoute) return 0;
  const { lengthM } = target.route;
  const stepCount = Math.ceil((lengthM - session.guidance.remainingM) / PROGRESS_STEP_M);
  return stepCount > 0 ? Math.min(1, (stepCount * PROGRESS_STEP_M) / lengthM) : 0;
}

interface LiveMapProps {
  recording: RecordingView;
  elapsedS: number;
  topInset: number;
  onWaypointPress: (target: WaypointTarget) => void;
}

export function LiveMap({
  recording,
  elapsedS,
  topInset,
  onWaypointPress,
}: LiveMapProps): ReactElement {
  const { session, target, latestFix } = recording;
  const waypoints = useWaypoints({ trackId: target?.track.id, sessionId: session?.id }).data;
  const insets = useMemo(() => ({ top: topInset, bottom: RADIUS.sheet }), [topInset]);
  const editWaypoint = useCallback(
    (waypoint: Waypoint) => onWaypointPress({ waypoint }),
    [onWaypointPress],
  );

  const position = latestFix ?? session?.trail.tail.at(-1);
  const ghost = session && !session.backtrackRoute ? target?.ghost : null;
  return (
    <AppMap
      camera="follow"
      insets={insets}
      route={session?.backtrackRoute ?? target?.routePoints}
      routeRole="target"
      coveredFraction={getCoveredFraction(recording)}
      trail={session?.backtrackRoute ? undefined : session?.trail}
      waypoints={waypoints}
      athlete={
        position && { lat: position.lat, lon: position.lon, courseDeg: session?.courseDeg ?? null }
      }
      ghost={ghost && getGhostPosition(ghost, elapsedS)}
      onWaypointPress={editWaypoint}
    />
  );
}
