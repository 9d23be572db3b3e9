import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDateTime, getStartTime } from '../domain/dates';
import { formatDistance, formatDuration, joinMeasure } from '../domain/format';
import type { Session, Units } from '../domain/model';
import { useUnits } from '../hooks/useSettings';
import { useToday } from '../hooks/useToday';
import { Badge } from './Badge';
import { OptionRow } from './OptionRow';
import { PagedRows } from './PagedRows';

interface SessionPickerProps {
  sessions: readonly Session[];
  initialRowCount: number;
  bestSessionId: string | null;
  /** The fastest of `sessions`, which gets a badge when it is not the best. */
  fastestSessionId?: string;
  selectedId: string | null;
  onSelect: (sessionId: string) => void;
}

function describeSession(session: Session, units: Units): string {
  const distance = joinMeasure(formatDistance(session.distanceM, units));
  const summary = `${formatDuration(session.movingTimeS)} · ${distance}`;
  return session.isEligibleForBest ? summary : `${summary} · Not counted`;
}

/** A single choice among the sessions of a track. */
export function SessionPicker({
  sessions,
  initialRowCount,
  bestSessionId,
  fastestSessionId,
  selectedId,
  onSelect,
}: SessionPickerProps): ReactElement {
  const units = useUnits();
  const today = useToday();

  function renderBadge({ id }: Session): ReactElement | null {
    if (id === bestSessionId) return <Badge tone="gold" icon="trophy" label="Best" />;
    return id === fastestSessionId ? <Badge tone="neutral" label="Next best" /> : null;
  }

  return (
    <View role="radiogroup" aria-label="Session">
      <PagedRows
        items={sessions}
        initialRowCount={initialRowCount}
        moreLabel="Show more sessions"
        renderRow={(session) => (
          <OptionRow
            key={session.id}
            title={formatDateTime(getStartTime(session), today)}
            subtitle={describeSession(session, units)}
            trailing={renderBadge(session)}
            isSelected={session.id === selectedId}
            onPress={() => onSelect(session.id)}
          />
        )}
      />
    </View>
  );
}
