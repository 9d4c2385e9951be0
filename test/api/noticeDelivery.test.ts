import { randomUUID } from 'node:crypto'
import { HOUR, MINUTE } from '@nabda/core/rules/time'
import { describe, expect, test, vi } from 'vitest'
import { transact } from '../../server/db/transact'
import { sendMail } from '../../server/mail/send'
import { deliverNotices } from '../../server/notices/deliver'
import type { PushSender } from '../../server/notices/pushSender'
import { takeWaitingNotices } from '../../server/notices/queries'
import { eraseNotices } from '../../server/notices/riderData'
import { connectLive, PATIENTLY } from '../support/liveClient'
import { inboxOf, mailsTo, queueFor, sampleEvent } from '../support/notices'
import { createRecordingPushSender } from '../support/recordingPushSender'
import { sharedStudio } from '../support/sharedStudio'
import type { Studio } from '../support/studio'

async function promote(studio: Studio) {
  const session = await studio.addClass({ bikes: 1, inHours: 20 })
  const [holder, rider] = [
    await studio.addRider({ credits: 1 }),
    await studio.addRider({ credits: 1 }),
  ]
  const booking = await holder.book(session)
  await rider.call('joinWaitlist', { params: { id: session.id }, body: {} })
  await holder.cancel(booking)
  return { rider, session }
}

describe('under faults', () => {
  const studio = sharedStudio()
  const deliverWith = (send: PushSender['send']) =>
    deliverNotices({ ...studio.ctx, pushSender: { ...studio.ctx.pushSender, send } })

  test('an SMTP outage fails no booking, holds up no inbox and loses no mail', async () => {
    await studio.mail.stop()
    const { rider } = await promote(studio)
    for (let hour = 0; hour < 3; hour++) {
      await studio.runJob('sendMail')
      studio.clock.advance(HOUR)
    }
    expect(await inboxOf(rider)).toHaveLength(1)
    await studio.mail.resume()
    for (let hour = 0; hour < 2; hour++) {
      await studio.runJob('sendMail')
      studio.clock.advance(HOUR)
    }
    expect(mailsTo(studio, rider)).toHaveLength(1)
    expect(studio.logs.join()).not.toContain(rider.email)
  })

  test("an SMTP outage preserves the order of a rider's mail", async () => {
    const rider = await studio.addRider()
    await studio.mail.stop()
    await queueFor(studio, rider, [sampleEvent('waitlist_booked')])
    await studio.runQueuedJobs()
    await studio.mail.resume()
    await queueFor(studio, rider, [sampleEvent('class_cancelled')])
    await studio.runQueuedJobs()
    studio.clock.advance(MINUTE)
    await studio.runJob('sendMail')
    expect(mailsTo(studio, rider).map(({ subject }) => subject)).toEqual([
      'You’re in: Climb, bike 7 · Fri, 8 Jan',
      'Climb is cancelled · Fri, 8 Jan',
    ])
  })

  test("a message rejected for its content does not block the rider's next mail", async () => {
    const rider = await studio.addRider()
    await queueFor(studio, rider, [sampleEvent('class_message'), sampleEvent('class_cancelled')])
    await deliverNotices(studio.ctx)
    const rejection = Object.assign(new Error(), { command: 'DATA', responseCode: 554 })
    const send = vi.fn(studio.ctx.mailer.send).mockRejectedValueOnce(rejection)
    await sendMail({ ...studio.ctx, mailer: { send } })
    expect(mailsTo(studio, rider)).toMatchObject([{ subject: 'Climb is cancelled · Fri, 8 Jan' }])
  })

  test('a refused address holds up no other mail', async () => {
    const [{ rider: refused }, { rider }] = [await promote(studio), await promote(studio)]
    await deliverNotices(studio.ctx)
    const refusal = Object.assign(new Error(), { command: 'RCPT TO', responseCode: 550 })
    const { mailer } = studio.ctx
    await sendMail({
      ...studio.ctx,
      mailer: {
        send: (mail) => (mail.to === refused.email ? Promise.reject(refusal) : mailer.send(mail)),
      },
    })
    expect(mailsTo(studio, rider)).toHaveLength(1)
  })

  test('a notice taken by a process that died is sent by the next sweep', async () => {
    const { rider } = await promote(studio)
    await takeWaitingNotices(studio.db, studio.clock.now(), 100)
    await studio.runQueuedJobs()
    expect(await inboxOf(rider)).toEqual([])
    studio.clock.advance(MINUTE)
    await studio.runJob('deliverNotices')
    expect(await inboxOf(rider)).toHaveLength(1)
  })

  test('a process that dies just after sending repeats nothing', async () => {
    const { rider } = await promote(studio)
    await deliverWith(async (...notice) => {
      await studio.ctx.pushSender.send(...notice)
      throw new Error('killed')
    })
    studio.clock.advance(MINUTE)
    await studio.runJob('deliverNotices')
    expect(await inboxOf(rider)).toHaveLength(1)
    expect(mailsTo(studio, rider)).toHaveLength(1)
    expect(await studio.db.selectFrom('noticeOutbox').select('id').execute()).toEqual([])
  })

  test('two servers at once send each notice and each mail once', async () => {
    const servers = [studio.ctx, (await studio.addServer()).ctx]
    const rider = await studio.addRider()
    await queueFor(studio, rider, Array(8).fill(sampleEvent('class_cancelled')))
    await Promise.all(servers.map(deliverNotices))
    await Promise.all(servers.map(sendMail))
    expect(await inboxOf(rider)).toHaveLength(8)
    expect(mailsTo(studio, rider)).toHaveLength(8)
  })

  test('erasing a rider takes her notices, her mail and the notices that name her', async () => {
    const [{ rider }, friend] = [await promote(studio), await studio.addRider()]
    await queueFor(studio, friend, [sampleEvent('friend_request')], rider.id)
    await queueFor(studio, friend, [sampleEvent('credits_adjusted')])
    await deliverNotices(studio.ctx)
    await queueFor(studio, friend, [sampleEvent('invite')], rider.id)
    await transact(studio.ctx, { riderIds: [rider.id] }, (unit) => eraseNotices(unit, rider.id))
    await studio.runQueuedJobs()
    expect(await inboxOf(rider)).toEqual([])
    expect(await inboxOf(friend)).toMatchObject([{ kind: 'credits_adjusted' }])
    expect(mailsTo(studio, rider)).toEqual([])
  })

  test('a notice on its way when the rider it names deletes her account never arrives', async () => {
    const [rider, friend] = [await studio.addRider(), await studio.addRider()]
    await queueFor(studio, friend, [sampleEvent('friend_request')], rider.id)
    await deliverWith(async (...notice) => {
      await rider.call('deleteMe')
      await studio.ctx.pushSender.send(...notice)
    })
    expect(await rider.refusal('readMe')).toBe('401 signed_out')
    expect(await inboxOf(friend)).toEqual([])
  })
})

