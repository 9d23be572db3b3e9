import { type ReactElement, useMemo } from 'react';

import { Card } from '../../components/Card';
import { type CursorStore, DiagramCard } from '../../components/charts/DiagramCard';
import { QueryFallback } from '../../components/QueryFallback';
import { formatSessionLabels } from '../../domain/charts/sessionLabels';
import type { Session, Track } from '../../domain/model';
import { useAttempt } from '../../hooks/useDiagramData';
import { useUnits } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import type { DiagramData } from '../../services/library/diagramData';
import {
  type ChartedSession,
  createSessionDiagrams,
  createTimeGainDiagram,
  TIME_GAIN_TITLE,
} from './diagrams';

interface TimeGainCardProps {
  track: Track;
  cursor: CursorStore;
  own: ChartedSession;
  compared: ChartedSession;
}

function TimeGainCard({ track, cursor, own, compared }: TimeGainCardProps): ReactElement {
  const units = useUnits();
  const ownQuery = useAttempt(track, own.session, own.profile);
  const comparedQuery = useAttempt(track, compared.session, compared.profile);
  const ownTimeline = ownQuery.data?.timeline;
  const comparedTimeline = comparedQuery.data?.timeline;
  const diagram = useMemo(
    () =>
      ownTimeline &&
      comparedTimeline &&
      createTimeGainDiagram(ownTimeline, comparedTimeline, compared.label, units),
    [ownTimeline, comparedTimeline, compared.label, units],
  );
  if (diagram) return <DiagramCard diagram={diagram} cursor={cursor} />;
  return (
    <Card title={TIME_GAIN_TITLE}>
      <QueryFallback query={ownTimeline ? comparedQuery : ownQuery} />
    </Card>
  );
}

interface SessionDiagramsProps {
  track: Track;
  cursor: CursorStore;
  session: Session;
  data: DiagramData;
  compared: Session | null;
  /** Undefined while it loads. */
  comparedData: DiagramData | undefined;
}

/** The four diagrams, and before them the time gain while two sessions are compared. */
export function SessionDiagrams({
  track,
  cursor,
  session,
  data,
  compared,
  comparedData,
}: SessionDiagramsProps): ReactElement {
  const units = useUnits();
  const today = useToday();
  const sessions = useMemo((): ChartedSession[] => {
    const [label, comparedLabel] = formatSessionLabels(session, compared, today);
    const own = { ...data, session, label };
    if (!compared || !comparedData) return [own];
    return [own, { ...comparedData, session: compared, label: comparedLabel }];
  }, [session, data, compared, comparedData, today]);
  const diagrams = useMemo(() => createSessionDiagrams(sessions, units), [sessions, units]);

  return (
    <>
      {sessions.length > 1 && (
        <TimeGainCard track={track} cursor={cursor} own={sessions[0]} compared={sessions[1]} />
      )}
      {diagrams.map((diagram) => (
        <DiagramCard key={diagram.title} diagram={diagram} cursor={cursor} />
      ))}
    </>
  );
}
