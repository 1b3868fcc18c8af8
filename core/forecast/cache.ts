import { weakMapMemoize } from 'reselect';

/**
 * Returns a function that computes a value once for each list of keys. Keys are compared by
 * identity and held weakly, so with a fact as the first key the value is released with the facts.
 */
export function createCache<Value>(): (keys: unknown[], computeValue: () => Value) => Value {
  const getEntry = weakMapMemoize<(...keys: unknown[]) => { value?: Value }>(() => ({}));
  return (keys, computeValue) => (getEntry(...keys).value ??= computeValue());
}
