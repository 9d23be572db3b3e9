import type { ReactElement } from 'react';

export function SessionDetailScreen(): ReactElement | null {
  return null;
}
