import type { ReactElement } from 'react';

export function EmergencyHost(): ReactElement | null {
  return null;
}
