type LogMethod = (fields: Record<string, unknown>, message: string) => void;

/** The subset of pino that the controller uses. Errors go in `fields.err`. */
export interface Logger {
  info: LogMethod;
  warn: LogMethod;
  error: LogMethod;
}
