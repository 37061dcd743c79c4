import { array, boolean, object, string } from 'yup';
import {
  MAX_KEY_LABEL_LENGTH,
  MAX_OUTGOING_LENGTH,
  MAX_PHRASE_BODY_LENGTH,
  MAX_PHRASE_TITLE_LENGTH,
  MAX_PLACEHOLDER_COUNT,
  MAX_REPLACEMENT_LENGTH,
  MAX_SPOKEN_LENGTH,
  MIN_PASSPHRASE_LENGTH,
} from './limits';
import { countPlaceholders } from './placeholders';
import { isBlank } from './text';
import { foldText } from './textFolding';

// Each error message is `{ code, count }`, translated by the field showing it.

function createTest(code, test, count) {
  return { name: code, message: { code, count }, test };
}

function createTextSchema(maxLength) {
  return string().max(maxLength, { code: 'tooLong', count: maxLength });
}

function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).test(
    createTest('required', text => !isBlank(text)),
  );
}

export const phraseSchema = object({
  title: createTextSchema(MAX_PHRASE_TITLE_LENGTH).trim(),
  body: createRequiredTextSchema(MAX_PHRASE_BODY_LENGTH).test(
    createTest(
      'tooManyPlaceholders',
      body => countPlaceholders(body) <= MAX_PLACEHOLDER_COUNT,
      MAX_PLACEHOLDER_COUNT,
    ),
  ),
});

export const replacementSchema = object({
  spoken: createRequiredTextSchema(MAX_SPOKEN_LENGTH).trim(),
  replacement: createTextSchema(MAX_REPLACEMENT_LENGTH),
  wholeWord: boolean(),
  enabled: boolean(),
});

export const fillInSchema = object({
  placeholderValues: array(createRequiredTextSchema(MAX_OUTGOING_LENGTH)),
});

/** For an existing key, an empty passphrase keeps the stored one. */
export function createKeySchema({ otherLabels, isExistingKey }) {
  const foldedLabels = otherLabels.map(label => foldText(label));
  const hasValidLength = passphrase =>
    (isExistingKey && passphrase === '') ||
    [...passphrase.normalize()].length >= MIN_PASSPHRASE_LENGTH;

  return object({
    label: createRequiredTextSchema(MAX_KEY_LABEL_LENGTH)
      .trim()
      .test(
        createTest(
          'duplicateLabel',
          label => !foldedLabels.includes(foldText(label)),
        ),
      ),
    passphrase: string()
      .test(createTest('tooShort', hasValidLength, MIN_PASSPHRASE_LENGTH))
      .test(createTest('outerWhitespace', text => text === text.trim())),
    repeatedPassphrase: string().test(
      createTest(
        'passphraseMismatch',
        (text, { parent }) =>
          text.normalize() === parent.passphrase.normalize(),
      ),
    ),
  });
}
