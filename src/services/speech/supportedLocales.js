import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';

import { getLanguageCode } from '../../domain/localeTag';
import { LOCALE_QUERY_TIMEOUT_MS } from './timeouts';

// Android can omit languages that it recognizes only online, such as Arabic.
// Without the phone's own language, dictation would default to English.
function findOmittedLocales(tags) {
  if (Platform.OS !== 'android' || tags.length === 0) {
    return [];
  }
  const languageCodes = tags.map(getLanguageCode);
  return getLocales()
    .map(locale => locale.languageTag)
    .filter(tag => !languageCodes.includes(getLanguageCode(tag)));
}

/** Resolves to unique BCP-47 tags. Rejects on a native error or a timeout. */
export async function getSupportedLocales() {
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(
      () => reject(new Error('The locale query timed out.')),
      LOCALE_QUERY_TIMEOUT_MS,
    );
  });

  try {
    const locales = await Promise.race([Voice.getSupportedLocales(), timeout]);
    const tags = locales.filter(Boolean).map(tag => tag.replace(/_/g, '-'));
    return [...new Set([...tags, ...findOmittedLocales(tags)])];
  } finally {
    clearTimeout(timerId);
  }
}
