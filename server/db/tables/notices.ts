import type { Language } from '@nabda/core/contract/account'
import type { NoticeKind, NoticeLink, NoticeSettings } from '@nabda/core/contract/notices'
import type { Generated, JSONColumnType } from 'kysely'
import type { Letter } from '../../mail/letter'
import type { NoticeEvent } from '../../notices/events'
import type { PushDetails } from '../../notices/pushSender'

export type NoticeTables = {
  noticeOutbox: {
    id: Generated<string>
    serial: Generated<number>
    userId: string
    aboutUserId: string | null
    event: JSONColumnType<NoticeEvent>
    createdAt: Date
    takenUntil: Date | null
  }
  notifications: {
    id: string
    serial: number
    userId: string
    aboutUserId: string | null
    kind: NoticeKind
    texts: JSONColumnType<PushDetails['texts']>
    link: JSONColumnType<NoticeLink>
    createdAt: Date
    readAt: Date | null
  }
  noticeSettings: NoticeSettings & { userId: string }
  noticeMarks: { subjectId: string; dueAt: Date }
  mailOutbox: {
    id: Generated<string>
    serial: Generated<number>
    userId: string
    language: Language
    letter: JSONColumnType<Letter>
    tries: Generated<number>
    isRejected: Generated<boolean>
    createdAt: Date
    nextTryAt: Date
  }
}
