/** Waits for every promise, also after one rejects, then throws the failures together. */
export async function settleTasks(promises) {
  const results = await Promise.allSettled(promises);
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0) throw new AggregateError(errors, errors.join('; '));
}
