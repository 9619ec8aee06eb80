import { controllerIdSchema, publicKeySchema } from '@gatepost/api-schema';
import { createDatabase, type Database } from '@gatepost/db';
import {
  decodeBase64Url,
  encodeBase64Url,
  isAcceptablePublicKey,
  KEY_BYTES,
} from '@gatepost/protocol';
import { getNodeRandomBytes } from '@gatepost/protocol/node-primitives';
import pg from 'pg';
import { z } from 'zod';
import { readConfiguration, readDatabaseUrl } from '../core/configuration.ts';
import { describeFailure } from '../core/describe-failure.ts';
import { describeIssue } from '../http/parse-request.ts';
import { prepareDatabase } from '../core/prepare-database.ts';
import { adoptSigningKey } from '../core/signing-key.ts';
import { registerController } from './register-controller.ts';

const USAGE = `Usage: npm run --silent operator -- <command>

  generate-signing-key
      Prints a new value for SIGNING_KEY.

  adopt-signing-key
      Lets the server start with a changed SIGNING_KEY. Stop every instance first.

  register-controller <serial> <public-key> <encryption-public-key> [--replace]
      Allows a controller to be claimed. Needs DATABASE_URL.`;

const keySchema = publicKeySchema.transform(decodeBase64Url);
const registrationSchema = z.object({
  serial: z.string().trim().toUpperCase().pipe(controllerIdSchema),
  publicKey: keySchema.refine(
    isAcceptablePublicKey,
    'is not a valid Ed25519 key'
  ),
  encryptionPublicKey: keySchema,
});

async function runWithDatabase(
  connectionString: string,
  runStatements: (database: Database) => Promise<void>
): Promise<void> {
  await prepareDatabase(connectionString);
  const pool = new pg.Pool({ connectionString });
  await runStatements(createDatabase(pool)).finally(() => pool.end());
}

// The arguments are read by position: a base64url key can start with "-", which
// an option parser would take for a flag.
async function runRegisterController(args: string[]): Promise<string> {
  const [serial, publicKey, encryptionPublicKey, ...otherArgs] = args.filter(
    (arg) => arg !== '--replace'
  );
  if (encryptionPublicKey === undefined || otherArgs.length > 0) {
    throw new Error(USAGE);
  }
  const { data, error } = registrationSchema.safeParse({
    serial,
    publicKey,
    encryptionPublicKey,
  });
  if (error) throw new Error(describeIssue(error, 'arguments'));

  await runWithDatabase(readDatabaseUrl(process.env), (database) =>
    registerController(
      database,
      { ...data, id: data.serial },
      { shouldReplace: args.includes('--replace') }
    )
  );
  return `Controller ${data.serial} is registered`;
}

async function runAdoptSigningKey(args: string[]): Promise<string> {
  if (args.length > 0) throw new Error(USAGE);
  const { databaseUrl, signingKey } = readConfiguration(process.env);
  await runWithDatabase(databaseUrl, (database) =>
    adoptSigningKey(database, signingKey)
  );
  return 'SIGNING_KEY is adopted. Each controller that was claimed under another key must be reset and added again';
}

async function runCommand([command, ...args]: string[]): Promise<string> {
  switch (command) {
    case 'generate-signing-key':
      return encodeBase64Url(getNodeRandomBytes(KEY_BYTES));
    case 'adopt-signing-key':
      return runAdoptSigningKey(args);
    case 'register-controller':
      return runRegisterController(args);
    case '--help':
      return USAGE;
    default:
      throw new Error(USAGE);
  }
}

try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
