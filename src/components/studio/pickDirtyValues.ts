/** The body of a PATCH. Omitting unchanged fields preserves a concurrent edit of them. */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: object,
): Partial<Values> {
  const dirtyEntries = Object.entries(values).filter(([name]) => name in dirtyFields)
  return Object.fromEntries(dirtyEntries) as Partial<Values>
}
