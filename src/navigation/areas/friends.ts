import type { Screens } from '../../global/routes'
import AddFriend from '../../screens/friends/AddFriend'
import FriendRides from '../../screens/friends/FriendRides'
import InviteFriends from '../../screens/friends/InviteFriends'

export type FriendsParams = {
  AddFriend: undefined
  FriendRides: { friendId: string }
  InviteFriends: { classId: string }
}

export const friendsScreens: Screens<FriendsParams> = { AddFriend, FriendRides, InviteFriends }
