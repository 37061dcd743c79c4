import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { openTab, pressElement, typeText } from '../userActions';

export const INPUT_LABEL = 'Encrypted message';
export const MATCHING_KEY = { label: 'K1', passphrase: 'correct horse' };
export const OTHER_KEY = { label: 'K2', passphrase: 'battery staple' };

// "hello" and "okay", encrypted with MATCHING_KEY by another implementation.
export const HELLO_MESSAGE =
  'ENC1:0IVQa+HJX7CdeWpbolywuumV66WWf8a/wfHZm5JtkbP9X7HBP+1DE3wDhWfSklcX9A==';
export const OKAY_MESSAGE =
  'ENC1:1xTU6u6pARjYfYaOYMdpJ2LrCkC6ngC23cj+XYE+G/EBh5Nk6RN6KVPc+4xNt1U8';

export async function renderDecrypt(keys = [MATCHING_KEY, OTHER_KEY]) {
  const services = await renderApp({ keys });
  await openTab('Decrypt');
  return services;
}

/** On iOS the tab, which comes later, has the same role and name. */
export function getDecryptButton() {
  return screen.getAllByRole('button', { name: 'Decrypt' })[0];
}

/** Web Crypto runs in real time, while `timeout` counts fake time. */
export function waitForCrypto(assertion) {
  return waitFor(assertion, { timeout: 60_000 });
}

export async function pressDecrypt() {
  await pressElement(getDecryptButton());
  await waitForCrypto(() => expect(getDecryptButton()).not.toBeBusy());
}

export async function decryptText(text) {
  await typeText(INPUT_LABEL, text);
  await pressDecrypt();
}
