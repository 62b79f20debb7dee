/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) return Promise.reject(new Error('runExclusive was called after close'));
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Refuses further tasks, and resolves when the accepted ones have ended. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastTask;
  }
}
