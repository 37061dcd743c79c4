import { LANGUAGES } from './localeDescription';
import { parseTag } from './localeTag';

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
