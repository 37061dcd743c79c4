import { createI18n, TRANSLATIONS } from './i18n';

const TRANSLATED_LANGUAGES = ['pt', 'es', 'fr', 'ar'];
const LANGUAGES = ['en', ...TRANSLATED_LANGUAGES];
const VARIABLE_PATTERN = /{{(\w+)}}/g;

function flattenEntries(node, path = []) {
  if (typeof node === 'string') {
    const [key, category] = path.join('.').split('_');
    return [{ key, category, text: node }];
  }
  return Object.entries(node).flatMap(([name, child]) =>
    flattenEntries(child, [...path, name]),
  );
}

function getEntries(language) {
  return flattenEntries(TRANSLATIONS[language]);
}

function getKeys(entries) {
  return [...new Set(entries.map(({ key }) => key))].sort();
}

function getVariables(text) {
  return [...text.matchAll(VARIABLE_PATTERN)].map(([, name]) => name).sort();
}

const ENGLISH_ENTRIES = getEntries('en');
const PLURAL_KEYS = getKeys(ENGLISH_ENTRIES.filter(({ category }) => category));

test('registers every interface language', () => {
  expect(Object.keys(TRANSLATIONS)).toEqual(LANGUAGES);
});

describe.each(TRANSLATED_LANGUAGES)('%s translation', language => {
  test('has every English key and no other', () => {
    expect(getKeys(getEntries(language))).toEqual(getKeys(ENGLISH_ENTRIES));
  });

  test('has the same interpolation variables as English', () => {
    for (const { key, category, text } of getEntries(language)) {
      const englishEntry = ENGLISH_ENTRIES.find(entry => entry.key === key);
      const variables = new Set(getVariables(text));
      // Arabic can express counts 0, 1 and 2 without a numeral.
      if (language === 'ar' && ['zero', 'one', 'two'].includes(category)) {
        variables.add('count');
      }

      expect({ key, variables }).toEqual({
        key,
        variables: new Set(getVariables(englishEntry.text)),
      });
    }
  });
});

describe('plurals', () => {
  describe.each(LANGUAGES)('%s', language => {
    test.each(PLURAL_KEYS)('%s has every CLDR category', pluralKey => {
      const expected = new Set(
        new Intl.PluralRules(language).resolvedOptions().pluralCategories,
      );
      // CLDR maps 0 to "one" in Portuguese; the `_zero` suffix overrides it.
      if (language === 'pt') {
        expected.add('zero');
      }
      const categories = getEntries(language)
        .filter(({ key }) => key === pluralKey)
        .map(({ category }) => category);

      expect(new Set(categories)).toEqual(expected);
    });
  });

  test.each([
    [0, 'لا مفاتيح'],
    [1, 'مفتاح واحد'],
    [2, 'مفتاحان'],
    [3, 'لديك 3 مفاتيح'],
    [11, 'لديك 11 مفتاحًا'],
    [100, 'لديك 100 مفتاح'],
  ])('resolves the Arabic form for count %i', (count, expected) => {
    expect(createI18n(['ar']).t('keys.count', { count })).toBe(expected);
  });

  test('resolves count 0 to the plural in Portuguese', () => {
    expect(createI18n(['pt']).t('keys.count', { count: 0 })).toBe('0 chaves');
  });
});

describe('language selection', () => {
  test.each([
    [['pt-PT'], 'pt'],
    [['es-419', 'fr-FR'], 'es'],
    [['he', 'fr'], 'fr'],
  ])('selects the first supported language of %j', (tags, expected) => {
    expect(createI18n(tags).language).toBe(expected);
  });

  test.each([[['he']], [[]]])('falls back to English for %j', tags => {
    expect(createI18n(tags).language).toBe('en');
  });

  test('sets the direction to rtl only for Arabic', () => {
    const rtlTags = [...LANGUAGES, 'he', 'fa'].filter(
      tag => createI18n([tag]).dir() === 'rtl',
    );

    expect(rtlTags).toEqual(['ar']);
  });
});

describe('typography', () => {
  test('French has no-break spaces before ? ! : and inside guillemets', () => {
    const violations = getEntries('fr').filter(({ text }) =>
      /[^\u00a0][?!:»]|«[^\u00a0]/.test(text.replace('ENC1:', '')),
    );

    expect(violations).toEqual([]);
  });

  test('Arabic strings other than ending marks start with an Arabic letter', () => {
    const violations = getEntries('ar').filter(
      ({ key, text }) =>
        !key.endsWith('.mark') && !/^[\u0621-\u064a]/.test(text),
    );

    expect(violations).toEqual([]);
  });

  test('Arabic wraps user text in bidi isolates', () => {
    const violations = getEntries('ar').filter(({ text }) =>
      /{{(excerpt|label|name|replacement|spoken)}}/.test(
        text.replace(/\u2068{{\w+}}\u2069/g, ''),
      ),
    );

    expect(violations).toEqual([]);
  });

  test('Arabic wraps the ciphertext prefix in a left-to-right isolate', () => {
    expect(createI18n(['ar']).t('decryptErrors.not-encrypted.body')).toContain(
      '\u2066ENC1:\u2069',
    );
  });
});

describe.each(LANGUAGES)('interpolation in %s', language => {
  const i18n = createI18n([language]);

  function interpolateLiterally(key, values) {
    return i18n
      .getResource(language, 'translation', key)
      .replace(VARIABLE_PATTERN, (_, name) => values[name]);
  }

  test.each(['{{count}}', '{{name}}', '$t(common.save)', '$&', '<b>'])(
    'keeps the value %s literal',
    name => {
      const key = 'records.deleteTitle';

      expect(i18n.t(key, { name, count: 3 })).toBe(
        interpolateLiterally(key, { name }),
      );
    },
  );

  test.each([
    ['{{replacement}}', 'hello'],
    ['{{- replacement}}', 'hello'],
    ['hello', '{{spoken}}'],
    ['{{count}}', '$t(common.save)'],
    ['$t(common.save', ')'],
    ['$&', '<b>'],
  ])('keeps the values %s and %s literal', (spoken, replacement) => {
    const key = 'dictation.replacedAnnouncement';

    expect(i18n.t(key, { spoken, replacement })).toBe(
      interpolateLiterally(key, { spoken, replacement }),
    );
  });
});
