import type {Settings} from '../settings';

interface Task {
  dueAt: number;
  cancel: () => void;
  action: () => void;
}

/** Runs with real time, and can be moved ahead of it. */
export class Clock {
  private shift = 0;
  private readonly tasks = new Set<Task>();
  private readonly settings: Settings;

  constructor(settings: Settings) {
    this.settings = settings;
  }

  now() {
    return this.settings.clock() + this.shift;
  }

  /** Moves on, running whatever falls due on the way at its own time. */
  advance(milliseconds: number) {
    let left = milliseconds;
    for (
      let task = this.nextTask();
      task && task.dueAt - this.now() <= left;
      task = this.nextTask()
    ) {
      const step = Math.max(0, task.dueAt - this.now());
      this.shift += step;
      left -= step;
      this.run(task);
    }
    this.shift += left;
  }

  /** Runs `action` as if it were that long ago. */
  earlier<Result>(milliseconds: number, action: () => Result) {
    this.shift -= milliseconds;
    try {
      return action();
    } finally {
      this.shift += milliseconds;
    }
  }

  later(milliseconds: number, action: () => void) {
    const timer = setTimeout(() => this.run(task), milliseconds);
    const task: Task = {
      dueAt: this.now() + milliseconds,
      cancel: () => clearTimeout(timer),
      action,
    };
    this.tasks.add(task);
  }

  async wait(milliseconds: number) {
    if (milliseconds > 0) {
      await new Promise<void>(resolve => this.later(milliseconds, resolve));
    }
  }

  cancelTasks() {
    this.tasks.forEach(task => task.cancel());
    this.tasks.clear();
  }

  private nextTask() {
    return [...this.tasks].sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  private run(task: Task) {
    task.cancel();
    this.tasks.delete(task);
    task.action();
  }
}
