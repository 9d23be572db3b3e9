import type { Session, Waypoint } from '../../domain/model';

const COLLAPSED_SESSION_COUNT = 5;

export type RowContent =
  | { type: 'session'; session: Session }
  | { type: 'waypoint'; waypoint: Waypoint }
  | { type: 'noSessions' | 'allSessions' | 'waypointHint' };

/** The rows of a section draw one card together, so each knows whether it is at an end. */
type RowItem = RowContent & { isFirst: boolean; isLast: boolean };

export type ListItem = RowItem | { type: 'heading'; title: string };

function createSection(title: string, rows: readonly RowContent[]): ListItem[] {
  return [
    { type: 'heading', title },
    ...rows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

/** Unless `isExpanded`, lists the latest sessions and the best, which keeps the waypoints near. */
export function createSessionSection(
  sessions: readonly Session[],
  bestSessionId: string | null,
  isExpanded: boolean,
): ListItem[] {
  const rows: RowContent[] = sessions
    .filter(
      ({ id }, index) => isExpanded || index < COLLAPSED_SESSION_COUNT || id === bestSessionId,
    )
    .map((session) => ({ type: 'session', session }));
  if (rows.length < sessions.length) rows.push({ type: 'allSessions' });
  if (sessions.length === 0) rows.push({ type: 'noSessions' });
  return createSection('Sessions', rows);
}

export function createWaypointSection(waypoints: readonly Waypoint[]): ListItem[] {
  const rows: RowContent[] = waypoints.map((waypoint) => ({ type: 'waypoint', waypoint }));
  return createSection('Waypoints', [...rows, { type: 'waypointHint' }]);
}

export function getItemKey(item: ListItem): string {
  if (item.type === 'session') return item.session.id;
  if (item.type === 'waypoint') return item.waypoint.id;
  return item.type === 'heading' ? item.title : item.type;
}
