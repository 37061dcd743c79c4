// scripts/generate-locale-names.mjs writes the imported tables.
import localeNames from './localeNames.json';

/** The recognition locales to offer when the device lists none. */
export const COMMON_LOCALES = [
  'ar-EG',
  'ar-SA',
  'bn-BD',
  'de-DE',
  'en-AU',
  'en-GB',
  'en-IN',
  'en-US',
  'es-ES',
  'es-MX',
  'es-US',
  'fr-CA',
  'fr-FR',
  'he-IL',
  'hi-IN',
  'id-ID',
  'it-IT',
  'ja-JP',
  'ko-KR',
  'ms-MY',
  'nl-NL',
  'pl-PL',
  'pt-BR',
  'pt-PT',
  'ru-RU',
  'th-TH',
  'tr-TR',
  'uk-UA',
  'ur-PK',
  'vi-VN',
  'zh-CN',
  'zh-TW',
];

const FALLBACK_LOCALE = 'en-US';

// Deprecated and alternative language subtags, with their canonical forms.
const LANGUAGE_ALIASES = new Map([
  ['cmn', 'zh'],
  ['in', 'id'],
  ['iw', 'he'],
  ['jw', 'jv'],
  ['no', 'nb'],
  ['tl', 'fil'],
]);

// Distinct languages that match each other. Hong Kong Cantonese is zh-HK on
// iOS and yue-Hant-HK on Android, and neither recognizer has Nynorsk.
const LANGUAGE_GROUPS = new Map([
  ['nn', 'nb'],
  ['yue', 'zh'],
]);

const CHINESE_SCRIPT_BY_REGION = {
  CN: 'Hans',
  HK: 'Hant',
  MO: 'Hant',
  TW: 'Hant',
};

// For a speaker in `regions`, each of `fallbacks`, best first, is closer than
// the language's default region.
const REGION_FALLBACKS = [
  {
    language: 'en',
    regions: 'AU GH IE IN KE MT NG NZ PK SG TZ ZA'.split(' '),
    fallbacks: ['GB'],
  },
  {
    language: 'es',
    regions:
      '419 AR BO CL CO CR CU DO EC GT HN MX NI PA PE PR PY SV US UY VE'.split(
        ' ',
      ),
    fallbacks: ['419', 'MX', 'US'],
  },
  {
    language: 'pt',
    regions: 'AO CH CV FR GW LU MO MZ ST TL'.split(' '),
    fallbacks: ['PT'],
  },
  { language: 'zh', regions: ['MO'], fallbacks: ['HK'] },
];

const LANGUAGES = new Map(
  Object.entries(localeNames.languages).map(
    ([code, [defaultScript, defaultRegion, nativeName, ...names]]) => [
      code,
      { defaultScript, defaultRegion, nativeName, names },
    ],
  ),
);

// A BCP 47 extension ("-u-nu-latn") or an ICU keyword list ("@numbers=latn").
const EXTENSION_SUFFIX = /(-[a-z]-|@).*/;
const SCRIPT_SUBTAG = /^[a-z]{4}$/;
const REGION_SUBTAG = /^([a-z]{2}|\d{3})$/;

/** Returns the canonical lower-case language subtag: "he" for "iw_IL". */
export function getLanguageCode(tag) {
  return parseTag(tag).language;
}

/**
 * Returns the element of `supportedTags` closest to the first of
 * `preferredTags` whose language is supported. Falls back to English, then to
 * the first element, and returns null only when `supportedTags` is empty.
 */
export function findClosestLocale(preferredTags, supportedTags) {
  const supportedLocales = supportedTags.map(parseTag);
  for (const preferred of [...preferredTags, FALLBACK_LOCALE].map(parseTag)) {
    const candidates = supportedLocales.filter(
      locale => getLanguageGroup(locale) === getLanguageGroup(preferred),
    );
    if (candidates.length > 0) {
      return selectClosestCandidate(preferred, candidates).tag;
    }
  }
  return supportedTags[0] ?? null;
}

/**
 * Returns the display names of `tag` in `interfaceLanguage`. `regionName` also
 * holds the script and variants, as in "India (Translit)", and is null when
 * `tag` has only a language. A subtag without a bundled name is shown as its code.
 */
export function describeLocale(tag, interfaceLanguage) {
  const { language, script, region, variants } = parseTag(tag);
  const nameIndex = localeNames.interfaceLanguages.indexOf(interfaceLanguage);
  const languageEntry = LANGUAGES.get(language);
  const qualifiers = [
    localeNames.regions[region]?.[nameIndex] ?? region,
    localeNames.scripts[script]?.[nameIndex] ?? script,
    ...variants.map(capitalizeSubtag),
  ].filter(Boolean);

  return {
    languageCode: language,
    nativeName: languageEntry?.nativeName ?? language,
    languageName: languageEntry?.names[nameIndex] ?? language,
    regionName: formatQualifiers(qualifiers),
  };
}

/** Accepts any letter case and Java's separators, as in "zh_TW_#Hant". */
function parseTag(tag) {
  const [language, ...subtags] = tag
    .toLowerCase()
    .replace(/[_#]+/g, '-')
    .replace(EXTENSION_SUFFIX, '')
    .split('-');
  const script = subtags.find(subtag => SCRIPT_SUBTAG.test(subtag));
  const region = subtags.find(subtag => REGION_SUBTAG.test(subtag));

  return {
    tag,
    language: LANGUAGE_ALIASES.get(language) ?? language,
    script: script && capitalizeSubtag(script),
    region: region?.toUpperCase(),
    variants: subtags.filter(subtag => subtag !== script && subtag !== region),
  };
}

function selectClosestCandidate(preferred, candidates) {
  // In descending priority. A criterion that no candidate meets is skipped.
  const criteria = [
    locale => locale.tag === preferred.tag,
    locale => inferScript(locale) === inferScript(preferred),
    ...listClosestRegions(preferred).map(
      region => locale => locale.region === region,
    ),
    locale => locale.language === preferred.language,
    locale => locale.region === getDefaultRegion(preferred),
    locale => locale.variants.join() === preferred.variants.join(),
    locale => locale.region === undefined,
  ];

  let remaining = candidates;
  for (const criterion of criteria) {
    const matches = remaining.filter(criterion);
    if (matches.length > 0) {
      remaining = matches;
    }
  }
  return remaining[0];
}

function getLanguageGroup({ language }) {
  return LANGUAGE_GROUPS.get(language) ?? language;
}

function inferScript(locale) {
  const regionalScript =
    getLanguageGroup(locale) === 'zh'
      ? CHINESE_SCRIPT_BY_REGION[locale.region]
      : undefined;
  return (
    locale.script ??
    regionalScript ??
    LANGUAGES.get(locale.language)?.defaultScript
  );
}

function getDefaultRegion({ language, script }) {
  const isTraditionalChinese = language === 'zh' && script === 'Hant';
  return isTraditionalChinese ? 'TW' : LANGUAGES.get(language)?.defaultRegion;
}

function listClosestRegions({ language, region }) {
  const rule = REGION_FALLBACKS.find(
    entry => entry.language === language && entry.regions.includes(region),
  );
  return [region, ...(rule?.fallbacks ?? [])];
}

function formatQualifiers([first = null, ...rest]) {
  return rest.length > 0 ? `${first} (${rest.join(', ')})` : first;
}

function capitalizeSubtag(subtag) {
  return subtag.charAt(0).toUpperCase() + subtag.slice(1);
}
