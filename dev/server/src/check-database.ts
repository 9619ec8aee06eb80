import { checkDatabaseServer } from './database.ts';

await checkDatabaseServer().catch(({ message }: Error) => {
  console.error(message);
  process.exitCode = 1;
});
