import { expect } from '@playwright/test';
import { tapSend } from '../support/composeActions';
import { test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.openTab('phrases.title');
});

test('a phrase is sent with its placeholders dictated', async ({ app }) => {
  await app.getLiteralText('Order ready').tap();
  await tapSend(app);
  const microphones = app.overlay.getButton('dictation.start');
  await app.dictateText('Marta.', microphones.first());
  await app.dictateText('42', microphones.last());
  await app.overlay.tapButton('fillIn.continue');

  await app.expectSentTexts(['Hi Marta, your order 42 is ready']);
});

for (const variantName of ['light', 'arabic']) {
  test.describe(variantName, () => {
    test.use({ variantName });

    test('a swiped phrase is deleted after confirmation', async ({ app }) => {
      const phraseTitle = app.getLiteralText('Running late');

      await app.swipeRow(phraseTitle);
      await app.tapButton('common.delete');
      await app.overlay.tapButton('common.delete');
      await app.waitForOverlayToClose();

      await expect(phraseTitle).toBeHidden();
      await app.expectLiteralText('Order ready');
    });
  });
}
