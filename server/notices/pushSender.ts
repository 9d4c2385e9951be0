import type { Language } from '@nabda/core/contract/account'
import type { NoticeKind, NoticeLink } from '@nabda/core/contract/notices'
import type { Letter } from '../mail/letter'

export type PushDetails = {
  /** The same whenever one notice is sent again, as it is after a crash. */
  id: string
  /** Rises in the order that things happened. */
  serial: number
  kind: NoticeKind
  link: NoticeLink
  texts: Record<Language, { title: string; body: string }>
  aboutUserId: string | null
  createdAt: Date
  /** For what she must not miss while the app is closed. */
  writeLetter: ((language: Language) => Letter) | null
}

export interface PushSender {
  /** `token` names one installation, for as long as that session lasts. */
  register(token: string, sessionId: string): Promise<void>
  /** `title` and `body` are in her language of the moment. */
  send(userId: string, title: string, body: string, details: PushDetails): Promise<void>
}
