import { isDeepStrictEqual } from 'node:util';

import { gates, type Database } from '@gatepost/db';

const POLL_INTERVAL_MS = 1000;

export interface GateNameWatcher {
  getGateNames: () => ReadonlyMap<string, string>;
  stopWatcher: () => void;
}

/** A controller does not know its gate's name, so the page takes it from the database. */
export function watchGateNames(
  database: Database,
  onChange: () => void
): GateNameWatcher {
  let gateNames = new Map<string, string>();

  async function refreshGateNames(): Promise<void> {
    const rows = await database
      .select({ id: gates.id, name: gates.name })
      .from(gates);
    const currentNames = new Map(rows.map(({ id, name }) => [id, name]));
    if (isDeepStrictEqual(currentNames, gateNames)) return;
    gateNames = currentNames;
    onChange();
  }

  // The server logs a database outage; the last names stay meanwhile.
  const timer = setInterval(
    () => void refreshGateNames().catch(() => undefined),
    POLL_INTERVAL_MS
  );
  return {
    getGateNames: () => gateNames,
    stopWatcher: () => clearInterval(timer),
  };
}
