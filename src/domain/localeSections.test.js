import { buildLocaleSections, searchLocaleSections } from './localeSections';

function buildSections(options) {
  return buildLocaleSections({
    recentLocales: ['en-US'],
    deviceLocales: ['pt-PT', 'es-ES', 'en-US', 'de-DE', 'es-MX', 'fr-FR'],
    interfaceLanguage: 'en',
    ...options,
  });
}

function getTagsBySection(sections) {
  return Object.fromEntries(
    sections.map(({ key, data }) => [key, data.map(({ tag }) => tag)]),
  );
}

describe('buildLocaleSections', () => {
  test('lists the recent section before the device section', () => {
    expect(buildSections().map(({ key }) => key)).toEqual(['recent', 'device']);
  });

  test('lists each recent locale once, in the given order', () => {
    const sections = buildSections({
      recentLocales: ['pt-PT', 'de-DE', 'pt-PT'],
      deviceLocales: ['de-DE', 'fr-FR', 'pt-PT'],
    });
    expect(getTagsBySection(sections)).toEqual({
      recent: ['pt-PT', 'de-DE'],
      device: ['fr-FR'],
    });
  });

  test('lists a locale once that the device reports twice', () => {
    const sections = buildSections({ deviceLocales: ['fr-FR', 'fr-FR'] });
    expect(getTagsBySection(sections).device).toEqual(['fr-FR']);
  });

  test.each([
    ['en', ['fr-FR', 'de-DE', 'pt-PT', 'es-MX', 'es-ES']],
    ['es', ['de-DE', 'es-ES', 'es-MX', 'fr-FR', 'pt-PT']],
  ])('sorts by language and region name in %s', (interfaceLanguage, tags) => {
    const sections = buildSections({ interfaceLanguage });
    expect(getTagsBySection(sections).device).toEqual(tags);
  });

  test('keeps a locale without a region or a bundled name', () => {
    const sections = buildSections({ deviceLocales: ['qaa', 'fr-FR', 'fr'] });
    expect(getTagsBySection(sections).device).toEqual(['fr', 'fr-FR', 'qaa']);
  });

  test('offers common locales when the device lists none', () => {
    expect(getTagsBySection(buildSections({ deviceLocales: [] }))).toEqual({
      recent: ['en-US'],
      common: expect.arrayContaining(['ar-EG', 'es-ES', 'fr-FR', 'pt-BR']),
    });
  });
});

describe('searchLocaleSections', () => {
  const searchTags = query =>
    getTagsBySection(searchLocaleSections(buildSections(), query));

  test.each([
    ['the name in the interface language', 'german', ['de-DE']],
    ['the native name', 'Deutsch', ['de-DE']],
    ['a name without its case and accents', 'FRANCAIS', ['fr-FR']],
    ['the region', 'mexico', ['es-MX']],
    ['the region and the language', 'spain spanish', ['es-ES']],
    ['the tag', 'pt-pt', ['pt-PT']],
  ])('matches %s', (_, query, tags) => {
    expect(searchTags(query)).toEqual({ device: tags });
  });

  test('also searches the recent locales', () => {
    expect(searchTags('english')).toEqual({ recent: ['en-US'] });
  });

  test('keeps every locale for a blank query', () => {
    expect(searchTags('  ')).toEqual(getTagsBySection(buildSections()));
  });

  test('returns no section when nothing matches', () => {
    expect(searchLocaleSections(buildSections(), 'klingon')).toEqual([]);
  });
});
