import { type ErrorCode, type ErrorReply, errors } from '@nabda/core/contract/errors'
import { type FieldProblem, fieldProblems } from '@nabda/core/contract/fields'

/** An expected "no". Thrown inside a transaction, it rolls everything back. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = errors[code][1],
    readonly field?: string,
  ) {
    super(message)
  }

  get status(): number {
    return errors[this.code][0]
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, field: this.field }
  }
}

export function badField(field: string, problem: FieldProblem): Refusal {
  return new Refusal('bad_input', `${field}: ${fieldProblems[problem]}`, field)
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new Refusal('not_found')
  return row
}
