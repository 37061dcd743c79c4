import fc from 'fast-check';
import { describeLocale } from './localeDescription';
import { COMMON_LOCALES, findClosestLocale } from './locales';
import { getLanguageCode } from './localeTag';

const INTERFACE_LANGUAGES = ['en', 'pt', 'es', 'fr', 'ar'];

const APPLE_TAGS = splitTags(`
  ar-SA ca-ES cs-CZ da-DK de-AT de-CH de-DE el-GR en-AE en-AU en-CA en-GB en-ID
  en-IE en-IN en-NZ en-PH en-SA en-SG en-US en-ZA es-419 es-CL es-CO es-ES es-MX
  es-US fi-FI fr-BE fr-CA fr-CH fr-FR he-IL hi-IN hi-IN-translit hi-Latn hr-HR
  hu-HU id-ID it-CH it-IT ja-JP ko-KR ms-MY nb-NO nl-BE nl-NL pl-PL pt-BR pt-PT
  ro-RO ru-RU sk-SK sv-SE th-TH tr-TR uk-UA vi-VN wuu-CN yue-CN zh-CN zh-HK zh-TW
`);
const GOOGLE_TAGS = splitTags(`
  af-ZA am-ET ar-AE ar-BH ar-DZ ar-EG ar-IL ar-JO ar-KW ar-LB ar-MA ar-OM ar-PS
  ar-QA ar-SA ar-TN az-AZ bg-BG bn-BD bn-IN ca-ES cmn-Hans-CN cmn-Hans-HK
  cmn-Hant-TW cs-CZ da-DK de-DE el-GR en-001 en-AU en-CA en-GB en-GH en-IE en-IN
  en-KE en-NG en-NZ en-PH en-TZ en-US en-ZA es-AR es-BO es-CL es-CO es-CR es-DO
  es-EC es-ES es-GT es-HN es-MX es-NI es-PA es-PE es-PR es-PY es-SV es-US es-UY
  es-VE eu-ES fa-IR fi-FI fil-PH fr-CA fr-FR gl-ES gu-IN hi-IN hr-HR hu-HU hy-AM
  in-ID is-IS it-IT iw-IL ja-JP jv-ID ka-GE km-KH kn-IN ko-KR lo-LA lt-LT lv-LV
  ml-IN mr-IN ms-MY nb-NO ne-NP nl-NL pa-Guru-IN pl-PL pt-BR pt-PT ro-RO ru-RU
  si-LK sk-SK sl-SI sr-RS su-ID sv-SE sw sw-TZ ta-IN ta-LK ta-MY ta-SG te-IN
  th-TH tr-TR uk-UA ur-IN ur-PK vi-VN yue-Hant-HK zu-ZA
`);

function splitTags(text) {
  return text.trim().split(/\s+/);
}

describe('getLanguageCode', () => {
  test.each([
    ['pt-BR', 'pt'],
    ['PT_br', 'pt'],
    ['sw', 'sw'],
    ['cmn-Hans-CN', 'zh'],
    ['yue-Hant-HK', 'yue'],
    ['iw-IL', 'he'],
    ['in-ID', 'id'],
    ['tl-PH', 'fil'],
    ['no-NO', 'nb'],
    ['ar@numbers=latn', 'ar'],
  ])('maps %s to %s', (tag, expected) => {
    expect(getLanguageCode(tag)).toBe(expected);
  });
});

