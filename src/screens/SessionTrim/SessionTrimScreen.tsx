import type { ReactElement } from 'react';

export function SessionTrimScreen(): ReactElement | null {
  return null;
}
