import { isAbortedTransaction } from "./database-errors";

type Results<Operations> = { [Index in keyof Operations]: Awaited<Operations[Index]> };

/**
 * Awaits independent operations of one transaction, whose statements share their round trips. Unlike `Promise.all`, it
 * waits for all of them after a failure, so that none sends a statement after the rollback.
 * It throws the first error in the list, skipping those that only report an aborted transaction.
 */
export async function awaitPipelined<Operations extends unknown[] | []>(
  operations: Operations,
): Promise<Results<Operations>> {
  const results: unknown[] = [];
  const errors: unknown[] = [];
  // Each operation is awaited once, because a Drizzle query sends its statement every time it is awaited.
  for (const outcome of await Promise.allSettled<unknown[]>(operations)) {
    if (outcome.status === "fulfilled") results.push(outcome.value);
    else errors.push(outcome.reason);
  }
  if (errors.length > 0) throw errors.find((error) => !isAbortedTransaction(error)) ?? errors[0];
  return results as Results<Operations>;
}
