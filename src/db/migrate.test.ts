import { createTestServices } from '@test/test-phone';

import { applyMigrations } from './migrate';

const CREATE = ['CREATE TABLE note (body TEXT)', "INSERT INTO note VALUES ('kept')"];
const ALTER = ['ALTER TABLE note ADD title TEXT'];

const openConnection = () => createTestServices().driver.openConnection('test.db');

it('applies only the pending migrations and keeps the rows', async () => {
  const connection = await openConnection();
  await applyMigrations(connection, [CREATE]);

  await applyMigrations(connection, [CREATE, ALTER]);

  expect(await connection.executeStatement('SELECT body, title FROM note')).toEqual([
    ['kept', null],
  ]);
});

it('leaves the database unchanged when a migration fails', async () => {
  const connection = await openConnection();
  await applyMigrations(connection, [CREATE]);

  await expect(applyMigrations(connection, [CREATE, [...ALTER, 'INVALID']])).rejects.toThrow();

  expect(await connection.executeStatement('SELECT * FROM note')).toEqual([['kept']]);
});

it('refuses a database from a newer release', async () => {
  const connection = await openConnection();
  await applyMigrations(connection, [CREATE, ALTER]);

  await expect(applyMigrations(connection, [CREATE])).rejects.toThrow(
    'Database version 2 exceeds supported version 1',
  );
});

it('creates the point and sync tables without a rowid', async () => {
  const connection = await openConnection();

  await applyMigrations(connection);

  const query = "SELECT name FROM sqlite_schema WHERE sql LIKE '%WITHOUT ROWID' ORDER BY name";
  expect(await connection.executeStatement(query)).toEqual([['route_point'], ['sync_state']]);
});
