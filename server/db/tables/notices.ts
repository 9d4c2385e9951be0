import type { Generated, JSONColumnType } from 'kysely'
import type { NoticeEvent } from '../../notices/events'

export type NoticeTables = {
  noticeOutbox: {
    id: Generated<string>
    userId: string
    aboutUserId: string | null
    event: JSONColumnType<NoticeEvent>
    createdAt: Date
  }
}
