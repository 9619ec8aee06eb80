import { i18n } from '../i18n/i18n.ts';
import { resources } from '../i18n/resources.ts';

type FieldMessageKey = keyof typeof resources.fields;

const KEYS_BY_MESSAGE = new Map(
  Object.entries<string>(resources.fields).map(([key, message]) => [
    message,
    key as FieldMessageKey,
  ])
);

/** Translates a message of the schemas that the forms share with the server. */
export function getFieldErrorMessage(
  error: { message?: string } | undefined
): string | undefined {
  const key = KEYS_BY_MESSAGE.get(error?.message ?? '');
  return key ? i18n.t(`fields:${key}`) : error?.message;
}
