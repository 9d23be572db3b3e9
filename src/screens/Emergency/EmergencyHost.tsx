import type { ReactElement } from 'react';

import { useAlertSearch } from '../../hooks/useEmergencyAlert';
import { useEmergencyContact } from '../../hooks/useEmergencyContact';
import { AlertSheet } from './AlertSheet';

/** Shows the open alert. No step of it uses the navigator, which an error can unmount. */
export function EmergencyHost(): ReactElement | null {
  const search = useAlertSearch();
  // Read from launch on, so that the contact is cached when the database is busy or fails later.
  const contact = useEmergencyContact();
  return search && <AlertSheet search={search} contact={contact} />;
}
