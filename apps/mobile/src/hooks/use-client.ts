import type { Client } from '@gatepost/client';
import { useRuntime } from '../runtime/runtime-context.ts';

export function useClient(): Client {
  return useRuntime().client;
}
