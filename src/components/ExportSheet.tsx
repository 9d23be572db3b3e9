import type { ReactElement } from 'react';

import type { TrackSummary } from '../domain/model';

export function ExportSheet(_props: {
  track: TrackSummary;
  sessionId?: string;
  onClose: () => void;
}): ReactElement | null {
  return null;
}
