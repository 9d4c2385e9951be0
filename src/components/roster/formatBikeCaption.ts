import type { RiderName } from '@nabda/core/contract/studio/teaching'
import { initialOf } from '@nabda/core/rules/typing'

/** The first name, followed by a last initial if several of `classRiders` share it. */
export function formatBikeCaption(
  { firstName, lastName }: RiderName,
  classRiders: RiderName[],
): string | undefined {
  if (!firstName) return undefined
  const isShared = classRiders.filter((rider) => rider.firstName === firstName).length > 1
  // The final word distinguishes "Al Marri" from "Al-Kuwari".
  const familyName = lastName?.split(/[\s-]+/).at(-1)
  return isShared && familyName ? `${firstName} ${initialOf(familyName)}` : firstName
}
