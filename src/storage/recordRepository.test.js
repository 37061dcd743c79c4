import { createFakeStorage } from '../../test/fakes/storage';
import { createRecordRepository } from './recordRepository';

const createdAt = '2026-01-01T00:00:00.000Z';
const RECORDS = {
  phrase: {
    id: 'a',
    title: null,
    body: 'Olá "**" 😀\n',
    placeholderCount: 1,
    createdAt,
    updatedAt: createdAt,
    lastUsedAt: null,
  },
  replacement: {
    id: 'a',
    spoken: 'um',
    replacement: '',
    wholeWord: true,
    enabled: false,
    sortOrder: 0,
    createdAt,
  },
  key: { id: 'a', label: 'Family', createdAt },
};

const serializePhrase = fields =>
  JSON.stringify({ ...RECORDS.phrase, ...fields });

function createRepository(recordType, entries) {
  const storage = createFakeStorage(entries);
  return { storage, ...createRecordRepository(storage, recordType) };
}

describe.each(Object.entries(RECORDS))('a %s', (recordType, record) => {
  test('is read back as written', async () => {
    const { readRecords, writeRecords } = createRepository(recordType);
    await writeRecords([record]);
    expect(await readRecords()).toEqual({
      records: [record],
      unreadableCount: 0,
    });
  });

  test.each(Object.keys(record))(
    'is unreadable if %s has the wrong type',
    async fieldName => {
      const { readRecords } = createRepository(recordType, {
        [`${recordType}:a`]: JSON.stringify({ ...record, [fieldName]: ['a'] }),
      });
      expect(await readRecords()).toEqual({ records: [], unreadableCount: 1 });
    },
  );
});

test('each record has its own storage key', async () => {
  const { storage, writeRecords } = createRepository('phrase');
  await writeRecords([RECORDS.phrase, { ...RECORDS.phrase, id: 'b' }]);
  expect([...storage.entries.keys()]).toEqual(['phrase:a', 'phrase:b']);
});

test('entries of other types are neither read nor counted', async () => {
  const { readRecords } = createRepository('key', {
    'phrase:a': serializePhrase(),
    keyboard: '{}',
    schemaVersion: '1',
  });
  expect(await readRecords()).toEqual({ records: [], unreadableCount: 0 });
});

test.each([
  ['truncated JSON', '{"id":"b","bo'],
  ['an empty string', ''],
  ['null', 'null'],
  ['an array', '[]'],
  ['a missing field', serializePhrase({ id: 'b', body: undefined })],
  ['the id of another record', serializePhrase({ id: 'a' })],
])('an entry with %s is skipped, counted and kept', async (_, json) => {
  const { storage, readRecords } = createRepository('phrase', {
    'phrase:b': json,
    'phrase:a': serializePhrase(),
  });
  expect(await readRecords()).toEqual({
    records: [RECORDS.phrase],
    unreadableCount: 1,
  });
  expect(storage.entries.get('phrase:b')).toBe(json);
});

test.each(['getAllKeys', 'getMany'])(
  'readRecords rejects when %s fails',
  async methodName => {
    const { storage, readRecords } = createRepository('phrase', {
      'phrase:a': serializePhrase(),
    });
    jest.spyOn(storage, methodName).mockRejectedValue(new Error('I/O error'));
    await expect(readRecords()).rejects.toThrow('I/O error');
  },
);

test('removeRecord removes only the entry of that type and id', async () => {
  const { storage, removeRecord } = createRepository('phrase', {
    'phrase:a': serializePhrase(),
    'phrase:ab': serializePhrase({ id: 'ab' }),
    'key:a': JSON.stringify(RECORDS.key),
  });
  await removeRecord('a');
  expect([...storage.entries.keys()]).toEqual(['phrase:ab', 'key:a']);
});
