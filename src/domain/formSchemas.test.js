import {
  createKeySchema,
  fillInSchema,
  phraseSchema,
  replacementSchema,
} from './formSchemas';

const REQUIRED = { code: 'required' };

/** Returns the error message of each invalid field, by field path. */
function collectErrors(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    return Object.fromEntries(
      error.inner.map(({ path, message }) => [path, message]),
    );
  }
}

describe('phraseSchema', () => {
  const validatePhrase = fields =>
    collectErrors(phraseSchema, { title: '', body: 'Hi', ...fields });

  test.each([
    ['no title', { title: '' }],
    ['a title of 100 characters', { title: 'a'.repeat(100) }],
    ['a body of 1 character', { body: 'a' }],
    ['a body of 4000 characters', { body: 'a'.repeat(4000) }],
    ['50 placeholders', { body: '** '.repeat(50) }],
  ])('accepts %s', (_, fields) => {
    expect(validatePhrase(fields)).toEqual({});
  });

  test.each([
    ['an empty body', 'body', '', REQUIRED],
    ['a whitespace-only body', 'body', ' \n\u00a0', REQUIRED],
    [
      'a body of 4001 characters',
      'body',
      'a'.repeat(4001),
      { code: 'tooLong', count: 4000 },
    ],
    [
      '51 placeholders',
      'body',
      '** '.repeat(51),
      { code: 'tooManyPlaceholders', count: 50 },
    ],
    [
      'a title of 101 characters',
      'title',
      'a'.repeat(101),
      { code: 'tooLong', count: 100 },
    ],
  ])('rejects %s', (_, name, value, error) => {
    expect(validatePhrase({ [name]: value })).toEqual({ [name]: error });
  });

  test('trims the title but not the body', () => {
    expect(phraseSchema.cast({ title: ' Order ', body: ' Hi\n' })).toEqual({
      title: 'Order',
      body: ' Hi\n',
    });
  });
});

describe('replacementSchema', () => {
  const validateRule = fields =>
    collectErrors(replacementSchema, {
      spoken: 'banana',
      replacement: 'meeting',
      ...fields,
    });

  test.each([
    ['spoken text of 1 character', { spoken: 'a' }],
    ['spoken text of 100 characters', { spoken: 'a'.repeat(100) }],
    ['an empty replacement', { replacement: '' }],
    ['a replacement of 1000 characters', { replacement: 'a'.repeat(1000) }],
  ])('accepts %s', (_, fields) => {
    expect(validateRule(fields)).toEqual({});
  });

  test.each(['', '   '])('rejects the spoken text %j', spoken => {
    expect(validateRule({ spoken })).toEqual({ spoken: REQUIRED });
  });

  test.each([
    ['spoken', 100],
    ['replacement', 1000],
  ])('rejects %s text over %i characters', (name, count) => {
    expect(validateRule({ [name]: 'a'.repeat(count + 1) })).toEqual({
      [name]: { code: 'tooLong', count },
    });
  });

  test('trims the spoken text but not the replacement', () => {
    expect(
      replacementSchema.cast({ spoken: ' new line ', replacement: '\n' }),
    ).toEqual({ spoken: 'new line', replacement: '\n' });
  });
});

describe('fillInSchema', () => {
  test('rejects each empty or whitespace-only value', () => {
    expect(
      collectErrors(fillInSchema, { placeholderValues: ['', 'Ana', ' '] }),
    ).toEqual({
      'placeholderValues[0]': REQUIRED,
      'placeholderValues[2]': REQUIRED,
    });
  });

  test('keeps values exactly as typed', () => {
    const values = { placeholderValues: [' Ana ', '007', '**'] };
    expect(fillInSchema.validateSync(values)).toEqual(values);
  });
});

describe('createKeySchema', () => {
  function validateKey({
    label = 'Work',
    passphrase = 'correct horse',
    repeatedPassphrase = passphrase,
    isExistingKey = false,
  }) {
    return collectErrors(
      createKeySchema({ otherLabels: ['Fam\u00edlia'], isExistingKey }),
      { label, passphrase, repeatedPassphrase },
    );
  }

  test.each([
    ['a label of 1 character', { label: 'a' }],
    ['a label of 40 characters', { label: 'a'.repeat(40) }],
    ['a label that differs by an accent', { label: 'Familia' }],
    ['a passphrase of 8 characters', { passphrase: '12345678' }],
    [
      'a repetition in another normalization form',
      {
        passphrase: 'caf\u00e9 forte',
        repeatedPassphrase: 'cafe\u0301 forte',
      },
    ],
    [
      'an empty passphrase for an existing key',
      { passphrase: '', isExistingKey: true },
    ],
  ])('accepts %s', (_, fields) => {
    expect(validateKey(fields)).toEqual({});
  });

  test.each(['', '  '])('rejects the label %j', label => {
    expect(validateKey({ label })).toEqual({ label: REQUIRED });
  });

  test('rejects a label of 41 characters', () => {
    expect(validateKey({ label: 'a'.repeat(41) })).toEqual({
      label: { code: 'tooLong', count: 40 },
    });
  });

  test.each([
    ['nothing', 'Fam\u00edlia'],
    ['case', 'FAM\u00cdLIA'],
    ['normalization form', 'Fami\u0301lia'],
    ['outer whitespace', ' Fam\u00edlia '],
  ])('rejects a label that differs from another in %s', (_, label) => {
    expect(validateKey({ label })).toEqual({
      label: { code: 'duplicateLabel' },
    });
  });

  test.each([
    ['an empty passphrase for a new key', { passphrase: '' }],
    ['7 characters', { passphrase: '1234567' }],
    ['7 emoji', { passphrase: '😀'.repeat(7) }],
    ['7 decomposed letters', { passphrase: 'e\u0301'.repeat(7) }],
    [
      '7 characters for an existing key',
      { passphrase: '1234567', isExistingKey: true },
    ],
  ])('rejects %s as too short', (_, fields) => {
    expect(validateKey(fields)).toEqual({
      passphrase: { code: 'tooShort', count: 8 },
    });
  });

  test.each([' 12345678', '12345678 ', '12345678\n', '\u00a012345678'])(
    'rejects the outer whitespace of %j',
    passphrase => {
      expect(validateKey({ passphrase })).toEqual({
        passphrase: { code: 'outerWhitespace' },
      });
    },
  );

  test.each([
    ['differs in case', { repeatedPassphrase: 'Correct horse' }],
    ['is empty', { repeatedPassphrase: '' }],
    [
      'is the only one entered for an existing key',
      { passphrase: '', repeatedPassphrase: '12345678', isExistingKey: true },
    ],
  ])('rejects a repeated passphrase that %s', (_, fields) => {
    expect(validateKey(fields)).toEqual({
      repeatedPassphrase: { code: 'passphraseMismatch' },
    });
  });
});
