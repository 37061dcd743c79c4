import { describeLocale } from './localeDescription';
import { COMMON_LOCALES } from './locales';
import { createSearchMatcher, normalizeSearchText } from './search';

function createOption(tag, interfaceLanguage) {
  const description = describeLocale(tag, interfaceLanguage);
  const { nativeName, languageName, regionName } = description;
  return {
    ...description,
    tag,
    searchText: normalizeSearchText(
      [nativeName, languageName, regionName, tag].join(' '),
    ),
  };
}

/**
 * The language list: `recentLocales` in their order, then the device's other
 * locales by name, or the common ones if the device lists none.
 */
export function buildLocaleSections({
  recentLocales,
  deviceLocales,
  interfaceLanguage,
}) {
  const hasDeviceLocales = deviceLocales.length > 0;
  const collator = new Intl.Collator(interfaceLanguage);
  const createOptions = tags =>
    [...new Set(tags)].map(tag => createOption(tag, interfaceLanguage));
  const otherTags = (hasDeviceLocales ? deviceLocales : COMMON_LOCALES).filter(
    tag => !recentLocales.includes(tag),
  );

  return [
    { key: 'recent', data: createOptions(recentLocales) },
    {
      key: hasDeviceLocales ? 'device' : 'common',
      data: createOptions(otherTags).sort(
        (first, second) =>
          collator.compare(first.languageName, second.languageName) ||
          collator.compare(first.regionName ?? '', second.regionName ?? ''),
      ),
    },
  ];
}

export function searchLocaleSections(sections, query) {
  const matchesQuery = createSearchMatcher(query);
  return sections
    .map(({ key, data }) => ({
      key,
      data: data.filter(option => matchesQuery(option.searchText)),
    }))
    .filter(({ data }) => data.length > 0);
}
