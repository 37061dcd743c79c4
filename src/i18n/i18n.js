import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { getLanguageCode } from '../domain/localeTag';
import ar from './ar.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import pt from './pt.json';

export const TRANSLATIONS = { en, pt, es, fr, ar };

/** Uses the first of `languageTags` that has a translation, or English. */
export function createI18n(languageTags) {
  const i18n = createInstance({
    lng:
      languageTags.map(getLanguageCode).find(code => code in TRANSLATIONS) ??
      'en',
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, translation]) => [
        code,
        { translation },
      ]),
    ),
    initAsync: false,
    // Text is never rendered as HTML.
    interpolation: { escapeValue: false },
  });
  i18n.init();
  return i18n;
}
