import type { Adapters } from './ports/app-adapters.ts';
import { getAppRuntime, type AppRuntime } from './runtime/app-runtime.ts';
import { registerVoiceHandler } from './voice/register-voice-handler.ts';

/** Starts everything that works without a screen. It evaluates no component. */
export function startApp(adapters: Adapters): AppRuntime {
  const runtime = getAppRuntime(adapters);
  registerVoiceHandler(runtime);
  adapters.backgroundTask
    .registerTask(runtime.client.synchronizeState)
    .catch(adapters.reportError);
  return runtime;
}
