import { renderApp } from '../renderApp';
import { pressButton, typeText } from '../userActions';
import { openList } from './recordActions';

export const FAMILY_KEY = { label: 'Família', passphrase: 'correct horse' };
export const NEW_PASSPHRASE = 'battery staple';

/** Opens the Keys list, which holds FAMILY_KEY. */
export async function renderKeys() {
  const services = await renderApp({ keys: [FAMILY_KEY] });
  await openList('Keys');
  return services;
}

export async function enterPassphrase(passphrase, repetition = passphrase) {
  await typeText('Passphrase', passphrase);
  await typeText('Repeat passphrase', repetition);
}

export async function enterNewKey({
  label = 'Work',
  passphrase = NEW_PASSPHRASE,
  repetition,
} = {}) {
  await pressButton('Add key');
  await typeText('Label', label);
  await enterPassphrase(passphrase, repetition);
}

export function getPassphrases(secrets) {
  return [...secrets.entries.values()];
}
