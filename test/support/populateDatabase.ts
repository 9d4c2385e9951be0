import { addStudioDays, HOUR, studioDateOf } from '@nabda/core/rules/time'
import sharp from 'sharp'
import { sendReminders } from '../../server/notices/sweeps'
import { liveFullLife } from './riderLife'
import type { Studio } from './studio'

/** Adds rows to every table. Returns the staff client and a rider who has data of every kind. */
export async function populateDatabase(studio: Studio) {
  const { her: rider, desk: staff } = await liveFullLife(studio)
  const now = studio.clock.now()

  const remindedRider = await studio.addRider({ credits: 'unlimited' })
  await remindedRider.book(await studio.addClass({ inHours: 3 }))
  studio.clock.advance(HOUR)
  await sendReminders(studio.ctx)

  const deletedRider = await studio.addRider()
  await deletedRider.book(await studio.addClass(), 1, true)
  await deletedRider.call('deleteMe')

  const product = await staff.call('createProduct', {
    body: {
      name: 'Single ride',
      nameAr: 'جولة واحدة',
      kind: 'single',
      credits: 1,
      priceQar: '100',
      validityDays: 30,
      storeId: 'single_ride',
    },
  })
  await staff.call('updateProduct', { params: product, body: { priceQar: '110.50' } })

  const image = sharp({ create: { width: 200, height: 200, channels: 3, background: 'gray' } })
  await staff.call('setInstructorPhoto', {
    params: await studio.addInstructor(),
    body: await image.jpeg().toBuffer(),
  })

  const closedDate = addStudioDays(studioDateOf(now), 20)
  await staff.call('closeDates', { body: { from: closedDate, to: closedDate } })
  await staff.call('importRiders', {
    query: { commit: 'true' },
    body: Buffer.from('Email,First name,Credits\nimported@example.com,مريم,4'),
  })
  await studio.db
    .insertInto('storeRefunds')
    .values({ provider: 'app_store', paymentId: '1000', refunded: true, asOf: now })
    .execute()
  return { rider, staff }
}
