export function runConcurrently<Result>(callCount: number, operation: () => PromiseLike<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: callCount }, () => operation()));
}