describe('with the job queue running', () => {
  const studio = sharedStudio({ worker: true })

  test('a notice and its mail go out without waiting for a sweep', async () => {
    const { rider } = await promote(studio)
    await expect.poll(() => mailsTo(studio, rider), PATIENTLY).toHaveLength(1)
    expect(await inboxOf(rider)).toHaveLength(1)
  })
})

describe('with another PushSender handed in', () => {
  const sender = createRecordingPushSender()
  const studio = sharedStudio({ adapters: { createPushSender: () => sender } })

  test('it gets the token, the auto-booking, the reminder and the cancellation', async () => {
    const { rider, session } = await promote(studio)
    const pushToken = randomUUID()
    await connectLive(studio.url, rider, { pushToken })
    studio.clock.advance(18 * HOUR)
    await studio.runJob('sendReminders')
    const staff = await studio.addRider({ role: 'staff' })
    await staff.call('cancelClass', { params: { id: session.id }, body: {} })
    await studio.runQueuedJobs()

    expect(sender.tokens).toEqual([pushToken])
    expect(sender.sent.map(({ userId, title }) => [userId, title])).toEqual([
      [rider.id, 'You’re in: Climb, bike 1'],
      [rider.id, 'Climb starts at 5:00 AM'],
      [rider.id, 'Climb is cancelled'],
    ])
  })
})
