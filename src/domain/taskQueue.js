/** Returns runExclusively(task), which starts task once every earlier task has settled and returns its promise. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return (task) => {
    const result = lastTask.then(() => task());
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
