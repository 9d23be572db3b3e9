import type { ReactElement } from 'react';

export function TrackDetailScreen(): ReactElement | null {
  return null;
}
