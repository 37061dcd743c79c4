import { expect } from '@playwright/test';
import {
  dictateSampleMessage,
  getWordButton,
  selectWord,
} from '../support/composeActions';

async function selectWrongWord(app) {
  await dictateSampleMessage(app);
  await selectWord(app, app.sample.wrongWord);
}

export const FIX_WORDS_STATES = [
  {
    name: 'fix-words-nothing-selected',
    async runSteps(app) {
      await dictateSampleMessage(app);
      await app.tapButton('fixWords.title');
      await expect(app.overlay.getButton('fixWords.sayAgain')).toBeDisabled();
    },
  },
  {
    name: 'fix-words-word-selected',
    isMain: true,
    async runSteps(app) {
      await selectWrongWord(app);
      await expect(app.overlay.getButton('fixWords.sayAgain')).toBeEnabled();
    },
  },
  {
    name: 'fix-words-range-selected',
    async runSteps(app) {
      const [firstWord, secondWord] = app.sample.message.split(' ');
      await dictateSampleMessage(app);
      await selectWord(app, firstWord);
      await app.overlay.tapButton('fixWords.selectMore');
      // react-native-web drops accessibilityState, so only the color shows it.
      const selectedColor = await getWordButton(app, firstWord).evaluate(
        button => window.getComputedStyle(button).backgroundColor,
      );
      await expect(getWordButton(app, secondWord)).toHaveCSS(
        'background-color',
        selectedColor,
      );
    },
  },
  {
    name: 'fix-words-listening',
    async runSteps(app) {
      await selectWrongWord(app);
      await app.startDictation(app.overlay.getButton('fixWords.sayAgain'));
      await app.emitPartialResult(app.sample.correctWord);
      await app.overlay.expectLiteralText(app.sample.correctWord);
    },
  },
  {
    name: 'fix-words-no-speech',
    isMain: true,
    async runSteps(app) {
      await selectWrongWord(app);
      await app.startDictation(app.overlay.getButton('fixWords.sayAgain'));
      await app.evaluateFakes(({ speech }) => speech.emitError('no-speech'));
      await app.overlay.expectText('speechErrors.no-speech.title');
    },
  },
  {
    name: 'fix-words-redo-offered',
    isMain: true,
    async runSteps(app) {
      await selectWrongWord(app);
      await app.overlay.tapButton('common.delete');
      await app.overlay.tapButton('compose.undo');
      await expect(app.overlay.getButton('compose.redo')).toBeVisible();
    },
  },
  {
    name: 'fix-words-long-text',
    async runSteps(app) {
      await app.messageInput.fill(`${app.sample.message}. `.repeat(12));
      await app.tapButton('fixWords.title');
      const wordButtons = getWordButton(app, app.sample.wrongWord);
      await expect(wordButtons.first()).toBeInViewport();
      await expect(wordButtons.last()).not.toBeInViewport();
    },
  },
];
