/**
 * Awaits independent operations of one transaction, whose statements share their round trips. Unlike `Promise.all`, it
 * waits for all of them after a failure, so that none sends a statement after the rollback.
 * It throws the error of the first failed operation in the list. A failed statement makes every later one fail too,
 * so an operation with several statements must be the last.
 */
export async function awaitPipelined<Operations extends unknown[] | []>(
  operations: Operations,
): Promise<{ [Index in keyof Operations]: Awaited<Operations[Index]> }> {
  await Promise.allSettled(operations);
  return Promise.all(operations);
}
