import type { Screens } from '../../global/routes'
import InviteFriends from '../../screens/friends/InviteFriends'

export type FriendsParams = {
  InviteFriends: { classId: string }
}

export const friendsScreens: Screens<FriendsParams> = { InviteFriends }
