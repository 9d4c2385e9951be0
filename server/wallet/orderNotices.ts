import type { Order } from '@nabda/core/contract/orders'
import type { Unit } from '../db/transact'
import type { NoticeEvent } from '../notices/events'
import { queueNotices } from '../notices/queue'
import { found } from '../refusal'

export function productOf({ name, nameAr }: Order): Pick<Order, 'name' | 'nameAr'> {
  return { name, nameAr }
}

/** A store can report a payment or a refund long after the account has closed. */
export async function closureOf(
  unit: Unit,
  userId: string,
): Promise<'deleted' | 'deactivated' | null> {
  const account = unit.db.selectFrom('users').where('id', '=', userId)
  const { deletedAt, deactivatedAt } = found(
    await account.select(['deletedAt', 'deactivatedAt']).executeTakeFirst(),
  )
  if (deletedAt) return 'deleted'
  return deactivatedAt ? 'deactivated' : null
}

export async function tellBuyer(unit: Unit, { userId }: Order, event: NoticeEvent): Promise<void> {
  if ((await closureOf(unit, userId)) !== 'deleted') await queueNotices(unit, [{ userId, event }])
}

export async function tellStaff(unit: Unit, event: NoticeEvent): Promise<void> {
  const staff = await unit.db
    .selectFrom('users')
    .select('id as userId')
    .where('role', '=', 'staff')
    .where('deactivatedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .execute()
  await queueNotices(
    unit,
    staff.map(({ userId }) => ({ userId, event })),
  )
}
