import type { ParsedInput, Reply } from '@nabda/core/contract'
import { staffAction } from '@nabda/core/contract/studio/staffActions'
import { ACTION_CATEGORIES } from '@nabda/core/contract/studio/staffLog'
import type { Context } from '../../context'
import { readStaffLogEntries } from './staffLogQueries'

const PAGE_SIZE = 50

export async function listStaffLog(
  ctx: Context,
  { query }: ParsedInput<'listStaffLog'>,
): Promise<Reply<'listStaffLog'>> {
  const { category, after: beforeId = Number.MAX_SAFE_INTEGER } = query
  const actions = staffAction.options.filter(
    (action) => !category || ACTION_CATEGORIES[action] === category,
  )
  const rows = await readStaffLogEntries(ctx.db, { actions, beforeId, limit: PAGE_SIZE + 1 })
  const entries = rows.slice(0, PAGE_SIZE)
  const hasNextPage = rows.length > PAGE_SIZE
  return { entries, cursor: hasNextPage ? (entries.at(-1)?.id ?? null) : null }
}
