import type { ReactElement } from 'react';

export function RecordingSetupScreen(): ReactElement | null {
  return null;
}
