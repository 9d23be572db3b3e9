import type { ReactElement } from 'react';

export function ProgressScreen(): ReactElement | null {
  return null;
}
