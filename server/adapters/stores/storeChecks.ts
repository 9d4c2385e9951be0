import type { Environment } from '../../environment'
import type { ReceiptChecks } from '../../wallet/receiptCheck'
import { createAppStoreCheck } from './appStore'
import { createGooglePlayCheck } from './googlePlay'

/** The SHA-256 of Apple Root CA - G3. */
const APPLE_ROOT = '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179'

const GOOGLE = {
  apiUrl: 'https://androidpublisher.googleapis.com',
  tokenUrl: 'https://oauth2.googleapis.com/token',
}

/** Whom we trust is fixed here, so that no setting can open the Shop to forged receipts. */
export function createStoreChecks(env: Environment): ReceiptChecks {
  const { APP_STORE_BUNDLE_ID: bundleId, GOOGLE_PLAY_SERVICE_ACCOUNT: account } = env
  const packageName = env.GOOGLE_PLAY_PACKAGE
  return {
    ...(bundleId && { app_store: createAppStoreCheck({ bundleId, rootFingerprint: APPLE_ROOT }) }),
    ...(account && { google_play: createGooglePlayCheck({ ...GOOGLE, packageName, account }) }),
  }
}
