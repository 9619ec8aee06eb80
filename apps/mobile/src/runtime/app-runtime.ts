import { createClient, type Client } from '@gatepost/client';
import type { Adapters } from '../ports/app-adapters.ts';

export interface AppRuntime {
  adapters: Adapters;
  client: Client;
}

const runtimesByAdapters = new WeakMap<Adapters, AppRuntime>();

/**
 * Returns the one client of `adapters`. The screens and the voice handler must
 * share it, so that a tap and a phrase join the same open attempt.
 */
export function getAppRuntime(adapters: Adapters): AppRuntime {
  let runtime = runtimesByAdapters.get(adapters);
  if (!runtime) {
    runtime = { adapters, client: createClient(adapters) };
    runtimesByAdapters.set(adapters, runtime);
  }
  return runtime;
}
