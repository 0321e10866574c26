/** Limits how many identifications run and wait, and drops those that are aborted while they wait. */
import PQueue from 'p-queue';
import { IdentifyError } from './errors';

export class BoundedQueue {
  private readonly queue: PQueue;

  constructor(concurrency: number, private readonly maxLength: number) {
    this.queue = new PQueue({ concurrency });
  }

  assertCapacity(): void {
    if (this.queue.size >= this.maxLength) {
      throw new IdentifyError(
        'overloaded',
        `queue is full at ${this.maxLength} requests`,
      );
    }
  }

  async runTask<Result>(
    executeTask: () => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    signal.throwIfAborted();
    this.assertCapacity();
    // p-queue frees the slot of a running task on abort although its worker is still busy, so the
    // abort is forwarded only until the task starts.
    const waitController = new AbortController();
    const abortWait = (): void => waitController.abort(signal.reason);
    signal.addEventListener('abort', abortWait);
    return this.queue.add(
      () => {
        signal.removeEventListener('abort', abortWait);
        return executeTask();
      },
      { signal: waitController.signal },
    );
  }
}
