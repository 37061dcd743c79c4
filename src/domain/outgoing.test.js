import fc from 'fast-check';
import { PROPERTY_OPTIONS, textArbitrary } from '../../test/textFixtures';
import {
  buildPlaintext,
  countExcessCharacters,
  getOutgoingLength,
} from './outgoing';

const PLAIN_DRAFT = { placeholderValues: [], ending: 'none', fix: null };

describe('buildPlaintext', () => {
  test('leaves the text unchanged without placeholders, ending or fix', () => {
    expect(buildPlaintext({ ...PLAIN_DRAFT, text: ' Hi.. \n' })).toBe(
      ' Hi.. \n',
    );
  });

  test('fills placeholders, then applies the ending, then appends the link', () => {
    const plaintext = buildPlaintext({
      text: 'Are you **',
      placeholderValues: ['here.'],
      ending: 'question',
      fix: { latitude: 1.5, longitude: -2 },
    });
    expect(plaintext).toBe(
      'Are you here?\nhttps://maps.google.com/?q=1.500000,-2.000000',
    );
  });

  test('ignores the values of deleted placeholders', () => {
    const draft = { text: 'Hi **', placeholderValues: ['Ana', '42'] };
    expect(buildPlaintext({ ...PLAIN_DRAFT, ...draft })).toBe('Hi Ana');
  });
});

describe('getOutgoingLength', () => {
  test('counts plaintext in UTF-16 code units', () => {
    expect(getOutgoingLength('é😀', false)).toBe(3);
  });

  test('counts the prefix and the base64 of salt, IV, ciphertext and tag', () => {
    expect(getOutgoingLength('hello', true)).toBe(73);
  });

  test('is 0 for an empty encrypted draft', () => {
    expect(getOutgoingLength('', true)).toBe(0);
  });
});

describe('countExcessCharacters', () => {
  test.each([
    [4000, 'a', false, 0],
    [4001, 'a', false, 1],
    [2001, '😀', false, 2],
    [2950, 'a', true, 0],
    [2951, 'a', true, 1],
    [40_000, 'a', true, 37_050],
    [1475, 'é', true, 0],
    [1476, 'é', true, 1],
    [984, '会', true, 1],
    [738, '😀', true, 2],
  ])(
    '%i × %s with isEncrypted %s has an excess of %i',
    (repeatCount, character, isEncrypted, expectedCount) => {
      const text = character.repeat(repeatCount);
      expect(countExcessCharacters(text, isEncrypted)).toBe(expectedCount);
    },
  );

  test('removing the excess makes any encrypted text fit', () => {
    fc.assert(
      fc.property(textArbitrary, suffix => {
        const text = 'a'.repeat(2940) + suffix;
        const fittingLength = text.length - countExcessCharacters(text, true);
        expect(
          getOutgoingLength(text.slice(0, fittingLength), true),
        ).toBeLessThanOrEqual(4000);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
