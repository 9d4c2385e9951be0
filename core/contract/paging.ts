import { z } from 'zod'
import { id, wholeNumber } from './fields'

const CURSOR_DESCRIPTION = 'Pass as `after` for the next page'

/** For a list whose rows have UUIDs. */
export const idCursor = id.nullable().describe(CURSOR_DESCRIPTION)
export const idPageQuery = z.object({ after: id.optional() })

/** For a list whose rows have serial ids. */
export const serialCursor = z.string().nullable().describe(CURSOR_DESCRIPTION)
export const serialPageQuery = z.object({
  after: wholeNumber(1, Number.MAX_SAFE_INTEGER).optional(),
})
