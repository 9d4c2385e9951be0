const lastTasks = new WeakMap<object, Promise<unknown>>()

/** Runs one service's tasks one after another, so that a slow one cannot undo a later one. */
export function runSerially<Result>(service: object, task: () => Promise<Result>): Promise<Result> {
  const result = (lastTasks.get(service) ?? Promise.resolve()).then(task, task)
  lastTasks.set(service, result)
  return result
}
