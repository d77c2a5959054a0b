import { i18n } from './i18n';

test('counts read rightly on Hermes, which has no Intl.PluralRules', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  i18n.services.pluralResolver.clearCache();
  expect([0, 1, 2].map((count) => i18n.t('review.setup.start', { count }))).toEqual([
    'Nothing to review',
    'Start · 1 card',
    'Start · 2 cards',
  ]);
});
