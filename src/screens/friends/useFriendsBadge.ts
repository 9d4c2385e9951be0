import { useCircle } from './useCircle'

/** How many requests and invites wait for her. */
export function useFriendsBadge(): number {
  const { circle } = useCircle()
  const unanswered = circle?.invites.filter((invite) => !invite.myBikeNumber) ?? []
  return (circle?.incoming.length ?? 0) + unanswered.length
}
