import { countPlaceholders } from '../../src/domain/placeholders';
import { SCHEMA_VERSION } from '../../src/storage/storedFormat';

function createTimestamp(offsetMinutes) {
  return new Date(Date.UTC(2026, 0, 1, 0, offsetMinutes)).toISOString();
}

// Each builder completes a partial record so that lists keep the given order.
function buildPhrase(fields, index) {
  const createdAt = createTimestamp(-index);
  return {
    id: `phrase-${index}`,
    title: null,
    placeholderCount: countPlaceholders(fields.body),
    createdAt,
    updatedAt: createdAt,
    lastUsedAt: null,
    ...fields,
  };
}

function buildRule(fields, index) {
  return {
    id: `rule-${index}`,
    wholeWord: true,
    enabled: true,
    sortOrder: index,
    createdAt: createTimestamp(index),
    ...fields,
  };
}

function buildKey({ label }, index) {
  return { id: `key-${index}`, label, createdAt: createTimestamp(index) };
}

/** Returns the storage entries and keychain entries that hold the given data. */
export function buildStoredData({
  phrases = [],
  rules = [],
  keys = [],
  settings,
}) {
  const keyRecords = keys.map(buildKey);
  const values = [
    ...phrases.map(buildPhrase).map(record => [`phrase:${record.id}`, record]),
    ...rules.map(buildRule).map(record => [`replacement:${record.id}`, record]),
    ...keyRecords.map(record => [`key:${record.id}`, record]),
    ...(settings ? [['settings', settings]] : []),
  ];
  if (values.length > 0) {
    values.push(['schemaVersion', SCHEMA_VERSION]);
  }
  return {
    storageEntries: Object.fromEntries(
      values.map(([key, value]) => [key, JSON.stringify(value)]),
    ),
    passphrasesByKeyId: Object.fromEntries(
      keyRecords.map(({ id }, index) => [id, keys[index].passphrase]),
    ),
  };
}
