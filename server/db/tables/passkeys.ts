import type { Generated } from 'kysely'

export type PasskeyTables = {
  passkeys: {
    id: Generated<string>
    userId: string
    credentialId: string
    publicKey: Buffer
    counter: number
    aaguid: string
    createdAt: Date
    lastUsedAt: Date | null
  }
  passkeyChallenges: { challengeHash: Buffer; userId: string | null; expiresAt: Date }
}
