import { formatContact } from '../../domain/emergency/contact';
import type { Recipient } from './useAlertFlow';

export function describeRecipient({ name, phone }: Recipient): string {
  return phone === null ? 'You choose who gets it' : `To ${formatContact(name, phone)}`;
}
