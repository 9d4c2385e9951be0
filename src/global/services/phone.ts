import type { ComponentType, ReactNode } from 'react'

type Unsubscribe = () => void

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export interface TokenStore {
  read(): Promise<string | null>
  write(token: string): Promise<void>
  clear(): Promise<void>
}

export interface Network {
  /** Calls the listener with the present state, then with each change. */
  watch(listener: (online: boolean) => void): Unsubscribe
}

export type LocalNotice = { id: string; title: string; body: string; data: Record<string, string> }

export interface LocalNotices {
  /** False also before she has been asked, which Android cannot tell from a refusal. */
  isAllowed(): Promise<boolean>
  requestPermission(): Promise<boolean>
  openSettings(): Promise<void>
  /** `channelName` is what Android's settings call these notices. An id replaces its notice. */
  show(notice: LocalNotice, channelName: string): Promise<void>
  /** `at` must be in the future by the phone's clock. A phone holds 50 at most. */
  schedule(notice: LocalNotice, at: Date, channelName: string): Promise<void>
  scheduledIds(): Promise<string[]>
  cancel(id: string): Promise<void>
  /** Both the scheduled and the shown. */
  cancelAll(): Promise<void>
  /** Includes the tap that launched the app. */
  onTap(listener: (data: LocalNotice['data']) => void): Unsubscribe
}

export type CalendarEntry = {
  title: string
  startsAt: string
  endsAt: string
  location: string
  notes: string
}

export interface Calendar {
  requestPermission(): Promise<boolean>
  /** Adds an entry, or rewrites the one with `entryId`. Returns its id. */
  save(entry: CalendarEntry, entryId?: string): Promise<string>
  remove(entryId: string): Promise<void>
}

/** WebAuthn's JSON options and responses, passed through unread. */
export type WebAuthnJson = Record<string, unknown>

/** Both ceremonies give null if she backs out. */
export interface Passkeys {
  isSupported(): boolean
  create(options: WebAuthnJson): Promise<WebAuthnJson | null>
  get(options: WebAuthnJson): Promise<WebAuthnJson | null>
}

export type PhoneFile = { name: string; mediaType: string; bytes: Uint8Array }

/** The pickers give null, and `save` false, if she backs out. */
export interface Files {
  pickPhoto(): Promise<PhoneFile | null>
  pickSpreadsheet(): Promise<PhoneFile | null>
  save(file: PhoneFile): Promise<boolean>
}

export interface Sharing {
  shareText(text: string): Promise<void>
}

export interface CrashReports {
  /** A non-fatal error. The adapter removes whatever could be personal. */
  record(error: unknown): void
}

export interface Locale {
  /** The phone's own language tag, such as `ar-QA`. */
  deviceLanguage(): string
  /** On a phone a change of direction restarts the app, so save everything first. */
  setDirection(direction: 'ltr' | 'rtl'): void
}

export type PickerSheetProps = {
  visible: boolean
  title: string
  onConfirm: () => void
  onClose: () => void
  children: ReactNode
}

export type DateTimeInputProps = {
  mode: 'date' | 'time'
  /** `YYYY-MM-DD` or `HH:mm`, with no zone. */
  value: string | null
  /** Where the picker opens while there is no value. */
  startAt: string
  min?: string
  max?: string
  /** The value as she should read it, or the prompt to pick one. */
  display: string
  label: string
  language: string
  dark: boolean
  textStyle: { color: string; fontFamily: string; fontSize: number }
  onChange: (value: string) => void
  /** Hosts a picker that has no dialog of its own. */
  PickerSheet: ComponentType<PickerSheetProps>
}

/** A field that opens the platform's own picker. */
export type DateTimeInput = ComponentType<DateTimeInputProps>
