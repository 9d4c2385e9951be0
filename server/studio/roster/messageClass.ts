import type { ParsedInput, Reply } from '@nabda/core/contract'
import { isActiveStatus } from '@nabda/core/rules/booking'
import { readSeating } from '../../classes/queries'
import type { Call } from '../../context'
import { answerOnce } from '../../db/answerOnce'
import { queueNotices } from '../../notices/queue'
import { readQueue } from '../../waitlist/queries'
import { logStaffAction } from '../staffLog'
import { readRosterBookings } from './queries'

export function messageClass(
  call: Call,
  { params, body }: ParsedInput<'messageClass'>,
): Promise<Reply<'messageClass'>> {
  const classId = params.id
  const { text, includeWaitlist } = body
  return answerOnce(call, { classIds: [classId], including: 'everyone' }, async (unit) => {
    const seating = await readSeating(unit.db, classId)
    const bookings = await readRosterBookings(unit.db, classId)
    const recipients = [
      ...bookings.filter((booking) => isActiveStatus(booking.status)),
      ...(includeWaitlist ? await readQueue(unit.db, { classId }) : []),
    ]
    const event = { kind: 'class_message', class: seating.class, text } as const
    await queueNotices(
      unit,
      recipients.map(({ userId }) => ({ userId, event })),
    )
    const amount = recipients.length
    await logStaffAction(unit, call.actor.id, 'class_messaged', { classId, amount, note: text })
    return { sentTo: amount }
  })
}
