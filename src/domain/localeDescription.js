// scripts/generate-locale-names.mjs writes the imported tables.
import localeNames from './localeNames.json';
import { capitalizeSubtag, parseTag } from './localeTag';

export const LANGUAGES = new Map(
  Object.entries(localeNames.languages).map(
    ([code, [defaultScript, defaultRegion, nativeName, ...names]]) => [
      code,
      { defaultScript, defaultRegion, nativeName, names },
    ],
  ),
);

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

function formatQualifiers([first = null, ...rest]) {
  return rest.length > 0 ? `${first} (${rest.join(', ')})` : first;
}
