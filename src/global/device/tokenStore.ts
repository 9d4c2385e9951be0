import AsyncStorage from '@react-native-async-storage/async-storage'
import * as Keychain from 'react-native-keychain'
import type { TokenStore } from '../services/phone'

const service = 'qa.nabda.app.session'
// iOS keeps keychain items through a reinstall. This mark goes with the app.
const WRITTEN_BY_THIS_INSTALL = 'device.hasToken'

export const tokenStore: TokenStore = {
  async read() {
    if (!(await AsyncStorage.getItem(WRITTEN_BY_THIS_INSTALL))) {
      await Keychain.resetGenericPassword({ service })
      return null
    }
    const saved = await Keychain.getGenericPassword({ service })
    return saved ? saved.password : null
  },
  async write(token) {
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    await Keychain.setGenericPassword('session', token, { service, accessible })
    await AsyncStorage.setItem(WRITTEN_BY_THIS_INSTALL, 'true')
  },
  async clear() {
    await AsyncStorage.removeItem(WRITTEN_BY_THIS_INSTALL)
    await Keychain.resetGenericPassword({ service })
  },
}
