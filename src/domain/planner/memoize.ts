/** Caches the results of `computeValue` by the identity of its argument. */
export function memoizeByIdentity<Key extends object, Value extends object>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    let value = values.get(key);
    if (!value) {
      value = computeValue(key);
      values.set(key, value);
    }
    return value;
  };
}
