import { expect } from '@playwright/test';
import { getWordButton } from '../support/composeActions';
import { test } from '../support/fixtures';

async function pressKey(page, key, pressCount) {
  for (let index = 0; index < pressCount; index += 1) {
    await page.keyboard.press(key);
  }
}

test.beforeEach(({ app }) => app.launch());

test('a wrong word is corrected in four taps without the keyboard', async ({
  app,
  page,
}) => {
  await app.dictateText('meet at nine');

  for (const button of [
    app.getButton('fixWords.title'),
    getWordButton(app, 'nine'),
    app.overlay.getButton('fixWords.sayAgain'),
  ]) {
    await button.tap();
    await expect(page.locator(':is(input, textarea):focus')).toHaveCount(0);
  }
  await app.emitFinalResult('five');
  await app.overlay.tapButton('common.close');
  await app.waitForOverlayToClose();

  await expect(app.messageInput).toHaveValue('meet at five');
  await expect(app.messageInput).not.toBeFocused();
});

test.describe('after typing', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.messageInput.tap();
    await page.keyboard.type('meet at nine today');
    await pressKey(page, 'ArrowLeft', ' today'.length);
  });

  test('dictation is inserted at the cursor', async ({ app }) => {
    await app.dictateText('thirty');

    await expect(app.messageInput).toHaveValue('meet at nine thirty today');
  });

  test('a second dictation continues after the first', async ({ app }) => {
    await app.dictateText('thirty');
    await app.dictateText('sharp');

    await expect(app.messageInput).toHaveValue(
      'meet at nine thirty sharp today',
    );
  });

  test('dictation replaces the selection', async ({ app, page }) => {
    await pressKey(page, 'Shift+ArrowLeft', 'nine'.length);

    await app.dictateText('five');

    await expect(app.messageInput).toHaveValue('meet at five today');
  });
});
