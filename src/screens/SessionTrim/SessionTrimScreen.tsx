import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { MIN_KEPT_S } from '../../domain/charts/trimSelection';
import { useDiagramData } from '../../hooks/useDiagramData';
import { useSessionPoints } from '../../hooks/useSessionEditing';
import type { ScreenProps } from '../../navigation/routes';
import { SessionLoader, type SessionProps } from '../SessionDetail/SessionLoader';
import { TrimEditor } from './TrimEditor';

const TITLE = 'Trim session';

function SessionTrim({ session, track }: SessionProps): ReactElement {
  const pointsQuery = useSessionPoints(session);
  const dataQuery = useDiagramData(session);
  const points = pointsQuery.data;
  const isTooShort = points && (points.length <= 2 || session.elapsedTimeS <= MIN_KEPT_S);
  if (points && dataQuery.data && !isTooShort) {
    const { profile } = dataQuery.data;
    return <TrimEditor session={session} track={track} points={points} profile={profile} />;
  }
  return (
    <Screen>
      <StackHeader title={TITLE} subtitle={track.name} isDismissible />
      <ScreenScrollView>
        {isTooShort ? (
          <EmptyState
            illustration={<IconBadge icon="content-cut" size={72} />}
            title="Too short to trim"
            message="Nothing would be left of this session. You can delete it instead."
          />
        ) : (
          <QueryFallback query={points ? dataQuery : pointsQuery} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function SessionTrimScreen({ route }: ScreenProps<'SessionTrim'>): ReactElement {
  return (
    <SessionLoader sessionId={route.params.sessionId} title={TITLE}>
      {(props) => <SessionTrim {...props} />}
    </SessionLoader>
  );
}
