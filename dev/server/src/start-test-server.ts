import { createTemporaryDatabase } from './database.ts';
import {
  startDevServer,
  type DevServer,
  type DevServerOptions,
} from './start-dev-server.ts';

export interface TestServer extends DevServer {
  databaseUrl: string;
}

/** Starts the real server on a temporary database, which `stopServer` drops. */
export async function startTestServer(
  options: Omit<DevServerOptions, 'databaseUrl'> = {}
): Promise<TestServer> {
  const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
  try {
    const server = await startDevServer({ ...options, databaseUrl });
    return {
      ...server,
      databaseUrl,
      stopServer: () => server.stopServer().finally(dropDatabase),
    };
  } catch (error) {
    await dropDatabase();
    throw error;
  }
}
