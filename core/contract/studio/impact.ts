import { z } from 'zod'
import { classSummary } from '../classes'
import { id } from '../fields'
import type { Route } from '../route'

const affectedRider = z.object({
  riderId: id,
  name: z.string(),
  outcome: z.enum([
    'told',
    'double_booked',
    'moved',
    'renumbered',
    'refunded',
    'waitlisted',
    'promoted',
    'forfeit_returned',
    'waitlist_cleared',
  ]),
  fromBike: z.int().optional(),
  toBike: z.int().optional(),
})
export type AffectedRider = z.infer<typeof affectedRider>

const affectedClass = z.object({
  class: classSummary,
  skipped: z
    .object({
      reason: z.enum(['room_busy', 'instructor_busy', 'in_the_past', 'retired', 'closed']),
      other: classSummary.optional(),
    })
    .optional()
    .describe('Why the change leaves this class out, and the class in its way'),
  riders: z.array(affectedRider),
})
export type AffectedClass = z.infer<typeof affectedClass>

const impact = z.object({ classes: z.array(affectedClass) }).meta({ id: 'Impact' })
export type Impact = z.infer<typeof impact>

type Preview<R extends Route> = Pick<R, 'access' | 'body'> &
  Pick<Route, 'summary' | 'errors'> & {
    method: 'POST'
    path: `${R['path']}/preview`
    reply: typeof impact
  }

/** The twin of a write: it takes the same request, and says what the write would do. */
export function previewOf<R extends Route>(write: R): Preview<R> {
  const path: R['path'] = write.path
  return {
    method: 'POST',
    path: `${path}/preview`,
    access: write.access,
    summary: `Preview, changing nothing: ${write.summary}`,
    body: write.body,
    reply: impact,
    errors: write.errors,
  }
}
