import { isDeepStrictEqual } from 'node:util';

/** `{from, to}` with the fields that `wanted` would change in `current`, or null if there are none. */
export function differences(current, wanted) {
  const fields = Object.keys(wanted).filter(
    (field) => wanted[field] !== undefined && !isDeepStrictEqual(wanted[field], current[field]),
  );
  const pick = (source) => Object.fromEntries(fields.map((field) => [field, source[field]]));
  return fields.length > 0 ? { from: pick(current), to: pick(wanted) } : null;
}
