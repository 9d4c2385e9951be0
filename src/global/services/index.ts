import type { Billing } from './billing'
import type {
  Calendar,
  CrashReports,
  DateTimeInput,
  Files,
  KeyValueStorage,
  Locale,
  LocalNotices,
  Network,
  Passkeys,
  Sharing,
  TokenStore,
} from './phone'

/** The way to the server. */
export interface Api {
  /** With no slash at its end. */
  readonly baseUrl: string
  fetch(url: string, init: RequestInit): Promise<Response>
  /** Null where there is no live connection to be had. */
  openSocket(path: string): WebSocket | null
}

/** Everything outside the app's own JavaScript. An entry point hands these in. */
export type Services = {
  api: Api
  billing: Billing
  calendar: Calendar
  crashReports: CrashReports
  DateTimeInput: DateTimeInput
  files: Files
  locale: Locale
  localNotices: LocalNotices
  network: Network
  passkeys: Passkeys
  sharing: Sharing
  storage: KeyValueStorage
  tokenStore: TokenStore
}
