import { createSearchMatcher, normalizeSearchText } from './search';

// Records are immutable, so each is normalized at most once.
const searchTextByPhrase = new WeakMap();

function getSearchText(phrase) {
  if (!searchTextByPhrase.has(phrase)) {
    searchTextByPhrase.set(
      phrase,
      normalizeSearchText(`${phrase.title ?? ''} ${phrase.body}`),
    );
  }
  return searchTextByPhrase.get(phrase);
}

export function searchPhrases(phrases, query) {
  const matchesQuery = createSearchMatcher(query);
  return phrases.filter(phrase => matchesQuery(getSearchText(phrase)));
}
