import type { Reply } from '@nabda/core/contract'
import type { StudioInfo, Waiver } from '@nabda/core/contract/account'
import type { Call, Context } from '../context'
import { readCurrentWaiver, readStudioInfo, readUser } from './queries'

export function showStudioInfo({ db }: Context): Promise<StudioInfo> {
  return readStudioInfo(db)
}

export function showCurrentWaiver({ db }: Context): Promise<Waiver> {
  return readCurrentWaiver(db)
}

export async function showAcceptedWaiver({
  db,
  actor,
}: Call): Promise<Reply<'readAcceptedWaiver'>> {
  const { waiverVersion, waiverAcceptedAt: acceptedAt } = await readUser(db, actor.id)
  if (!acceptedAt) return { accepted: null }
  const waiver = await db
    .selectFrom('waivers')
    .select(['version', 'text', 'textAr'])
    .where('version', '=', waiverVersion)
    .executeTakeFirstOrThrow()
  return { accepted: { ...waiver, acceptedAt } }
}