describe('findClosestLocale', () => {
  describe.each([
    // Preferred tag, expected Apple tag, expected Google tag.
    ['pt-PT', 'pt-PT', 'pt-PT'],
    ['EN_gb', 'en-GB', 'en-GB'],
    ['en', 'en-US', 'en-US'],
    ['en-NL', 'en-US', 'en-US'],
    ['en-PK', 'en-GB', 'en-GB'],
    ['en-u-ca-gregory', 'en-US', 'en-US'],
    ['fr-MA', 'fr-FR', 'fr-FR'],
    ['de-CH', 'de-CH', 'de-DE'],
    ['pt-AO', 'pt-PT', 'pt-PT'],
    ['pt-US', 'pt-BR', 'pt-BR'],
    ['es-AR', 'es-419', 'es-AR'],
    ['es-419', 'es-419', 'es-MX'],
    ['es-DE', 'es-ES', 'es-ES'],
    ['ar-MA-u-nu-latn', 'ar-SA', 'ar-MA'],
    ['he-IL', 'he-IL', 'iw-IL'],
    ['id', 'id-ID', 'in-ID'],
    ['tl-PH', 'en-US', 'fil-PH'],
    ['no', 'nb-NO', 'nb-NO'],
    ['nn-NO', 'nb-NO', 'nb-NO'],
    ['hi-US', 'hi-IN', 'hi-IN'],
    ['hi-Latn-IN', 'hi-Latn', 'hi-IN'],
    ['hi_IN_TRANSLIT', 'hi-IN-translit', 'hi-IN'],
    ['zh', 'zh-CN', 'cmn-Hans-CN'],
    ['zh-Hans-CN', 'zh-CN', 'cmn-Hans-CN'],
    ['zh-Hans-HK', 'zh-CN', 'cmn-Hans-HK'],
    ['zh-Hant-TW', 'zh-TW', 'cmn-Hant-TW'],
    ['zh_TW_#Hant', 'zh-TW', 'cmn-Hant-TW'],
    ['zh-Hant-US', 'zh-TW', 'cmn-Hant-TW'],
    ['zh-Hant-HK', 'zh-HK', 'yue-Hant-HK'],
    ['zh-MO', 'zh-HK', 'yue-Hant-HK'],
    ['yue', 'zh-HK', 'yue-Hant-HK'],
  ])('%s', (preferredTag, expectedAppleTag, expectedGoogleTag) => {
    test.each([
      ['Apple', expectedAppleTag, APPLE_TAGS],
      ['Google', expectedGoogleTag, GOOGLE_TAGS],
    ])(
      'matches the %s tag %s in either list order',
      (_name, expected, tags) => {
        const reversedTags = [...tags].reverse();

        expect(findClosestLocale([preferredTag], tags)).toBe(expected);
        expect(findClosestLocale([preferredTag], reversedTags)).toBe(expected);
      },
    );
  });

  test('keeps the spelling of the supported tag', () => {
    expect(findClosestLocale(['pt-BR'], ['pt_pt', 'pt_br'])).toBe('pt_br');
  });

  test('ranks the first preferred language above a later exact match', () => {
    expect(findClosestLocale(['fr-MA', 'en-US'], APPLE_TAGS)).toBe('fr-FR');
  });

  test('skips an unsupported preference', () => {
    expect(findClosestLocale(['eu-ES', 'es-ES'], APPLE_TAGS)).toBe('es-ES');
  });

  test('falls back to English', () => {
    expect(findClosestLocale(['eu-ES'], ['de-DE', 'en-GB'])).toBe('en-GB');
  });

  test('falls back to the first tag when English is unsupported', () => {
    expect(findClosestLocale([], ['de-DE', 'fr-FR'])).toBe('de-DE');
  });

  test('returns null when supportedTags is empty', () => {
    expect(findClosestLocale(['en-US'], [])).toBeNull();
  });

  test('returns a supported tag for any input', () => {
    const anyTag = fc.oneof(fc.string(), fc.constantFrom(...GOOGLE_TAGS));

    fc.assert(
      fc.property(
        fc.array(anyTag),
        fc.array(anyTag, { minLength: 1 }),
        (preferredTags, supportedTags) => {
          expect(supportedTags).toContain(
            findClosestLocale(preferredTags, supportedTags),
          );
        },
      ),
      { seed: 1 },
    );
  });
});

describe('describeLocale', () => {
  test.each([
    ['pt-BR', 'en', 'pt', 'Português', 'Portuguese', 'Brazil'],
    ['pt_br', 'pt', 'pt', 'Português', 'Português', 'Brasil'],
    ['es-419', 'es', 'es', 'Español', 'Español', 'Latinoamérica'],
    ['en-US', 'fr', 'en', 'English', 'Anglais', 'États-Unis'],
    ['fr-FR', 'ar', 'fr', 'Français', 'الفرنسية', 'فرنسا'],
    ['iw-IL', 'en', 'he', 'עברית', 'Hebrew', 'Israel'],
    ['ka-GE', 'en', 'ka', 'ქართული', 'Georgian', 'Georgia'],
    ['wuu-CN', 'en', 'wuu', '吴语', 'Wu Chinese', 'China'],
    ['sw', 'en', 'sw', 'Kiswahili', 'Swahili', null],
    ['cmn-Hans-HK', 'en', 'zh', '中文', 'Chinese', 'Hong Kong (Simplified)'],
    ['hi-Latn', 'en', 'hi', 'हिन्दी', 'Hindi', 'Latin'],
    ['hi-IN-translit', 'en', 'hi', 'हिन्दी', 'Hindi', 'India (Translit)'],
    ['qaa-Qaaa-XZ', 'en', 'qaa', 'qaa', 'qaa', 'XZ (Qaaa)'],
  ])(
    'describes %s in %s',
    (
      tag,
      interfaceLanguage,
      languageCode,
      nativeName,
      languageName,
      regionName,
    ) => {
      expect(describeLocale(tag, interfaceLanguage)).toEqual({
        languageCode,
        nativeName,
        languageName,
        regionName,
      });
    },
  );

  describe.each([
    ['Apple', APPLE_TAGS],
    ['Google', GOOGLE_TAGS],
    ['common', COMMON_LOCALES],
  ])('%s tags', (_name, tags) => {
    test.each(INTERFACE_LANGUAGES)(
      'have distinct descriptions in %s',
      language => {
        const descriptions = tags.map(tag => {
          const { languageName, regionName } = describeLocale(tag, language);
          return `${languageName} ${regionName}`;
        });

        expect([...new Set(descriptions)]).toEqual(descriptions);
      },
    );

    test.each(INTERFACE_LANGUAGES)(
      'have capitalized names, not codes, in %s',
      language => {
        const names = tags.flatMap(tag => {
          const { nativeName, languageName, regionName } = describeLocale(
            tag,
            language,
          );
          return [nativeName, languageName, regionName ?? ''];
        });
        const lowerCaseOrRegionCode = /^([a-zà-ÿ]|[A-Z]{2}\b|\d)/;

        expect(names.filter(name => lowerCaseOrRegionCode.test(name))).toEqual(
          [],
        );
      },
    );
  });
});
