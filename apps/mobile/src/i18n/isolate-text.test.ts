import { expect, test } from '@jest/globals';
import { i18n } from './i18n.ts';

test.each([
  ['left-to-right text', '<b>Zoë & 正門</b> $&', '<b>Zoë & 正門</b> $&'],
  ['Hebrew', 'שרה', '\u200e\u2068שרה\u2069'],
  ['Arabic digits', 'Bay ٢', '\u200e\u2068Bay ٢\u2069'],
  ['a trailing override', 'Ann\u202e', '\u200e\u2068Ann\u202e\u2069'],
  ['an unmatched pop', 'Ann\u2069\u202e', '\u200e\u2068Ann\u202e\u2069'],
  ['an unclosed isolate', 'Ann\u2067', '\u200e\u2068Ann\u2067\u2069\u2069'],
  [
    'an isolated name',
    'at \u2068שרה\u2069',
    '\u200e\u2068at \u2068שרה\u2069\u2069',
  ],
])(
  'a name with %s cannot reorder its sentence',
  (_case, gateName, expected) => {
    expect(i18n.t('voice:results.opened', { gateName })).toBe(
      `${expected} opened.`
    );
  }
);
