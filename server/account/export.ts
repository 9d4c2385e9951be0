import { shortName } from '@nabda/core/format/riderName'
import type { Download } from '../area'
import type { Call } from '../context'
import { listFriends } from '../friends/circle'
import { exportNotices } from '../notices/riderData'
import { readRecords } from './exportQueries'
import { readUser } from './queries'

/** Other riders appear as the app shows them to her, so it tells of no decline or block. */
export async function exportData(call: Call): Promise<Download> {
  const { db, actor } = call
  const { friends, incoming, outgoing, blocked } = await listFriends(call)
  const copy = {
    exportedAt: call.clock.now(),
    profile: await readUser(db, actor.id),
    ...(await readRecords(db, actor.id)),
    friends: friends.map(shortName),
    requestsReceived: incoming.map((request) => shortName(request.rider)),
    requestsSent: outgoing.map((request) => shortName(request.rider)),
    blocked: blocked.map(shortName),
    ...(await exportNotices(db, actor.id, call.clock.now())),
  }
  return { content: Buffer.from(JSON.stringify(copy, null, 2)), filename: 'nabda-my-data.json' }
}
