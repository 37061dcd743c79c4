import { ENDINGS } from '../domain/endings';
import { APPEARANCES } from '../domain/settings';

// Plain predicates rather than yup: they run on every stored record at load.
const isString = value => typeof value === 'string';
const isNullableString = value => value === null || isString(value);
const isBoolean = value => typeof value === 'boolean';

export const SCHEMA_VERSION = 1;

export const RECORD_FIELDS = {
  phrase: {
    id: isString,
    title: isNullableString,
    body: isString,
    placeholderCount: Number.isInteger,
    createdAt: isString,
    updatedAt: isString,
    lastUsedAt: isNullableString,
  },
  replacement: {
    id: isString,
    spoken: isString,
    replacement: isString,
    wholeWord: isBoolean,
    enabled: isBoolean,
    sortOrder: Number.isInteger,
    createdAt: isString,
  },
  key: { id: isString, label: isString, createdAt: isString },
};

export const SETTINGS_FIELDS = {
  recognitionLocale: isNullableString,
  recentLocales: value => Array.isArray(value) && value.every(isString),
  keepListening: isBoolean,
  defaultEnding: value => ENDINGS.includes(value),
  locationEnabled: isBoolean,
  appearance: value => APPEARANCES.includes(value),
};

/** Returns null if `json` is malformed. */
export function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Returns the names of the `fields` whose predicate rejects their value. */
export function findInvalidFields(object, fields) {
  return Object.keys(fields).filter(name => !fields[name](object?.[name]));
}
