export type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Runs tasks one at a time, in order. A task's rejection reaches its caller and does not stop later tasks. */
export function createTaskQueue(): EnqueueTask {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
