import { CONTROLLER_ID_PATTERN } from '@gatepost/protocol';
import { z } from 'zod';

const requiredTextSchema = z.string('is missing').min(1, 'is empty');

const identitySchema = z.object({
  CONTROLLER_ID: z
    .string('is missing')
    .trim()
    .toUpperCase()
    .regex(
      CONTROLLER_ID_PATTERN,
      'must be 4 to 20 letters, digits or hyphens, and not start with a hyphen'
    ),
  STATE_DIRECTORY: requiredTextSchema.default('/var/lib/gatepost'),
  DISPLAY_DIRECTORY: z.string().optional(),
});

const configurationSchema = identitySchema.extend({
  RELAY_DIRECTORY: requiredTextSchema,
  BUTTON_DEVICE: requiredTextSchema,
  SENSOR_DEVICE: z.string().optional(),
  RTC_DIRECTORY: requiredTextSchema,
  RTC_DEVICE: requiredTextSchema,
  HWCLOCK_PATH: requiredTextSchema.default('/usr/sbin/hwclock'),
  BLUETOOTH_ADAPTER: z
    .string()
    .regex(/^hci\d+$/, 'must be an adapter name such as hci0')
    .default('hci0'),
  WIFI_INTERFACE: requiredTextSchema.default('wlan0'),
  // systemd sets it from `WatchdogSec`.
  WATCHDOG_USEC: z.coerce.number().positive().optional(),
});

type Environment = Record<string, string | undefined>;
export type Configuration = z.infer<typeof configurationSchema>;

function parseEnvironment<T>(
  schema: z.ZodType<T>,
  environment: Environment
): T {
  const { data, error } = schema.safeParse(environment);
  if (!error) return data;
  const lines = error.issues.map(
    ({ path, message }) => `  ${path.join('.')} ${message}`
  );
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}

/** @throws With one line for each missing or invalid variable. */
export function readConfiguration(environment: Environment): Configuration {
  return parseEnvironment(configurationSchema, environment);
}

export function readIdentityConfiguration(
  environment: Environment
): z.infer<typeof identitySchema> {
  return parseEnvironment(identitySchema, environment);
}
