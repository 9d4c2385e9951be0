export const friendErrors = {
  rider_not_found: [404, 'No rider matches'],
  own_account: [409, 'That is her own account'],
  already_friends: [409, 'These riders are already friends'],
  blocked_by_her: [409, 'She has blocked this rider, and must unblock her first'],
  already_invited: [409, 'This friend is already invited to this class'],
  invite_limit: [409, 'All three invites for this class are used'],
} as const
