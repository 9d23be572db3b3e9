import { openMemoryDatabase } from '../../dev/fakes/openMemoryDatabase';
import { Database, NewerDatabaseError } from './Database';
import { MIGRATIONS } from './migrations';

const INSERT_CONTACT = "INSERT INTO emergency_contact VALUES (1, 'Home', '')";
const selectContacts = (sql) => sql.query('SELECT name FROM emergency_contact');

it('migrates an empty database to the latest version', async () => {
  const rows = await new Database(openMemoryDatabase).read((sql) =>
    sql.query('PRAGMA user_version'),
  );
  expect(rows).toEqual([{ user_version: MIGRATIONS.length }]);
});

it('enforces foreign keys', async () => {
  const write = new Database(openMemoryDatabase).write((sql) =>
    sql.run("INSERT INTO route_points VALUES ('missing', 0, 47, 11, NULL, 0)"),
  );
  await expect(write).rejects.toThrow('FOREIGN KEY');
});

it('rolls back a transaction that throws', async () => {
  const database = new Database(openMemoryDatabase);
  const write = database.write(async (sql) => {
    await sql.run(INSERT_CONTACT);
    throw new Error('Injected failure.');
  });
  await expect(write).rejects.toThrow('Injected failure.');
  expect(await database.read(selectContacts)).toEqual([]);
});

it('reports the original error when SQLite has already rolled back', async () => {
  const write = new Database(openMemoryDatabase).write(async (sql) => {
    await sql.execute('PRAGMA max_page_count = 1');
    await sql.run("INSERT INTO emergency_contact VALUES (1, 'Home', ?)", ['x'.repeat(100_000)]);
  });
  await expect(write).rejects.toThrow('disk is full');
});

it('runs a read after the transaction that was started before it', async () => {
  const database = new Database(openMemoryDatabase);
  const write = database.write(async (sql) => {
    await new Promise((resolve) => setTimeout(resolve, 5));
    await sql.run(INSERT_CONTACT);
  });
  const [contacts] = await Promise.all([database.read(selectContacts), write]);
  expect(contacts).toEqual([{ name: 'Home' }]);
});

it('leaves a newer database unchanged', async () => {
  const connection = await openMemoryDatabase();
  await connection.execute('PRAGMA user_version = 99');
  await expect(new Database(async () => connection).read(selectContacts)).rejects.toThrow(
    NewerDatabaseError,
  );
  expect(await connection.query('SELECT name FROM sqlite_master')).toEqual([]);
});
