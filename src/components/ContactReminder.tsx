import type { ReactElement } from 'react';

export function ContactReminder(): ReactElement | null {
  return null;
}
