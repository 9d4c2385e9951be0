import type { Language, Role } from '@nabda/core/contract/account'
import type { ColumnType, Generated } from 'kysely'

export type CodePurpose = 'sign_in' | 'deletion'

export type AccountTables = {
  users: {
    id: Generated<string>
    authId: Generated<string>
    purchaseTag: Generated<string>
    role: Generated<Role>
    email: string | null
    firstName: string | null
    lastName: string | null
    phone: string | null
    dob: string | null
    emergencyContact: string | null
    womanConfirmed: Generated<boolean>
    setUpAt: Date | null
    waiverVersion: number | null
    waiverAcceptedAt: Date | null
    trialUsed: Generated<boolean>
    friendCode: string | null
    shareBookings: Generated<boolean>
    language: Generated<Language>
    favouriteBikeIds: Generated<string[]>
    hasImportedHistory: Generated<boolean>
    earlierRides: Generated<number>
    ownShoes: Generated<boolean>
    shoeSize: number | null
    saddleHeight: Generated<string>
    saddleDistance: Generated<string>
    handlebarHeight: Generated<string>
    createdAt: Date
    deactivatedAt: Date | null
    deactivationReason: string | null
    deletedAt: Date | null
  }
  sessions: {
    id: Generated<string>
    tokenHash: Buffer
    userId: string
    pushToken: string | null
    createdAt: Date
    expiresAt: Date
  }
  oneTimeCodes: {
    emailHash: Buffer
    purpose: CodePurpose
    codeHash: Buffer
    tries: number
    expiresAt: Date
  }
  departedAddresses: { emailHash: Buffer; trialUsed: boolean; deactivated: boolean }
  storedReplies: {
    userId: string
    requestHash: Buffer
    reply: ColumnType<unknown, string>
    createdAt: Date
  }
  rateLimits: { key: string; points: number; expire: number | null }
}
