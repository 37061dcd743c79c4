import { expect } from '@playwright/test';
import { DATASETS } from '../../dev/datasets';
import { encryptMessage } from '../../src/domain/encryption';
import { createWebCryptoService } from '../../test/fakes/webCryptoService';
import { pasteAndDecrypt } from '../support/decryptActions';

// The screen selects the first key by default.
const [SELECTED_KEY, OTHER_KEY] = DATASETS.sample().keys;

function encryptText(plaintext, { passphrase } = SELECTED_KEY) {
  const crypto = createWebCryptoService();
  return encryptMessage({ crypto, passphrase, plaintext });
}

async function decryptSampleMessage(app) {
  await pasteAndDecrypt(app, await encryptText(app.sample.message));
}

export const DECRYPT_STATES = [
  {
    name: 'decrypt-no-keys',
    parameters: { dataset: 'empty' },
    async runSteps(app) {
      await app.openTab('decrypt.title');
      await app.expectText('decrypt.noKeysTitle');
    },
  },
  {
    name: 'decrypt-empty',
    isMain: true,
    async runSteps(app) {
      await app.openTab('decrypt.title');
      await expect(app.getButton('decrypt.action')).toBeDisabled();
    },
  },
  {
    name: 'decrypt-decrypting',
    async runSteps(app) {
      await app.suspendFake('crypto', 'deriveKey');
      await decryptSampleMessage(app);
      await app.expectBusyButton('decrypt.action');
    },
  },
  {
    name: 'decrypt-one-result',
    isMain: true,
    async runSteps(app) {
      await decryptSampleMessage(app);
      await app.expectLiteralText(app.sample.message);
    },
  },
  {
    name: 'decrypt-several-results',
    async runSteps(app) {
      const copiedLines = [
        `[09/01, 10:15] Ana: ${await encryptText(app.sample.message)}`,
        `[09/01, 10:16] Ana: ${await encryptText('Bring the tickets')}`,
      ];
      await pasteAndDecrypt(app, copiedLines.join('\n'));
      await expect(app.getButton('decrypt.copy')).toHaveCount(2);
    },
  },
  {
    name: 'decrypt-wrong-key',
    async runSteps(app) {
      await pasteAndDecrypt(app, await encryptText('hello', OTHER_KEY));
      await app.expectText('decryptErrors.wrong-key.title');
    },
  },
  {
    name: 'decrypt-not-encrypted',
    async runSteps(app) {
      await pasteAndDecrypt(app, app.sample.message);
      await app.expectText('decryptErrors.not-encrypted.title');
    },
  },
  {
    name: 'decrypt-copied',
    async runSteps(app) {
      await decryptSampleMessage(app);
      await app.tapButton('decrypt.copy');
      await app.expectText('decrypt.copied');
    },
  },
];
