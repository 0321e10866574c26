/** Makes chosen operations of a fake fail or wait. */

interface InjectedFailure {
  /** Calls that succeed before the first failure. */
  skipCount: number;
  /** Calls that fail. */
  failureCount: number;
  error: Error;
}

export class FailureInjector<Operation extends string> {
  private readonly failures = new Map<Operation, InjectedFailure>();
  private readonly pauses = new Map<Operation, Promise<void>>();

  /** By default every call of `operation` rejects until `clearFailures`. */
  injectFailure(
    operation: Operation,
    options: Partial<InjectedFailure> = {},
  ): void {
    this.failures.set(operation, {
      skipCount: 0,
      failureCount: Infinity,
      error: new Error(`Injected failure in ${operation}`),
      ...options,
    });
  }

  clearFailures(): void {
    this.failures.clear();
  }

  /** Calls of `operation` stay pending until the returned function is called. */
  pauseOperation(operation: Operation): () => void {
    let resolvePause: () => void;
    this.pauses.set(
      operation,
      new Promise(resolve => {
        resolvePause = resolve;
      }),
    );
    return () => resolvePause();
  }

  protected async beginOperation(operation: Operation): Promise<void> {
    await this.pauses.get(operation);
    const failure = this.failures.get(operation);
    if (!failure || failure.failureCount === 0) {
      return;
    }
    if (failure.skipCount > 0) {
      failure.skipCount -= 1;
      return;
    }
    failure.failureCount -= 1;
    throw failure.error;
  }
}
