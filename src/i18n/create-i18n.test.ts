import { createI18n, resources, selectLanguage } from './create-i18n';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the names of its placeholders other than `count`. */
function getPlaceholders(language) {
  const entries = flattenMessages(resources[language]).map(([key, message]) => {
    const names = [...message.matchAll(/{{(\w+)/g)].map(([, name]) => name);
    return [key.replace(PLURAL_SUFFIX, ''), new Set(names.filter((name) => name !== 'count'))];
  });
  return Object.fromEntries(entries);
}

test.each(['it', 'ro'])('%s has the keys and placeholders of English', (language) => {
  expect(getPlaceholders(language)).toEqual(getPlaceholders('en'));
});

test.each(['en', 'it', 'ro'])('%s has every plural form of its language', (language) => {
  const keys = flattenMessages(resources[language]).map(([key]) => key);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = keys
    .filter((key) => key.endsWith('_one'))
    .flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('Romanian has no s or t with a cedilla', () => {
  expect(flattenMessages(resources.ro).filter(([, message]) => /[şţŞŢ]/.test(message))).toEqual([]);
});

test.each([
  [1, '1 factură'],
  [2, '2 facturi'],
  [20, '20 de facturi'],
])('Romanian counts %i as "%s"', (count, expected) => {
  expect(createI18n().t('home:row.invoiceCount', { count, lng: 'ro' })).toBe(expected);
});

test('selects the first system language that the app has', () => {
  expect(selectLanguage(['de', 'ro', 'it'])).toBe('ro');
});

test('selects English for any other system language', () => {
  expect(selectLanguage(['de', null])).toBe('en');
});
