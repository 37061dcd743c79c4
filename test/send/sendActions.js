import { Buffer } from 'node:buffer';
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { renderDraft } from '../compose/composeActions';
import { MATCHING_KEY, waitForCrypto } from '../decrypt/decryptActions';
import { pressButton, pressRadio, pressSwitch, typeText } from '../userActions';

export const ORDER_TEMPLATE = 'Hi **, your order ** is ready';
export const SAMPLE_MAP_LINK = 'https://maps.google.com/?q=38.722252,-9.139337';
export const MESSENGER_NOTICE = 'The messenger app is required';

/** Like `renderDraft`, with location sharing enabled and the chip on. */
export async function renderLocationDraft(text, data) {
  const services = await renderDraft(text, {
    ...data,
    settings: { locationEnabled: true },
  });
  await pressSwitch('Location');
  return services;
}

export async function selectKey(label) {
  await pressButton(/^Key: /);
  await pressRadio(label);
}

export async function typePlaceholderValues(...values) {
  for (const [index, value] of values.entries()) {
    await typeText(new RegExp(`^Blank ${index + 1}:`), value);
  }
}

export function getPlaceholderValues() {
  return screen
    .getAllByLabelText(/^Blank \d+:/)
    .map(({ props }) => props.value);
}

/** Presses the button `name` and waits until the encryption has ended. */
export async function sendEncrypted(name = 'Send') {
  await pressButton(name);
  await waitForCrypto(() =>
    expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0),
  );
}

/** Decrypts an `ENC1:` message without the app's code. */
export function decryptMessage(message, { passphrase } = MATCHING_KEY) {
  expect(message).toMatch(/^ENC1:[A-Za-z0-9+/]+={0,2}$/);
  const bytes = Buffer.from(message.slice('ENC1:'.length), 'base64');
  const salt = bytes.subarray(0, 16);
  const iv = bytes.subarray(16, 28);
  const key = pbkdf2Sync(passphrase, salt, 100_000, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, iv);
  decipher.setAuthTag(bytes.subarray(-16));
  return Buffer.concat([
    decipher.update(bytes.subarray(28, -16)),
    decipher.final(),
  ]).toString();
}
