import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import type { Session, TrackSummary } from '../../domain/model';
import { useSession } from '../../hooks/useSessions';
import { useTrack } from '../../hooks/useTracks';

export interface SessionProps {
  session: Session;
  track: TrackSummary;
}

interface SessionLoaderProps {
  sessionId: string;
  /** The header's title until the session has loaded. */
  title: string;
  children: (props: SessionProps) => ReactElement;
}

/** Renders a screen about a saved session, or its loading, error or deleted state. */
export function SessionLoader({ sessionId, title, children }: SessionLoaderProps): ReactElement {
  const navigation = useNavigation();
  const sessionQuery = useSession(sessionId);
  const session = sessionQuery.data;
  const trackQuery = useTrack(session?.trackId ?? null);
  const track = trackQuery.data;
  if (session && track) return <Fragment key={session.id}>{children({ session, track })}</Fragment>;

  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView>
        {session === null ? (
          <EmptyState
            illustration={<IconBadge icon="timer-off-outline" size={72} />}
            title="This session is gone"
            message="It was deleted."
          >
            <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <QueryFallback query={session ? trackQuery : sessionQuery} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
