import type { Services } from '../../../src/global/services'
import { deviceLanguage, direction } from '../settings'
import { billing } from './billing'
import { calendar } from './calendar'
import { api, network } from './connection'
import { files } from './files'
import InputDateTime from './InputDateTime'
import { localNotices } from './localNotices'
import { passkeys } from './passkeys'
import { sharing } from './sharing'
import { storage, tokenStore } from './storage'

/** The browser's own means, in place of the phone's. */
export const browserServices: Services = {
  api,
  billing,
  calendar,
  crashReports: { record: (error) => console.error('Crash report:', error) },
  DateTimeInput: InputDateTime,
  files,
  locale: { deviceLanguage: deviceLanguage.get, setDirection: direction.set },
  localNotices,
  network,
  passkeys,
  sharing,
  storage,
  tokenStore,
}
