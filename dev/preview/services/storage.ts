import type { KeyValueStorage, TokenStore } from '../../../src/global/services/phone'

const PREFIX = 'app:'

/** Each browser tab has its own, so two tabs are two phones. */
export const storage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(PREFIX + key)),
  setItem: (key, value) => Promise.resolve(sessionStorage.setItem(PREFIX + key, value)),
  removeItem: (key) => Promise.resolve(sessionStorage.removeItem(PREFIX + key)),
}

export const tokenStore: TokenStore = {
  read: () => storage.getItem('token'),
  write: (token) => storage.setItem('token', token),
  clear: () => storage.removeItem('token'),
}

/** As if the app had been reinstalled. */
export function eraseAppData(): void {
  Object.keys(sessionStorage)
    .filter((key) => key.startsWith(PREFIX))
    .forEach((key) => sessionStorage.removeItem(key))
}
