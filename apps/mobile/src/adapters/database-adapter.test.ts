import { createFakeSqlite } from '@gatepost/dev-stand-ins/phone/devices/fake-sqlite';
import { expect, jest, test } from '@jest/globals';
import { createDatabaseAdapter } from './database-adapter.ts';

test('closes every connection before it deletes the database', async () => {
  const deleteFiles = jest.fn();
  const adapter = createDatabaseAdapter(createFakeSqlite({}, deleteFiles));
  await Promise.all([adapter.openDatabase(), adapter.openDatabase()]);

  await adapter.deleteDatabase();

  expect(deleteFiles).toHaveBeenCalledTimes(1);
});
