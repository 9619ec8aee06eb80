import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createTemporaryDatabase } from '@gatepost/dev-server/database';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { sql } from 'drizzle-orm';
import * as schema from './index.ts';
import { migrateDatabase } from './migrate-database.ts';

let database;
beforeAll(async () => {
  database = await createTemporaryDatabase();
});
afterAll(() => database.dropDatabase());

test('the migrations match the schema', async () => {
  const { generateDrizzleJson, generateMigration } = createRequire(
    import.meta.url
  )('drizzle-kit/api');
  const directory = new URL('../migrations/meta/', import.meta.url);
  const fileName = readdirSync(directory)
    .sort()
    .findLast((name) => name.endsWith('_snapshot.json'));
  const snapshot = JSON.parse(
    readFileSync(new URL(fileName, directory), 'utf8')
  );

  const current = generateDrizzleJson(
    schema,
    snapshot.id,
    undefined,
    'snake_case'
  );

  expect(await generateMigration(snapshot, current)).toEqual([]);
});

test('concurrent starts migrate once, and a newer database is refused', async () => {
  await Promise.all([1, 2, 3].map(() => migrateDatabase(database.url)));
  await migrateDatabase(database.url, (executor) =>
    executor.execute(
      sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('newer', 9e15)`
    )
  );

  await expect(migrateDatabase(database.url)).rejects.toThrow(
    'run a newer release'
  );
});

test('a database that is not in UTF-8 is refused', async () => {
  const { url, dropDatabase } = await createTemporaryDatabase(
    "encoding 'SQL_ASCII' locale 'C' locale_provider libc"
  );
  await expect(migrateDatabase(url).finally(dropDatabase)).rejects.toThrow(
    'encoding must be UTF8, received SQL_ASCII'
  );
});
