import { DEFAULT_SETTINGS } from '../domain/settings';
import { SETTINGS_FIELDS, parseStoredObject } from './storedFormat';

const SETTINGS_KEY = 'settings';

/** Resolves to null if the stored settings are unreadable. */
export async function readSettings(storage) {
  const json = await storage.getItem(SETTINGS_KEY);
  return json === null
    ? DEFAULT_SETTINGS
    : parseStoredObject(json, SETTINGS_FIELDS, DEFAULT_SETTINGS);
}

export function writeSettings(storage, settings) {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
