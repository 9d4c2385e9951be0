import type { OrderPage } from '@nabda/core/contract/orders'
import type { Shop, StatementPage, Wallet } from '@nabda/core/contract/wallet'
import { balanceOf, inSpendingOrder, isTrialAvailable } from '@nabda/core/rules/credits'
import type { Context } from '../context'
import { readMeans } from '../credits/queries'
import { PAGE_QUERY_LIMIT, toPage } from '../db/paging'
import { readOrderPage } from './orderQueries'
import { readProducts } from './productQueries'
import { readEntries, readLots } from './queries'

type Standing = Pick<Wallet, 'balance' | 'trialAvailable' | 'membershipEndsAt'>

export async function readStanding(ctx: Context, userId: string): Promise<Standing> {
  const now = ctx.clock.now()
  const means = await readMeans(ctx.db, userId, now)
  const lastMembership = inSpendingOrder(means.lots).findLast((lot) => lot.unlimited)
  return {
    balance: balanceOf(means.lots, now),
    trialAvailable: isTrialAvailable(means),
    membershipEndsAt: lastMembership?.expiresAt ?? null,
  }
}

export function listOrders(ctx: Context, userId: string, after?: string): Promise<OrderPage> {
  return readOrderPage(ctx.db, userId, after)
}

export async function readWallet(ctx: Context, userId: string): Promise<Wallet> {
  const [standing, lots, orders] = await Promise.all([
    readStanding(ctx, userId),
    readLots(ctx.db, userId, ctx.clock.now()),
    listOrders(ctx, userId),
  ])
  const active = lots.filter((lot) => lot.state === 'active')
  const ended = lots.filter((lot) => lot.state !== 'active').reverse()
  return { ...standing, lots: [...inSpendingOrder(active), ...ended], ...orders }
}

export async function readStatement(
  ctx: Context,
  userId: string,
  after = Number.MAX_SAFE_INTEGER,
): Promise<StatementPage> {
  const rows = await readEntries(ctx.db, userId, { before: after, size: PAGE_QUERY_LIMIT })
  const { items, cursor } = toPage(rows)
  return { entries: items, cursor }
}

export async function readShop(ctx: Context, userId: string): Promise<Shop> {
  const buyer = ctx.db.selectFrom('users').select('purchaseTag').where('id', '=', userId)
  const [products, { purchaseTag }] = await Promise.all([
    readProducts(ctx.db),
    buyer.executeTakeFirstOrThrow(),
  ])
  return {
    products: products.filter((product) => product.active),
    providers: Object.keys(ctx.receiptChecks),
    purchaseTag,
  }
}
