import type { ContactDetails } from '../domain/emergency/contact';
import { upsertRow } from './rows';
import type { SqlConnection } from './SqlConnection';

export async function selectContactDetails(sql: SqlConnection): Promise<ContactDetails | null> {
  const [row] = await sql.query<ContactDetails>('SELECT name, template FROM emergency_contact');
  return row ?? null;
}

export function upsertContactDetails(
  sql: SqlConnection,
  { name, template }: ContactDetails,
): Promise<void> {
  return upsertRow(sql, 'emergency_contact', { id: 1, name, template });
}

export function deleteContactDetails(sql: SqlConnection): Promise<void> {
  return sql.run('DELETE FROM emergency_contact');
}
