import type { StudioInfo, Waiver } from '@nabda/core/contract/account'
import type { StaffAction } from '@nabda/core/contract/studio/staffActions'
import type { Generated } from 'kysely'

export type StudioTables = {
  settings: StudioInfo
  waivers: Waiver & { createdAt: Date }
  staffLog: {
    id: Generated<number>
    actorId: string | null
    action: StaffAction
    riderId: string | null
    classId: string | null
    subject: string | null
    amount: number | null
    note: string | null
    createdAt: Date
  }
}
