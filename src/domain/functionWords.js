import { getLanguageCode } from './localeTag';
import { foldText } from './textFolding';

// One line each for articles, prepositions, conjunctions, pronouns and numerals.
// An entry that ends in an apostrophe is the first part of a contraction.
const FUNCTION_WORDS = {
  en: [
    'a an the',
    'about after at before by for from in into of on to until with without',
    'and as because but if or so than that then when where while',
    "he her him his it its me my our she their them they this us we you your he' it' she' that' they' we' you'",
    'one two three four five six seven eight nine ten eleven twelve',
  ],
  pt: [
    'a as o os um uma',
    'à às antes ao até com da das de depois do dos em na nas no nos para pela pelo por pra sem sobre',
    'como e então mas nem ou porque quando que se',
    'ela elas ele eles eu isso me meu minha nós seu sua te você vocês',
    'dois duas três quatro cinco seis sete oito nove dez onze doze',
  ],
  es: [
    'el la las lo los un una',
    'a al antes con de del desde después en hasta para por sin sobre',
    'como cuando ni o pero porque que si y',
    'él ella ellos eso le me mi nos nosotros qué se su te tu tú usted yo',
    'uno dos tres cuatro cinco seis siete ocho nueve diez once doce',
  ],
  fr: [
    "des du la le les un une l'",
    "à après au aux avant avec chez dans de en par pour sans sur d'",
    "car comme donc et mais ou parce puis quand que si qu'",
    "ça ce elle elles il ils je ma me mes moi mon nous on qui toi ton tu vous c' j' s'",
    'deux trois quatre cinq six sept huit neuf dix onze douze',
  ],
};

/** Whether `word` is a common word of `locale` that is rarely part of a name. */
export function isFunctionWord(word, locale) {
  const foldedWord = foldText(word);
  const lines = FUNCTION_WORDS[getLanguageCode(locale)] ?? [];
  return lines.some(line => line.split(' ').includes(foldedWord));
}
