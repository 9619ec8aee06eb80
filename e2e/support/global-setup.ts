import { checkDatabaseServer } from '@gatepost/dev-server/database';
import { buildAppBundle } from '@gatepost/dev-simulator/bundle/build-app-bundle';

export default async function prepareRun(): Promise<void> {
  await checkDatabaseServer().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
  process.env.E2E_BUNDLE_DIRECTORY ??= await buildAppBundle();
}
