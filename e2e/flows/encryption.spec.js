import { expect } from '@playwright/test';
import {
  dictateSampleMessage,
  selectKey,
  tapSend,
} from '../support/composeActions';
import { pasteAndDecrypt } from '../support/decryptActions';
import { test } from '../support/fixtures';

test('an encrypted message decrypts with the same key', async ({ app }) => {
  await app.launch();
  await dictateSampleMessage(app);
  await selectKey(app, 'Family');
  await tapSend(app);
  await app.expectSentTexts([expect.stringMatching(/^ENC1:[A-Za-z0-9+/=]+$/)]);

  const [ciphertext] = await app.getSentTexts();
  await pasteAndDecrypt(app, ciphertext);

  await app.expectText('decrypt.resultLabel', { label: 'Family' });
  await app.expectLiteralText(app.sample.message);
});
