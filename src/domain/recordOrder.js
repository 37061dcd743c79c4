// ISO timestamps in UTC sort by code unit, which avoids parsing and collation.
function compareTimestamps(first, second) {
  return Number(first > second) - Number(first < second);
}

export function compareByCreation(first, second) {
  return compareTimestamps(first.createdAt, second.createdAt);
}

export function compareByRecentUse(first, second) {
  return compareTimestamps(
    second.lastUsedAt ?? second.createdAt,
    first.lastUsedAt ?? first.createdAt,
  );
}

export function compareBySortOrder(first, second) {
  return first.sortOrder - second.sortOrder || compareByCreation(first, second);
}

/**
 * Moves the rule at `index` of the sorted `rules` by `offset` and returns the
 * rules whose sortOrder changes.
 */
export function reorderRules(rules, index, offset) {
  const targetIndex = index + offset;
  if (!rules[index] || !rules[targetIndex]) {
    return [];
  }
  const reorderedRules = [...rules];
  reorderedRules[index] = rules[targetIndex];
  reorderedRules[targetIndex] = rules[index];
  return reorderedRules.flatMap((rule, sortOrder) =>
    rule.sortOrder === sortOrder ? [] : [{ ...rule, sortOrder }],
  );
}
