import { Mutex } from 'async-mutex';

/** Runs one job, never twice at once. All who ask during a run share the next one. */
export class SharedRun<Result> {
  private readonly lock = new Mutex();
  private next: Promise<Result> | undefined;

  constructor(private readonly job: () => Promise<Result>) {}

  /** Resolves with a run that began after this call. */
  run(): Promise<Result> {
    return (this.next ??= this.lock.runExclusive(() => {
      this.next = undefined;
      return this.job();
    }));
  }

  /** Resolves when no run is under way or waiting. */
  atRest(): Promise<void> {
    return this.lock.waitForUnlock();
  }
}
