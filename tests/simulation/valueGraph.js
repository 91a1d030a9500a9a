/** Records which values a user had seen when replacing them. Only those may be overwritten without a conflict. */
export function createValueGraph() {
  const replacedValuesByValue = new Map();

  function addReplacement(value, replacedValue) {
    if (replacedValue !== undefined) {
      replacedValuesByValue.set(value, [...(replacedValuesByValue.get(value) ?? []), replacedValue]);
    }
  }

  /** Returns values and everything that they replace, directly or not, without passing through excludedValues. */
  function collectReplacedValues(values, excludedValues = new Set()) {
    const collectedValues = new Set(values);
    for (const value of collectedValues) {
      const replacedValues = replacedValuesByValue.get(value) ?? [];
      replacedValues.filter((candidate) => !excludedValues.has(candidate)).forEach((next) => collectedValues.add(next));
    }
    return collectedValues;
  }

  return { addReplacement, collectReplacedValues };
}
