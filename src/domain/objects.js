export const pickFields = (object, fieldNames) =>
  Object.fromEntries(fieldNames.map((name) => [name, object[name]]));

/** Returns the names of the defined fields of `changes` whose JSON value differs in `original`. */
export const listChangedFields = (original, changes) =>
  Object.keys(changes).filter(
    (name) =>
      changes[name] !== undefined &&
      JSON.stringify(changes[name]) !== JSON.stringify(original[name]),
  );

/** Returns the part of `changes` that differs from `original`. */
export const pickChangedFields = (original, changes) =>
  pickFields(changes, listChangedFields(original, changes));

/** Returns a Map from each `getKey(item)` to its items, in input order. */
export const groupItems = (items, getKey) => {
  const groups = new Map();

  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
};

export const hasNullValue = (object) => Object.values(object).includes(null);
