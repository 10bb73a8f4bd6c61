/** For each key with work in progress, a promise that resolves once its latest operation has settled. */
const queueTails = new Map<string, Promise<unknown>>();

/** Runs `operation` after every earlier operation of this process with the same `key` has settled. */
export async function runInSequence<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
  const result = (queueTails.get(key) ?? Promise.resolve()).then(operation);
  const tail = Promise.allSettled([result]);
  queueTails.set(key, tail);
  await tail;
  if (queueTails.get(key) === tail) queueTails.delete(key);
  return result;
}
