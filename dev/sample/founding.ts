import { starterProducts } from '@nabda/core/contract/products'
import { featureOf, type Marker } from '@nabda/core/rules/room'
import { ensureAccount } from '../../server/auth/accounts'
import type { Context } from '../../server/context'
import type { Unit } from '../../server/db/transact'
import { storePortrait, toPortrait } from '../../server/studio/instructors/photos'
import { addProduct } from '../../server/studio/sales/products'
import {
  admirer,
  crowd,
  friends,
  instructor,
  manager,
  member,
  rider,
  type SamplePerson,
} from './people'
import { drawPortrait } from './portrait'
import { coaches } from './programme'

const PRICES = {
  single_ride: '100.00',
  pack_5: '450.00',
  pack_10: '800.00',
  membership_monthly: '1100.00',
}

const details = {
  address: 'Marina Promenade, Lusail, Qatar',
  addressAr: 'ممشى المارينا، لوسيل، قطر',
  phone: '+97444000000',
}

async function addRoom({ db }: Unit): Promise<void> {
  const markers: Marker[] = [
    { kind: 'fan', x: 0, y: 0, width: 1 },
    { kind: 'podium', x: 2, y: 0, width: 2 },
    { kind: 'fan', x: 5, y: 0, width: 1 },
    { kind: 'door', x: 0, y: 5, width: 1 },
    { kind: 'fan', x: 5, y: 5, width: 1 },
  ]
  const { id: roomId } = await db
    .insertInto('rooms')
    .values({ name: 'The Ride Room', cols: 6, rows: 6, markers: JSON.stringify(markers) })
    .returning('id')
    .executeTakeFirstOrThrow()
  const cells = Array.from({ length: 24 }, (_, n) => ({
    number: n + 1,
    x: n % 6,
    y: Math.floor(n / 6) + 1,
  }))
  const bikes = cells.map((cell) => ({
    ...cell,
    roomId,
    feature: featureOf(cell, cells, markers),
    inService: cell.number !== 14,
  }))
  await db.insertInto('bikes').values(bikes).execute()
}

/** What the studio had on the day it opened: its room, team, prices and riders. */
export async function foundStudio(ctx: Context, unit: Unit): Promise<void> {
  const { db, now } = unit
  const idOf = (person: SamplePerson): Promise<string> => ensureAccount(ctx, unit, person.email)

  const people = [rider, member, manager, instructor, admirer, ...friends, ...crowd]
  for (const [n, person] of people.entries()) {
    const profile = {
      ...person,
      phone: `+97455${String(120_001 + n)}`,
      dob: `${n === 20 ? now.getUTCFullYear() - 17 : 1978 + (n % 28)}-0${(n % 9) + 1}-1${n % 10}`,
      emergencyContact: `Mona ${person.lastName}, 6600 ${1000 + n}`,
      womanConfirmed: true,
      setUpAt: now,
      waiverVersion: 1,
      waiverAcceptedAt: now,
      shareBookings: [rider, member, ...friends].includes(person),
      ownShoes: n % 5 === 4,
      shoeSize: 36 + (n % 6),
      saddleHeight: n % 3 === 0 ? String(5 + (n % 4)) : '',
      earlierRides: (n * 7) % 60,
    }
    await db
      .updateTable('users')
      .set(profile)
      .where('id', '=', await idOf(person))
      .execute()
  }

  const pairs = [
    ...[member, ...friends].map((friend) => [rider, friend, 'accepted'] as const),
    ...friends.map((friend) => [member, friend, 'accepted'] as const),
    [admirer, rider, 'pending'] as const,
  ]
  for (const [from, to, status] of pairs) {
    const ids = { requesterId: await idOf(from), addresseeId: await idOf(to) }
    await db
      .insertInto('friendships')
      .values({ ...ids, status, createdAt: now })
      .execute()
  }

  for (const { looks, ...coach } of coaches) {
    const userId = coach.name === instructor.firstName ? await idOf(instructor) : null
    const { id } = await db
      .insertInto('instructors')
      .values({ ...coach, userId })
      .returning('id')
      .executeTakeFirstOrThrow()
    await storePortrait(db, id, await toPortrait(await drawPortrait(looks)))
  }

  for (const product of starterProducts) {
    await addProduct(unit, { ...product, priceQar: PRICES[product.storeId] }, await idOf(manager))
  }
  await addRoom(unit)
  const favouriteBikes = await db
    .selectFrom('bikes')
    .select('id')
    .where('number', 'in', [9, 10])
    .execute()
  await db
    .updateTable('users')
    .set({ favouriteBikeIds: favouriteBikes.map(({ id }) => id) })
    .where('email', '=', member.email)
    .execute()
  await db.updateTable('settings').set(details).execute()
}
