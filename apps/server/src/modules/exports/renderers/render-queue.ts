type RenderTask = () => Promise<Buffer>;

/** Returns a function that runs its tasks one at a time, so that memory holds only one unfinished file. */
export function createRenderQueue(): (task: RenderTask) => Promise<Buffer> {
  let lastCompletion = Promise.resolve();
  return (task) => {
    const result = lastCompletion.then(task);
    lastCompletion = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
