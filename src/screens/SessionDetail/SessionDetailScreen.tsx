import { type ReactElement, useEffect, useState } from 'react';

import { Card } from '../../components/Card';
import { createCursorStore } from '../../components/charts/DiagramCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { formatDateTime, getStartTime } from '../../domain/dates';
import { useDiagramData } from '../../hooks/useDiagramData';
import { useTrackSessions } from '../../hooks/useSessions';
import { useToday } from '../../hooks/useToday';
import { useWaypoints } from '../../hooks/useWaypoints';
import type { ScreenProps } from '../../navigation/routes';
import { BestTimeStatus } from './BestTimeStatus';
import { CompareCard } from './CompareCard';
import { CursorMap } from './CursorMap';
import { NoteField } from './NoteField';
import { PinnedMapLayout } from './PinnedMapLayout';
import { SessionActions } from './SessionActions';
import { SessionDiagrams } from './SessionDiagrams';
import { SessionLoader, type SessionProps } from './SessionLoader';
import { SessionStatistics } from './SessionStatistics';
import { SplitsCard } from './SplitsCard';

function SessionDetail({ session, track }: SessionProps): ReactElement {
  const today = useToday();
  const [cursor] = useState(createCursorStore);
  const [comparedId, setComparedId] = useState<string | null>(null);
  const { data: waypoints } = useWaypoints({ trackId: track.id });
  const { data: trackSessions = [] } = useTrackSessions(track.id);
  const otherSessions = trackSessions.filter(({ id }) => id !== session.id);
  const compared = otherSessions.find(({ id }) => id === comparedId) ?? null;
  const dataQuery = useDiagramData(session);
  const comparedQuery = useDiagramData(compared);
  const { data } = dataQuery;
  const comparedData = comparedQuery.data;

  // A trim moves the start that the cursor's position counts from.
  useEffect(() => cursor.setState(null), [cursor, data]);

  return (
    <Screen>
      <StackHeader title={track.name} subtitle={formatDateTime(getStartTime(session), today)}>
        <SessionActions session={session} track={track} />
      </StackHeader>
      <PinnedMapLayout
        map={
          data && (
            <CursorMap
              profile={data.profile}
              cursor={cursor}
              route={data.profile}
              backgroundRoute={comparedData?.profile}
              waypoints={waypoints}
            />
          )
        }
      >
        <Card>
          <BestTimeStatus session={session} track={track} profile={data?.profile} />
          <SessionStatistics session={session} />
          <NoteField session={session} />
        </Card>
        <CompareCard
          session={session}
          track={track}
          otherSessions={otherSessions}
          compared={compared}
          onSelect={setComparedId}
        />
        {compared && !comparedData && <QueryFallback query={comparedQuery} />}
        {data ? (
          <>
            <SessionDiagrams
              track={track}
              cursor={cursor}
              session={session}
              data={data}
              compared={compared}
              comparedData={comparedData}
            />
            <SplitsCard session={session} data={data} />
          </>
        ) : (
          <QueryFallback query={dataQuery} />
        )}
      </PinnedMapLayout>
    </Screen>
  );
}

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>): ReactElement {
  return (
    <SessionLoader sessionId={route.params.sessionId} title="Session">
      {(props) => <SessionDetail {...props} />}
    </SessionLoader>
  );
}
