import type { Adapters } from '../ports/app-adapters.ts';
import { useRuntime } from '../runtime/runtime-context.ts';

export function useAdapters(): Adapters {
  return useRuntime().adapters;
}
