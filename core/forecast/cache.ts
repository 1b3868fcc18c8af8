type Cache<Value> = (owner: object, inputs: unknown[], computeValue: () => Value) => Value;

function areInputsEqual(left: unknown[], right: unknown[]): boolean {
  return left.length === right.length && left.every((input, index) => input === right[index]);
}

/**
 * Returns a function that reuses a value while its `inputs` keep their identity. Values are held
 * weakly by their `owner`, so no health data outlives the facts that it came from.
 */
export function createCache<Value>(maxEntriesPerOwner: number): Cache<Value> {
  const entriesByOwner = new WeakMap<object, { inputs: unknown[]; value: Value }[]>();
  return (owner, inputs, computeValue) => {
    const entries = entriesByOwner.get(owner) ?? [];
    const entry = entries.find((candidate) => areInputsEqual(candidate.inputs, inputs));
    if (entry) return entry.value;
    const value = computeValue();
    entriesByOwner.set(owner, [{ inputs, value }, ...entries].slice(0, maxEntriesPerOwner));
    return value;
  };
}
