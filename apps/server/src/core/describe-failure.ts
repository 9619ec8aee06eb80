/** The innermost cause of `error`, as one message for an operator's terminal. */
export function describeFailure(error: unknown): string {
  const { message, cause, errors } = Object(error) as Partial<AggregateError>;
  // A connection refused on several addresses has no message of its own.
  const innerError: unknown = cause ?? errors?.[0];
  return innerError ? describeFailure(innerError) : (message ?? String(error));
}
