/**
 * For what a workout can do without. The action starts once the caller has finished, since a native
 * call can block. Actions start in order, and one that fails gives undefined.
 */
export function bestEffort<Result>(
  action: () => Result | Promise<Result>,
): Promise<Result | undefined> {
  return Promise.resolve()
    .then(action)
    .catch(() => undefined);
}
