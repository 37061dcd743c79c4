// Deprecated and alternative language subtags, with their canonical forms.
const LANGUAGE_ALIASES = new Map([
  ['cmn', 'zh'],
  ['in', 'id'],
  ['iw', 'he'],
  ['jw', 'jv'],
  ['no', 'nb'],
  ['tl', 'fil'],
]);

// A BCP 47 extension ("-u-nu-latn") or an ICU keyword list ("@numbers=latn").
const EXTENSION_SUFFIX = /(-[a-z]-|@).*/;
const SCRIPT_SUBTAG = /^[a-z]{4}$/;
const REGION_SUBTAG = /^([a-z]{2}|\d{3})$/;

/** Returns the canonical lower-case language subtag: "he" for "iw_IL". */
export function getLanguageCode(tag = '') {
  return parseTag(tag).language;
}

/** Accepts any letter case and Java's separators, as in "zh_TW_#Hant". */
export function parseTag(tag) {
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

export function capitalizeSubtag(subtag) {
  return subtag.charAt(0).toUpperCase() + subtag.slice(1);
}
