import {
  type MigrationManifest,
  type PersistConfig,
  createMigrate,
  createTransform,
} from 'redux-persist'
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2'
import type { Services } from '../global/services'
import { offlineCacheTransform } from './api/offlineCache'
import { savedClassesFields } from './classes/slice'
import { savedNoticesFields } from './notices/slice'
import type { RootState } from './rootReducer'
import { savedWalletFields } from './wallet/slice'

/** When a saved field changes its shape, raise this and add a migration under the new number. */
const VERSION = 1
const migrations: MigrationManifest = {}

const savedFields: Record<string, readonly string[]> = {
  classes: savedClassesFields,
  connection: ['clockOffset'],
  notices: savedNoticesFields,
  preferences: ['language'],
  session: ['user', 'waiverPutOff'],
  wallet: savedWalletFields,
}

const savedFieldsTransform = createTransform(
  (slice: object, name) =>
    Object.fromEntries(
      Object.entries(slice).filter(([field]) => savedFields[String(name)]?.includes(field)),
    ),
  (saved) => saved,
  { whitelist: Object.keys(savedFields) },
)

export function persistConfig({ storage, crashReports }: Services): PersistConfig<RootState> {
  return {
    key: 'nabda',
    version: VERSION,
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
