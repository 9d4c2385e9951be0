import { setTimeout as sleep } from 'node:timers/promises'
import async from 'async'
import type { Context } from '../context'
import type { Db } from './tables'

const MAX_BATCH_SIZE = 128
// Concurrent batches are smaller and wait for each other's locks, which lowers throughput.
const CONCURRENCY = 1
// A batch that runs longer, such as one waiting for a lock, no longer delays the next.
const SLOW_BATCH_MS = 250

/** Returns one output for each input, in order. */
type RunBatch<Input, Output> = (ctx: Context, inputs: Input[]) => Promise<Output[]>

type Task<Input, Output> = { input: Input; resolve: (output: Promise<Output>) => void }

function createQueue<Input, Output>(
  ctx: Context,
  runBatch: RunBatch<Input, Output>,
): async.QueueObject<Task<Input, Output>> {
  async function runTasks(tasks: Task<Input, Output>[]): Promise<void> {
    const inputs = tasks.map((task) => task.input)
    const batch = runBatch(ctx, inputs)
    for (const [index, task] of tasks.entries()) {
      task.resolve(batch.then((outputs) => outputs[index] as Output))
    }
    // Discarding the outputs keeps the pending timer from retaining them.
    const completion = Promise.allSettled([batch]).then(() => undefined)
    await Promise.race([completion, sleep(SLOW_BATCH_MS)])
  }
  return async.cargoQueue(async.asyncify(runTasks), CONCURRENCY, MAX_BATCH_SIZE)
}

/**
 * Combines concurrent calls into one `runBatch` call. An idle server runs batches of one without
 * delay. On a busy one, calls queue behind the running batch and then share their round trips.
 */
export function batchCalls<Input, Output>(
  runBatch: RunBatch<Input, Output>,
): (ctx: Context, input: Input) => Promise<Output> {
  const queues = new WeakMap<Db, async.QueueObject<Task<Input, Output>>>()
  return (ctx, input) => {
    const queue = queues.get(ctx.db) ?? createQueue(ctx, runBatch)
    queues.set(ctx.db, queue)
    return new Promise((resolve) => void queue.push({ input, resolve }))
  }
}
