import type { importRoutes } from '@nabda/core/contract/studio/imports'
import type { Area } from '../../area'
import { parseClientList } from './clientList'
import { commitImport } from './commit'
import { previewImport } from './preview'
import { readProgress } from './progress'

export const importArea: Area<typeof importRoutes> = {
  handlers: {
    // The reply is not stored for an Idempotency-Key: it lists every rider, and a repeat is safe.
    importRiders: async (call, { query, body }) => {
      const list = await parseClientList(body, query, call.clock.now())
      return query.commit ? commitImport(call, list, call.actor.id) : previewImport(call, list)
    },
    readImportProgress: async (call) => ({ progress: await readProgress(call) }),
  },
}
