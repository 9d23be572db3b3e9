import { createMemoryApp } from '../../../dev/fakes/createMemoryApp';
import {
  blockDatabase,
  createAppWithContact,
  createPendingPromise,
  TEST_CONTACT,
} from '../../../dev/testing/emergencyFixtures';
import { DEFAULT_TEMPLATE } from '../../domain/emergency/contact';

const OTHER_CONTACT = { name: 'Club', phone: '+447700900456', template: 'Help.' };

describe('ContactService', () => {
  it('stores the number in E.164', async () => {
    const { emergencyContact } = (await createMemoryApp()).services;

    await emergencyContact.saveContact({ ...TEST_CONTACT, phone: '0044 7700-900123' });

    expect(await emergencyContact.getPhone()).toBe('+447700900123');
  });

  it('keeps the number out of the database file', async () => {
    const { sql } = await createAppWithContact();

    const fileText = Buffer.from(sql.exportBytes()).toString('latin1');

    expect(fileText).toContain(TEST_CONTACT.template);
    expect(fileText).not.toContain('900123');
  });

  it('stores the default template in place of a blank one', async () => {
    const { emergencyContact } = (await createMemoryApp()).services;

    await emergencyContact.saveContact({ ...TEST_CONTACT, template: ' ' });

    expect((await emergencyContact.getDetails())?.template).toBe(DEFAULT_TEMPLATE);
  });

  it('reads the number while the database is busy', async () => {
    const app = await createAppWithContact();
    blockDatabase(app);

    expect(await app.services.emergencyContact.getPhone()).toBe(TEST_CONTACT.phone);
  });

  it('rejects after 3 s when the secure store does not answer', async () => {
    const { adapters, services } = await createAppWithContact();
    jest.spyOn(adapters.secureStore, 'getItem').mockImplementation(createPendingPromise);

    const phone = services.emergencyContact.getPhone();
    adapters.clock.advance(3000);

    await expect(phone).rejects.toThrow('timeoutMs=3000');
  });

  it('keeps a first number when the database write fails', async () => {
    const { adapters, services } = await createMemoryApp();
    adapters.databaseFaults.remainingWriteCount = 0;

    await expect(services.emergencyContact.saveContact(TEST_CONTACT)).rejects.toThrow();

    expect(await services.emergencyContact.getPhone()).toBe(TEST_CONTACT.phone);
  });

  it('restores the previous number when the database write fails', async () => {
    const { adapters, services } = await createAppWithContact();
    adapters.databaseFaults.remainingWriteCount = 0;

    await expect(services.emergencyContact.saveContact(OTHER_CONTACT)).rejects.toThrow();

    expect(await services.emergencyContact.getPhone()).toBe(TEST_CONTACT.phone);
  });

  it('keeps the previous details when the secure store write fails', async () => {
    const { adapters, services } = await createAppWithContact();
    jest.spyOn(adapters.secureStore, 'setItem').mockRejectedValue(new Error('Keystore error.'));

    await expect(services.emergencyContact.saveContact(OTHER_CONTACT)).rejects.toThrow(
      'secure storage',
    );

    expect((await services.emergencyContact.getDetails())?.name).toBe(TEST_CONTACT.name);
  });

  it('removes the number and the details', async () => {
    const { emergencyContact } = (await createAppWithContact()).services;

    await emergencyContact.removeContact();

    expect(await emergencyContact.getPhone()).toBeNull();
    expect(await emergencyContact.getDetails()).toBeNull();
  });
});
