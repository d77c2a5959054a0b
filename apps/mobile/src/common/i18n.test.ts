import { i18n, t } from './i18n';

test('counts read rightly on Hermes, which has no Intl.PluralRules', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  i18n.services.pluralResolver.clearCache();
  expect([0, 1, 2].map((count) => i18n.t('review.setup.start', { count }))).toEqual([
    'Nothing to review',
    'Start · 1 card',
    'Start · 2 cards',
  ]);
});

test('a text is looked up once for the same values', () => {
  const lookUp = jest.spyOn(i18n, 't');
  expect([1, 2, 1].map((level) => t('common.level', { level }))).toEqual(['HSK 1', 'HSK 2', 'HSK 1']);
  expect(lookUp).toHaveBeenCalledTimes(2);
});
