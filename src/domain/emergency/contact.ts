import { z } from 'zod';

import type { EmergencyContact } from '../model';
import { formatPhone, phoneSchema } from './phoneNumber';

export const DEFAULT_TEMPLATE = 'I need help. If I do not answer, call the emergency services.';
const MAX_NAME_LENGTH = 60;
const MAX_TEMPLATE_LENGTH = 160;

/** The part of the contact that is stored in SQLite. */
export type ContactDetails = Omit<EmergencyContact, 'phone'>;

/** Stands in for details that are missing or cannot be read. */
export const DEFAULT_DETAILS: ContactDetails = { name: '', template: DEFAULT_TEMPLATE };

/** Only `phone` is required, because the form may be filled in during an emergency. */
export const contactSchema = z.object({
  name: z.string().trim().max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  phone: phoneSchema,
  template: z
    .string()
    .trim()
    .max(MAX_TEMPLATE_LENGTH, `Use ${MAX_TEMPLATE_LENGTH} characters or fewer.`)
    .transform((template) => template || DEFAULT_TEMPLATE),
});

/** Formats "Home · +44 7700 900123", or the number alone when `name` is empty. */
export function formatContact(name: string, phone: string): string {
  return name === '' ? formatPhone(phone) : `${name} · ${formatPhone(phone)}`;
}
