import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { mersenne } from 'pure-rand/generator/mersenne'

export type Chance = {
  /** From 0 to `bound` − 1. */
  below(bound: number): number
  pick<Item>(items: readonly Item[]): Item
  shuffled<Item>(items: readonly Item[]): Item[]
}

/** The same seed gives the same choices. */
export function seededChance(seed: number): Chance {
  const generator = mersenne(seed)
  const below = (bound: number): number => uniformInt(generator, 0, bound - 1)
  return {
    below,
    pick: (items) => {
      const item = items.length > 0 ? items[below(items.length)] : undefined
      if (item === undefined) throw new RangeError('There is nothing to pick from')
      return item
    },
    shuffled: (items) =>
      items
        .map((item) => ({ item, order: below(2 ** 30) }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
  }
}
