/** Runs the task after every task queued before it has settled. */
export type SerialQueue = <TResult>(task: () => Promise<TResult>) => Promise<TResult>;

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
