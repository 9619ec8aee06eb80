import { expect, test } from '@jest/globals';

test('selects plural forms without Intl.PluralRules, which Hermes lacks', async () => {
  delete Intl.PluralRules;
  const { i18n } = await import('./i18n.ts');

  expect(
    [0, 1, 2].map((count) => i18n.t('setup:relay.seconds', { count }))
  ).toEqual(['0 seconds', '1 second', '2 seconds']);
});
