import { type ContactDetails, contactSchema } from '../../domain/emergency/contact';
import { UserFacingError } from '../../domain/errors';
import type { EmergencyContact } from '../../domain/model';
import { parseInput } from '../../domain/validation';
import type { Database } from '../../storage/Database';
import {
  deleteContactDetails,
  selectContactDetails,
  upsertContactDetails,
} from '../../storage/emergencyContact';
import type { Adapters } from '../adapters';
import { applyTimeout } from './applyTimeout';

const PHONE_KEY = 'emergencyContact.phone';
const READ_TIMEOUT_MS = 3000;
/** The first write on Android generates a key, which is slow on some phones. */
const WRITE_TIMEOUT_MS = 10_000;

/**
 * Keeps the number in the secure store and the details in SQLite. Either can exist without the
 * other: a phone transfer moves only the database, and the iOS keychain survives a reinstall.
 */
export class ContactService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Pick<Adapters, 'clock' | 'secureStore'>,
  ) {}

  /** Returns the number in E.164. Never uses the database. */
  getPhone(): Promise<string | null> {
    const { clock, secureStore } = this.adapters;
    return applyTimeout(clock, READ_TIMEOUT_MS, secureStore.getItem(PHONE_KEY));
  }

  getDetails(): Promise<ContactDetails | null> {
    return this.database.read(selectContactDetails);
  }

  /** Validates and stores `input`. A first number is kept even when the database write fails. */
  async saveContact(input: EmergencyContact): Promise<void> {
    const { phone, ...details } = parseInput(contactSchema, input);
    const previousPhone = await this.getPhone().catch(() => null);
    await this.writePhone(phone);
    try {
      await this.database.write((sql) => upsertContactDetails(sql, details));
    } catch (error) {
      // Otherwise SOS would show the previous name beside the new number.
      if (previousPhone !== null) await this.writePhone(previousPhone);
      throw error;
    }
  }

  async removeContact(): Promise<void> {
    // The details go first: if either step fails, SOS still has the number.
    await this.database.write(deleteContactDetails);
    await this.writePhone(null);
  }

  private async writePhone(phone: string | null): Promise<void> {
    const { clock, secureStore } = this.adapters;
    const write =
      phone === null ? secureStore.removeItem(PHONE_KEY) : secureStore.setItem(PHONE_KEY, phone);
    try {
      await applyTimeout(clock, WRITE_TIMEOUT_MS, write);
    } catch (cause) {
      throw new UserFacingError(
        'Your phone’s secure storage did not respond. Try again, and restart the phone if it keeps happening.',
        { cause },
      );
    }
  }
}
