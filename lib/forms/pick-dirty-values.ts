/** Returns the fields of `values` that the user has changed, according to a form's `dirtyFields`. */
export function pickDirtyValues<Values extends object>(values: Values, dirtyFields: object): Partial<Values> {
  const dirtyValues: Partial<Values> = {};
  for (const fieldName in values) {
    if (fieldName in dirtyFields) dirtyValues[fieldName] = values[fieldName];
  }
  return dirtyValues;
}
