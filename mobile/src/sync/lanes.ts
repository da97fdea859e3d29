import { noop } from 'es-toolkit';

type Task<Result> = () => Result | Promise<Result>;

/** Tasks in one lane run one at a time, in order. Lanes do not wait for each other. */
export interface Lanes {
  run<Result>(lane: string, task: Task<Result>): Promise<Result>;
  /** Runs after every earlier task and before every later one. */
  runAcrossAll<Result>(task: Task<Result>): Promise<Result>;
}

export function createLanes(): Lanes {
  const lastInLane = new Map<string, Promise<void>>();
  let lastAcrossAll = Promise.resolve();

  return {
    run(lane, task) {
      const result = (lastInLane.get(lane) ?? lastAcrossAll).then(task);
      lastInLane.set(lane, result.then(noop, noop));
      return result;
    },
    runAcrossAll(task) {
      const result = Promise.all([lastAcrossAll, ...lastInLane.values()]).then(task);
      lastInLane.clear();
      lastAcrossAll = result.then(noop, noop);
      return result;
    },
  };
}
