/** Runs asynchronous tasks one at a time, in the order they were enqueued. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A rejected task does not stop later ones. */
  enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = this.lastTask.then(runTask, runTask);
    this.lastTask = task;
    return task;
  }
}
