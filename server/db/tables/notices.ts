import type { Language } from '@nabda/core/contract/account'
import type { Generated, JSONColumnType } from 'kysely'
import type { Letter } from '../../mail/letter'
import type { NoticeEvent } from '../../notices/events'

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
    kind: string
    title: string
    body: string
    link: JSONColumnType<object>
    createdAt: Date
    readAt: Date | null
  }
  noticeSettings: { userId: string }
  noticeMarks: { subjectId: string; dueAt: Date }
  mailOutbox: {
    id: Generated<string>
    serial: Generated<number>
    userId: string
    language: Language
    letter: JSONColumnType<Letter>
    tries: Generated<number>
    createdAt: Date
    nextTryAt: Date
  }
}
