import type { ParsedInput } from '@nabda/core/contract'
import type { RiderPage } from '@nabda/core/contract/studio/riders'
import { balanceOf } from '@nabda/core/rules/credits'
import { cleanTyped } from '@nabda/core/rules/typing'
import type { Context } from '../../context'
import { PAGE_QUERY_LIMIT, PAGE_SIZE, toPage } from '../../db/paging'
import { badField } from '../../refusal'
import { readMatches } from './searchQueries'

const MAX_WORDS = 10
const PHONE_SPELLING = /(?<!\S)[+(]*\d[\d\s().+-]*(?!\S)/g
// The 00 before a country's code, or the 0 before a national number. Neither is stored.
const DIALLING_PREFIX = /^0{1,2}(?=[1-9]\d{3})|^00(?=[1-9]\d{2})/

function wordsOf(typed: string): string[] {
  return cleanTyped(typed)
    .replace(PHONE_SPELLING, (phone) => phone.replace(/\D/g, '').replace(DIALLING_PREFIX, ''))
    .split(/[\s,،]+/)
    .filter(Boolean)
}

export async function searchRiders(
  { db, clock }: Context,
  { query }: ParsedInput<'searchRiders'>,
): Promise<RiderPage> {
  const { group, page } = query
  const words = wordsOf(query.q)
  if (words.length > MAX_WORDS) throw badField('q', 'too_long')
  const now = clock.now()
  const window = { offset: page * PAGE_SIZE, limit: PAGE_QUERY_LIMIT }
  const matches = await readMatches(db, { words, group, ...window }, now)
  const { items, cursor } = toPage(matches)
  return {
    riders: items.map(({ lots, ...rider }) => ({
      ...rider,
      balance: balanceOf(lots, now),
      member: lots.some((lot) => lot.unlimited),
    })),
    nextPage: cursor ? page + 1 : null,
  }
}
