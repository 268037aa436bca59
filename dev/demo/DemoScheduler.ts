/** Runs everything that a demo host does by itself, such as ending a turn. */
export interface DemoScheduler {
  schedule(task: () => void, delayMs: number): void;
}

export const timerScheduler: DemoScheduler = {
  schedule: (task, delayMs) => void setTimeout(task, delayMs),
};

/** Uses no timers, so nothing happens in a test until it calls `runPendingTasks`. */
export class ManualScheduler implements DemoScheduler {
  private readonly tasks: (() => void)[] = [];

  schedule(task: () => void): void {
    this.tasks.push(task);
  }

  runPendingTasks(): void {
    this.tasks.splice(0).forEach((task) => task());
  }
}
