import {
  type MigrationManifest,
  type PersistConfig,
  createMigrate,
  createTransform,
} from 'redux-persist'
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2'
import type { Services } from '../global/services'
import { offlineCacheTransform } from './api/offlineCache'
import { savedNoticesFields } from './notices/slice'
import type { RootState } from './rootReducer'

const INITIAL_VERSION = 1

/**
 * When a persisted field changes shape, add a migration under the next version number. The highest
 * key is the current version. Cached responses need none: `offlineCacheTransform` validates them.
 */
const MIGRATIONS: MigrationManifest = {}

const savedFields: Record<string, readonly string[]> = {
  connection: ['clockOffset'],
  notices: savedNoticesFields,
  preferences: ['language'],
  session: ['user', 'waiverPutOff'],
}

const savedFieldsTransform = createTransform(
  (slice: object, name) =>
    Object.fromEntries(
      Object.entries(slice).filter(([field]) => savedFields[String(name)]?.includes(field)),
    ),
  (saved) => saved,
  { whitelist: Object.keys(savedFields) },
)

export function createPersistConfig(
  { storage, crashReports }: Services,
  migrations = MIGRATIONS,
): PersistConfig<RootState> {
  return {
    key: 'nabda',
    version: Math.max(INITIAL_VERSION, ...Object.keys(migrations).map(Number)),
    storage,
    whitelist: [...Object.keys(savedFields), 'api'],
    transforms: [savedFieldsTransform, offlineCacheTransform],
    stateReconciler: autoMergeLevel2,
    migrate: createMigrate(migrations),
    // By default a slow read counts as an empty one, and what was saved is then overwritten.
    timeout: 0,
    writeFailHandler: (error) => crashReports.record(error),
  }
}
