import { randomBytes } from 'node:crypto'
import { expiryAfter } from '@nabda/core/rules/credits'
import { featureOf } from '@nabda/core/rules/room'
import { addMillis, endOf, HOUR, type Instant } from '@nabda/core/rules/time'
import type { Insertable, Updateable } from 'kysely'
import { ensureAccount } from '../../server/auth/accounts'
import { signIn } from '../../server/auth/signIn'
import type { Context } from '../../server/context'
import { grantLot } from '../../server/credits/grantLot'
import type { Tables } from '../../server/db/tables'
import { transact } from '../../server/db/transact'
import { createClient } from './client'
import { gridRoom, testProfile } from './samples'

type RiderOptions = Updateable<Tables['users']> & {
  credits?: number | 'unlimited'
  validityDays?: number
  /** Signed in, with no profile or waiver yet. */
  blank?: boolean
}

export type Builders = ReturnType<typeof createBuilders>
export type TestRider = Awaited<ReturnType<Builders['addRider']>>
export type TestClass = Awaited<ReturnType<Builders['addClass']>>

/** Starting states, written straight to the database. */
export function createBuilders(ctx: Context, url: string) {
  const { db, clock } = ctx

  function addCredits(rider: { id: string }, credits: number | 'unlimited', validityDays = 30) {
    const expiresAt = expiryAfter(clock.now(), validityDays)
    return transact(ctx, { riderIds: [rider.id] }, (unit) =>
      grantLot(unit, { userId: rider.id, credits, expiresAt, reason: 'staff', actorId: null }),
    )
  }

  async function addRider({ credits, validityDays, blank, ...fields }: RiderOptions = {}) {
    const email = fields.email ?? `rider-${randomBytes(5).toString('hex')}@example.com`
    const id = await transact(ctx, {}, (unit) => ensureAccount(ctx, unit, email))
    const profile = {
      ...testProfile,
      phone: `+97455${String(randomBytes(3).readUIntBE(0, 3) % 1e6).padStart(6, '0')}`,
      setUpAt: clock.now(),
      waiverVersion: 1,
      waiverAcceptedAt: clock.now(),
    }
    await db
      .updateTable('users')
      .set({ ...(!blank && profile), ...fields, email })
      .where('id', '=', id)
      .execute()
    if (credits) await addCredits({ id }, credits, validityDays)
    const { token, user } = await signIn(ctx, id)
    const client = createClient(url, token)
    return {
      ...client,
      id,
      email,
      token,
      user,
      book: (
        session: { seat(n: number): { classId: string; bikeId: string } },
        bike = 1,
        useTrial = false,
      ) => client.call('createBooking', { body: { ...session.seat(bike), useTrial } }),
      cancel: (booking: { id: string }, acceptForfeit = false) =>
        client.call('cancelBooking', { params: { id: booking.id }, body: { acceptForfeit } }),
      balance: async () => (await client.call('readWallet')).balance,
    }
  }

  async function addRoom(options: Parameters<typeof gridRoom>[0] = {}) {
    const { name, cols, rows, markers, bikes: cells } = gridRoom(options)
    const room = await db
      .insertInto('rooms')
      .values({ name, cols, rows, markers: JSON.stringify(markers) })
      .returningAll()
      .executeTakeFirstOrThrow()
    const bikes = await db
      .insertInto('bikes')
      .values(
        cells.map((cell) => ({
          ...cell,
          roomId: room.id,
          feature: featureOf(cell, cells, markers),
        })),
      )
      .returningAll()
      .execute()
    return { ...room, bikes }
  }

  function addInstructor(fields: Partial<Insertable<Tables['instructors']>> = {}) {
    const maya = { name: 'Maya', nameAr: 'مايا', bio: 'Former road racer who coaches by the beat.' }
    return db
      .insertInto('instructors')
      .values({ ...maya, ...(fields.name && { nameAr: '' }), ...fields })
      .returningAll()
      .executeTakeFirstOrThrow()
  }

  type ClassOptions = Partial<Omit<Insertable<Tables['classes']>, 'startsAt'>> & {
    inHours?: number
    startsAt?: Instant
    bikes?: number
    room?: Awaited<ReturnType<typeof addRoom>>
  }

  /** In a room and with an instructor of its own unless given them, so that no two clash. */
  async function addClass({ inHours = 48, bikes, room: given, ...fields }: ClassOptions = {}) {
    const room = given ?? (await addRoom({ bikes }))
    const startsAt = new Date(fields.startsAt ?? addMillis(clock.now(), inHours * HOUR))
    const durationMin = fields.durationMin ?? 45
    const session = await db
      .insertInto('classes')
      .values({
        type: 'Climb',
        typeAr: fields.type ? '' : 'صعود',
        description: 'Three long hills with heavy resistance and short recoveries.',
        playlistTitle: 'Afro House Ascent',
        playlistTags: ['Afro house', 'Amapiano'],
        ...fields,
        roomId: room.id,
        instructorId: fields.instructorId ?? (await addInstructor()).id,
        startsAt,
        durationMin,
        endsAt: endOf({ startsAt, durationMin }),
      })
      .returningAll()
      .executeTakeFirstOrThrow()
    const seat = (number: number) => ({ classId: session.id, bikeId: room.bikes[number - 1].id })
    return { ...session, room, seat }
  }

  async function befriend(a: { id: string }, b: { id: string }) {
    await db
      .insertInto('friendships')
      .values({ requesterId: a.id, addresseeId: b.id, status: 'accepted', createdAt: clock.now() })
      .execute()
  }

  return { addRider, addCredits, addRoom, addInstructor, addClass, befriend }
}
