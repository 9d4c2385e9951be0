import pg from 'pg'
import { areas } from '../areas'
import { Refusal } from '../refusal'

const constraints = new Map(areas.flatMap((area) => Object.entries(area.constraints ?? {})))

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown), then the socket's own errors.
const OUTAGE_CODE = /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/
// node-postgres gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|Client has encountered|timeout exceeded)/

/** What the caller is told of an error. */
export function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error
  if (!(error instanceof Error)) return new Refusal('server_error')

  const brokenRule = error instanceof pg.DatabaseError && constraints.get(error.constraint ?? '')
  if (brokenRule) return new Refusal(brokenRule)

  const { code = '', statusCode = 500 } = error as { code?: string; statusCode?: number }
  if (statusCode === 413) return new Refusal('too_large')
  if (statusCode < 500) return new Refusal('bad_input', `body: ${error.message}`, 'body')
  const isOutage = OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(error.message)
  return new Refusal(isOutage ? 'unavailable' : 'server_error')
}
