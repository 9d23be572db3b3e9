import type { ReactElement } from 'react';

import type { Session } from '../../domain/model';

export function BestTimeCard(_props: {
  sessions: readonly Session[];
  onSessionPress: (session: Session) => void;
}): ReactElement | null {
  return null;
}
