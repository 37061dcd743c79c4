import { DEFAULT_SETTINGS } from '../domain/settings';
import { SETTINGS_FIELDS, findInvalidFields, parseJson } from './storedFormat';

const SETTINGS_KEY = 'settings';

/** A missing or invalid setting takes its default; the latter sets `isCorrupt`. */
export async function readSettings(storage) {
  const storedValues = parseJson((await storage.getItem(SETTINGS_KEY)) ?? '{}');
  const values = { ...DEFAULT_SETTINGS, ...storedValues };
  const invalidFields = findInvalidFields(values, SETTINGS_FIELDS);
  for (const name of invalidFields) {
    values[name] = DEFAULT_SETTINGS[name];
  }
  return {
    values,
    isCorrupt: storedValues === null || invalidFields.length > 0,
  };
}

export function writeSettings(storage, settings) {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
