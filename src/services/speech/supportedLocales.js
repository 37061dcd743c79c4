import Voice from '@react-native-voice/voice';

import { LOCALE_QUERY_TIMEOUT_MS } from './timeouts';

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
    return [...new Set(tags)];
  } finally {
    clearTimeout(timerId);
  }
}
