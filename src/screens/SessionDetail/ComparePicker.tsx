import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { SessionPicker } from '../../components/SessionPicker';
import { Sheet } from '../../components/Sheet';
import type { Session } from '../../domain/model';

const INITIAL_ROW_COUNT = 6;

interface ComparePickerProps {
  /** Latest first. */
  sessions: readonly Session[];
  bestSessionId: string | null;
  selectedId: string | null;
  onSelect: (sessionId: string | null) => void;
  onClose: () => void;
}

/** Returns the fastest qualifying session, the earliest of equals. */
function findFastestSession(sessions: readonly Session[]): Session | null {
  const eligible = sessions.filter((session) => session.isEligibleForBest);
  if (eligible.length === 0) return null;
  return eligible.reduce((a, b) => (b.movingTimeS <= a.movingTimeS ? b : a));
}

export function ComparePicker({
  sessions,
  bestSessionId,
  selectedId,
  onSelect,
  onClose,
}: ComparePickerProps): ReactElement {
  const fastest = findFastestSession(sessions);
  const otherSessions = sessions.filter((session) => session !== fastest);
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
      <SessionPicker
        sessions={fastest ? [fastest, ...otherSessions] : otherSessions}
        initialRowCount={INITIAL_ROW_COUNT}
        bestSessionId={bestSessionId}
        fastestSessionId={fastest?.id}
        selectedId={selectedId}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
