import AsyncStorage from '@react-native-async-storage/async-storage'
import { Share } from 'react-native'
import type { Services } from '../services'
import { createHttpApi } from '../services/httpApi'
import { calendar } from './calendar'
import { files } from './files'
import InputDateTime from './InputDateTime'
import { locale } from './locale'
import { createLocalNotices } from './localNotices'
import { createNetwork } from './network'
import { passkeys } from './passkeys'
import { tokenStore } from './tokenStore'

/** The entry point adds the way to pay and the place for crash reports. */
export function createPhoneServices(serverUrl: string): Omit<Services, 'billing' | 'crashReports'> {
  const api = createHttpApi(serverUrl)
  return {
    api,
    calendar,
    DateTimeInput: InputDateTime,
    files,
    locale,
    localNotices: createLocalNotices(),
    network: createNetwork(api.baseUrl),
    passkeys,
    sharing: { shareText: async (message) => void (await Share.share({ message })) },
    // The default store, which the library keeps out of iCloud backups.
    storage: AsyncStorage,
    tokenStore,
  }
}
