/** How many requests and invites wait for her. */
export function useFriendsBadge(): number {
  return 0
}
