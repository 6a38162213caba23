/** True when both values are identical, or are objects whose own properties are identical. */
export function isShallowEqual<Value>(first: Value, second: Value): boolean {
  if (Object.is(first, second)) return true;
  if (typeof first !== "object" || typeof second !== "object" || !first || !second) return false;

  const keys = Object.keys(first) as (keyof Value)[];
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => Object.is(first[key], second[key]))
  );
}
