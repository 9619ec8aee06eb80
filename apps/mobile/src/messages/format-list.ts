import { i18n } from '../i18n/i18n.ts';

/** Returns "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList([first = '', ...others]: readonly string[]): string {
  return others.reduce(
    (start, item, index) =>
      i18n.t(
        index === others.length - 1 ? 'shares:list.last' : 'shares:list.middle',
        { start, item }
      ),
    first
  );
}
