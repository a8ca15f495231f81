/**
 * The fields of `after` that differ from `before`. An edit form sends only these, so that it cannot
 * undo what someone else changed while it was open.
 */
export function changedFields<Values extends object>(
  before: Partial<NoInfer<Values>>,
  after: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field in after) {
    if (after[field] !== before[field]) changes[field] = after[field];
  }
  return changes;
}
