import { type DestinationStream, type Logger, pino } from 'pino'

/**
 * The messages of database, mail and parsing errors quote the values that they choked on, so an
 * error is logged by its type, code and stack frames alone.
 */
function withoutValues(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  const { code, constraint, responseCode }: Record<string, unknown> = { ...error }
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    frames: error.stack?.match(/(?<=^ {4}at ).*/gm),
    cause: error.cause ? withoutValues(error.cause) : undefined,
  }
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: withoutValues }, redact: { paths: ['req', 'res'], remove: true } },
    destination,
  )
}
