import type { ParsedInput, Reply } from '@nabda/core/contract'
import { staffAction } from '@nabda/core/contract/studio/staffActions'
import { ACTION_CATEGORIES } from '@nabda/core/contract/studio/staffLog'
import type { Context } from '../../context'
import { PAGE_QUERY_LIMIT, toPage } from '../../db/paging'
import { readStaffLogEntries } from './staffLogQueries'

export async function listStaffLog(
  ctx: Context,
  { query }: ParsedInput<'listStaffLog'>,
): Promise<Reply<'listStaffLog'>> {
  const { category, after: beforeId = Number.MAX_SAFE_INTEGER } = query
  const actions = staffAction.options.filter(
    (action) => !category || ACTION_CATEGORIES[action] === category,
  )
  const rows = await readStaffLogEntries(ctx.db, { actions, beforeId, limit: PAGE_QUERY_LIMIT })
  const { items, cursor } = toPage(rows)
  return { entries: items, cursor }
}
