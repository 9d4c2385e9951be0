import type { Generated } from 'kysely'

export type FriendTables = {
  users: { sharingDecided: Generated<boolean> }
  friendships: {
    id: Generated<string>
    requesterId: string
    addresseeId: string
    status: 'pending' | 'accepted' | 'declined'
    createdAt: Date
  }
  friendBarriers: { userId: string; otherId: string; kind: 'declined' | 'blocked' | 'withdrawn' }
  invites: {
    id: Generated<string>
    fromUserId: string
    toUserId: string
    classId: string
    status: Generated<'sent' | 'booked' | 'expired'>
    dismissed: Generated<boolean>
    createdAt: Date
  }
}
