/** A message in each interface language, with one word to correct in it. */
export const SAMPLE_TEXTS = {
  en: {
    message: 'Can we meet at nine by the station',
    wrongWord: 'nine',
    correctWord: 'five',
  },
  pt: {
    message: 'Podemos nos encontrar às nove na estação',
    wrongWord: 'nove',
    correctWord: 'cinco',
  },
  es: {
    message: 'Nos vemos a las nueve en la estación',
    wrongWord: 'nueve',
    correctWord: 'cinco',
  },
  fr: {
    message: 'On se retrouve à neuf heures à la gare',
    wrongWord: 'neuf',
    correctWord: 'cinq',
  },
  ar: {
    message: 'هل نلتقي في الساعة التاسعة عند المحطة',
    wrongWord: 'التاسعة',
    correctWord: 'الخامسة',
  },
};
