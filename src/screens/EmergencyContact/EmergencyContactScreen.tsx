import type { ReactElement } from 'react';

export function EmergencyContactScreen(): ReactElement | null {
  return null;
}
