/** Runs tasks one at a time, in the order they were added. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = Promise.allSettled([result]);
    return result;
  }

  /** Resolves once the tasks added so far have settled. */
  async waitForTasks(): Promise<void> {
    await this.tail;
  }
}
