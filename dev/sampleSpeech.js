const WORD_INTERVAL_MS = 220;

const SENTENCES = {
  ar: 'هل ستأتي إلى الاجتماع اليوم',
  de: 'Kommst du heute zum Treffen',
  en: 'Are you coming to the meeting today',
  es: 'Vienes a la reunión de hoy',
  fr: 'Tu viens à la réunion aujourd’hui',
  hi: 'क्या आप आज बैठक में आ रहे हैं',
  ja: '今日の会議に来ますか',
  pt: 'Você vem para a reunião hoje',
  zh: '你今天来开会吗',
};

/**
 * Makes the fake recognizer stream `speech.transcript`, or a sentence in the
 * recognition language, or fail with `speech.errorCode`.
 */
export function addSampleSpeech(speech) {
  const { start, cancel } = speech;
  let timer;
  let emittedWords = [];

  function emitResult() {
    clearInterval(timer);
    if (emittedWords.length > 0) {
      speech.emitFinal(emittedWords.join(' '));
    } else {
      speech.emitError(speech.errorCode || 'no-speech');
    }
  }

  function streamWords(words) {
    clearInterval(timer);
    emittedWords = [];
    timer = setInterval(() => {
      if (speech.errorCode || emittedWords.length === words.length) {
        emitResult();
        return;
      }
      emittedWords = words.slice(0, emittedWords.length + 1);
      speech.emitVolume(Math.min(emittedWords.at(-1).length / 7, 1));
      speech.emitPartial(emittedWords.join(' '));
    }, WORD_INTERVAL_MS);
  }

  Object.assign(speech, {
    start(locale) {
      const sentence =
        speech.transcript || (SENTENCES[locale.split('-')[0]] ?? SENTENCES.en);
      streamWords(sentence.split(' '));
      return start(locale);
    },
    stop: emitResult,
    cancel() {
      clearInterval(timer);
      cancel();
    },
  });
}
