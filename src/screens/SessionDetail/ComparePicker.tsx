import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { formatDateTime, getStartTime } from '../../domain/dates';
import { formatDistance, formatDuration, joinMeasure } from '../../domain/format';
import type { Session, Units } from '../../domain/model';
import { useUnits } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/tokens';

const FIRST_PAGE_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 30;

interface ComparePickerProps {
  /** Latest first. */
  sessions: readonly Session[];
  bestSessionId: string | null;
  selectedId: string | null;
  onSelect: (sessionId: string | null) => void;
  onClose: () => void;
}

/** Moves the fastest qualifying session, the earliest of equals, to the front. */
function putFastestFirst(sessions: readonly Session[]): readonly Session[] {
  const eligible = sessions.filter((session) => session.isEligibleForBest);
  if (eligible.length === 0) return sessions;
  const fastest = eligible.reduce((a, b) => (b.movingTimeS <= a.movingTimeS ? b : a));
  return [fastest, ...sessions.filter((session) => session !== fastest)];
}

function describeSession(session: Session, units: Units): string {
  const distance = joinMeasure(formatDistance(session.distanceM, units));
  const summary = `${formatDuration(session.movingTimeS)} · ${distance}`;
  return session.isEligibleForBest ? summary : `${summary} · Not counted`;
}

export function ComparePicker({
  sessions,
  bestSessionId,
  selectedId,
  onSelect,
  onClose,
}: ComparePickerProps): ReactElement {
  const units = useUnits();
  const today = useToday();
  const [rowCount, setRowCount] = useState(FIRST_PAGE_ROW_COUNT);

  function renderRow(session: Session, index: number): ReactElement {
    const isBest = session.id === bestSessionId;
    const isFastest = index === 0 && session.isEligibleForBest;
    return (
      <OptionRow
        key={session.id}
        title={formatDateTime(getStartTime(session), today)}
        subtitle={describeSession(session, units)}
        trailing={
          isFastest &&
          (isBest ? (
            <Badge tone="gold" icon="trophy" label="Best" />
          ) : (
            <Badge tone="neutral" label="Next best" />
          ))
        }
        isSelected={session.id === selectedId}
        onPress={() => onSelect(session.id)}
      />
    );
  }

  return (
    <Sheet title="Compare with" onClose={onClose}>
      {selectedId !== null && (
        <Button
          label="Stop comparing"
          variant="secondary"
          isCompact
          onPress={() => onSelect(null)}
        />
      )}
      <View role="radiogroup" style={styles.list}>
        {putFastestFirst(sessions).slice(0, rowCount).map(renderRow)}
      </View>
      {sessions.length > rowCount && (
        <Button
          label="Show older sessions"
          variant="plain"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
