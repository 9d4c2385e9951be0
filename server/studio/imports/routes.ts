import type { importRoutes } from '@nabda/core/contract/studio/imports'
import type { Area } from '../../area'
import { importRiders } from './importRiders'
import { readProgress } from './progress'

export const importArea: Area<typeof importRoutes> = {
  handlers: {
    importRiders,
    readImportProgress: async (call) => ({ progress: await readProgress(call) }),
  },
}
