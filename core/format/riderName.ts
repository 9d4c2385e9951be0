import type { RiderName } from '../contract/friends'

/** "Noor K.", as one rider is named to another. */
export function shortName({ firstName, lastInitial }: RiderName): string {
  return `${firstName} ${lastInitial}.`
}
