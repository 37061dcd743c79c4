import { expect } from '@playwright/test';
import { getMainControls, getWordButton } from '../support/composeActions';
import { test } from '../support/fixtures';

function expectFullyInViewport(control) {
  return expect(control).toBeInViewport({ ratio: 1 });
}

async function tapWithoutScrolling(control) {
  await expectFullyInViewport(control);
  await control.tap();
}

for (const variantName of ['small-large-text', 'arabic']) {
  test.describe(variantName, () => {
    test.use({ variantName });

    test('a message is dictated, corrected and sent with every control in view', async ({
      app,
    }) => {
      const { message, wrongWord, correctWord } = app.sample;
      await app.launch();

      await tapWithoutScrolling(app.getButton('dictation.start'));
      await app.emitFinalResult(message);

      await tapWithoutScrolling(app.getButton('fixWords.title'));
      // The word list is content, so it may scroll.
      await getWordButton(app, wrongWord).tap();
      await tapWithoutScrolling(app.overlay.getButton('fixWords.sayAgain'));
      await app.emitFinalResult(correctWord);
      await tapWithoutScrolling(app.overlay.getButton('common.close'));

      await Promise.all(getMainControls(app).map(expectFullyInViewport));
      await tapWithoutScrolling(app.getButton('endings.none.send'));
      await app.expectSentTexts([message.replace(wrongWord, correctWord)]);
    });
  });
}
