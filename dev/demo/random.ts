import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64'
import { mersenne } from 'pure-rand/generator/mersenne'

export interface Random {
  /** From `least` up to, but not including, `limit`. */
  between(least: number, limit: number): number
  chance(probability: number): boolean
  /** That many of the items, in their order. */
  some<Item>(items: readonly Item[], count: number): Item[]
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed)
  const next = (): number => uniformFloat64(generator)
  return {
    between: (least, limit) => least + next() * (limit - least),
    chance: (probability) => next() < probability,
    some(items, count) {
      let wanted = Math.floor(count)
      return items.filter((_, index) => next() < wanted / (items.length - index) && wanted-- > 0)
    },
  }
}
