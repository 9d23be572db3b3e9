import type { ReactElement } from 'react';

export function LiveRecordingScreen(): ReactElement | null {
  return null;
}
