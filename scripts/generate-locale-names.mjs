// Writes src/domain/localeNames.json, because Hermes has neither
// Intl.DisplayNames nor Intl.Locale.
//
// Usage: node scripts/generate-locale-names.mjs
//
// The data comes from the Unicode CLDR (https://cldr.unicode.org) through
// Node's ICU. Copyright Unicode, Inc.; https://www.unicode.org/license.txt.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format } from 'prettier';

const OUTPUT_PATH = fileURLToPath(
  new URL('../src/domain/localeNames.json', import.meta.url),
);
const INTERFACE_LANGUAGES = ['en', 'pt', 'es', 'fr', 'ar'];

// The subtags of the locales that Apple's and Google's recognizers support.
const LANGUAGE_CODES = splitCodes(`
  af am ar az bg bn bs ca cs da de el en es et eu fa fi fil fr gl gu he hi hr hu
  hy id is it ja jv ka kk km kn ko lo lt lv mk ml mn mr ms my nb ne nl pa pl pt
  ro ru rw si sk sl sq sr ss st su sv sw ta te th tn tr ts uk ur uz ve vi wuu xh
  yue zh zu
`);
const REGION_CODES = splitCodes(`
  001 419 AE AL AM AR AT AU AZ BA BD BE BG BH BO BR CA CH CL CN CO CR CZ DE DK
  DO DZ EC EE EG ES ET FI FR GB GE GH GR GT HK HN HR HU ID IE IL IN IQ IR IS IT
  JO JP KE KH KR KW KZ LA LB LK LT LV MA MK MM MN MR MX MY NG NI NL NO NP NZ OM
  PA PE PH PK PL PR PS PT PY QA RO RS RU RW SA SE SG SI SK SV SY TH TN TR TW TZ
  UA US UY UZ VE VN YE ZA
`);
const SCRIPT_CODES = splitCodes('Cyrl Guru Hans Hant Latn');

// The long names, such as "Hong Kong SAR China", overflow a list row.
const SHORT_NAME_REGION_CODES = ['HK', 'PS'];

function splitCodes(text) {
  return text.trim().split(/\s+/);
}

function getDisplayName({ type, code, language }) {
  const style = SHORT_NAME_REGION_CODES.includes(code) ? 'short' : 'long';
  // Without 'en', a language that ICU lacks would fall back to the host locale.
  const locales = [language, 'en'];
  const name = new Intl.DisplayNames(locales, { type, style }).of(code);
  // This property excludes Georgian, which does not capitalize an initial letter.
  return name.replace(/^\p{Changes_When_Titlecased}/u, letter =>
    letter.toLocaleUpperCase(language),
  );
}

function getTranslatedNames(type, code) {
  return INTERFACE_LANGUAGES.map(language =>
    getDisplayName({ type, code, language }),
  );
}

function buildLanguageRow(code) {
  const { script, region } = new Intl.Locale(code).maximize();
  // ICU has no Wu locale, and Wu is written in Chinese characters.
  const language = code === 'wuu' ? 'zh' : code;
  const nativeName = getDisplayName({ type: 'language', code, language });
  return [script, region, nativeName, ...getTranslatedNames('language', code)];
}

function buildTable(codes, buildRow) {
  return Object.fromEntries(codes.map(code => [code, buildRow(code)]));
}

const localeNames = {
  interfaceLanguages: INTERFACE_LANGUAGES,
  languages: buildTable(LANGUAGE_CODES, buildLanguageRow),
  regions: buildTable(REGION_CODES, code => getTranslatedNames('region', code)),
  scripts: buildTable(SCRIPT_CODES, code => getTranslatedNames('script', code)),
};

await writeFile(
  OUTPUT_PATH,
  await format(JSON.stringify(localeNames), { filepath: OUTPUT_PATH }),
);
