import {
  compareByCreation,
  compareByRecentUse,
  compareBySortOrder,
  reorderRules,
} from './recordOrder';

const createTimestamp = day => new Date(Date.UTC(2026, 0, day)).toISOString();

function getSortedIds(records, compareRecords) {
  return [...records].sort(compareRecords).map(({ id }) => id);
}

test('compareByCreation sorts the oldest record first', () => {
  const records = [
    { id: 'new', createdAt: createTimestamp(10) },
    { id: 'old', createdAt: createTimestamp(9) },
  ];
  expect(getSortedIds(records, compareByCreation)).toEqual(['old', 'new']);
});

describe('compareByRecentUse', () => {
  const createPhrase = (id, { createdDay, usedDay }) => ({
    id,
    createdAt: createTimestamp(createdDay),
    lastUsedAt: usedDay ? createTimestamp(usedDay) : null,
  });

  test.each([
    [
      'the later use before the later creation',
      { createdDay: 1, usedDay: 9 },
      { createdDay: 2, usedDay: 8 },
    ],
    ['never-used phrases newest first', { createdDay: 2 }, { createdDay: 1 }],
    [
      'a use before an earlier creation',
      { createdDay: 1, usedDay: 3 },
      { createdDay: 2 },
    ],
    [
      'a new phrase before an earlier use',
      { createdDay: 3 },
      { createdDay: 1, usedDay: 2 },
    ],
  ])('sorts %s', (_, firstDays, secondDays) => {
    const phrases = [
      createPhrase('second', secondDays),
      createPhrase('first', firstDays),
    ];
    expect(getSortedIds(phrases, compareByRecentUse)).toEqual([
      'first',
      'second',
    ]);
  });
});

describe('rule order', () => {
  const createRules = sortOrders =>
    sortOrders.map((sortOrder, index) => ({
      id: 'abcd'[index],
      sortOrder,
      createdAt: createTimestamp(index + 1),
    }));

  function getOrderAfterMove(rules, index, offset) {
    const changedRules = reorderRules(rules, index, offset);
    const storedRules = rules.map(
      rule => changedRules.find(({ id }) => id === rule.id) ?? rule,
    );
    return getSortedIds(storedRules, compareBySortOrder).join('');
  }

  test('sortOrder is compared as a number', () => {
    const rules = createRules([10, 9]);
    expect(getSortedIds(rules, compareBySortOrder)).toEqual(['b', 'a']);
  });

  test('the older of two rules with one sortOrder is first', () => {
    const rules = createRules([0, 0]).reverse();
    expect(getSortedIds(rules, compareBySortOrder)).toEqual(['a', 'b']);
  });

  test.each([
    ['up', [0, 1, 2], 2, -1, 'acb'],
    ['down', [0, 1, 2], 0, 1, 'bac'],
    ['across gaps in sortOrder', [3, 7, 20], 1, 1, 'acb'],
    ['among equal sortOrder values', [0, 0, 0], 2, -1, 'acb'],
  ])('a rule moves %s', (_, sortOrders, index, offset, expectedOrder) => {
    const rules = createRules(sortOrders);
    expect(getOrderAfterMove(rules, index, offset)).toBe(expectedOrder);
  });

  test('a move returns only the rules whose sortOrder changes', () => {
    const changedRules = reorderRules(createRules([0, 1, 2, 3]), 1, 1);
    expect(changedRules.map(({ id }) => id)).toEqual(['c', 'b']);
  });

  test('a move does not mutate the given rules', () => {
    const rules = createRules([0, 1]);
    reorderRules(rules, 0, 1);
    expect(rules).toEqual(createRules([0, 1]));
  });

  test.each([
    ['the first rule up', 0, -1],
    ['the last rule down', 1, 1],
    ['a missing rule', -1, 1],
  ])('moving %s changes nothing', (_, index, offset) => {
    expect(reorderRules(createRules([0, 1]), index, offset)).toEqual([]);
  });
});
