import { gapCost, soundsOf, swapCost } from './sound'

/** Words in a tree of their sounds, so that a search skips all that begin unlike what was heard. */
export interface SoundIndex {
  next: Map<string, SoundIndex>
  word?: string
}

/** Of words that sound the same, the first is kept. */
export function indexBySound(words: Iterable<string>): SoundIndex {
  const root: SoundIndex = { next: new Map() }
  for (const word of words) {
    let node = root
    for (const sound of soundsOf(word)) {
      const child = node.next.get(sound) ?? { next: new Map() }
      node.next.set(sound, child)
      node = child
    }
    node.word ??= word
  }
  return root
}

export interface Match {
  word: string
  /** How many of the heard sounds it accounts for, from their start. */
  length: number
  cost: number
}

/** The words that the heard sounds begin with, by an edit distance that knows which are alike. */
export function wordsHeard(index: SoundIndex, heard: string, mostCost: number): Match[] {
  const matches: Match[] = []
  const extra = [...heard].map((sound, place) => gapCost(sound, heard.charAt(place - 1)))
  const walk = (node: SoundIndex, before: string, costs: number[]): void => {
    for (const [sound, child] of node.next) {
      const lost = gapCost(sound, before)
      const row = [costs[0]! + lost]
      for (let place = 0; place < heard.length; place++) {
        const swapped =
          costs[place]! > mostCost ? Infinity : costs[place]! + swapCost(sound, heard.charAt(place))
        row.push(Math.min(swapped, costs[place + 1]! + lost, row[place]! + extra[place]!))
      }
      if (!row.some((cost) => cost <= mostCost)) continue
      const { word } = child
      if (word)
        row.forEach((cost, length) => cost <= mostCost && matches.push({ word, length, cost }))
      walk(child, sound, row)
    }
  }
  let skipped = 0
  walk(index, '', [0, ...extra.map((cost) => (skipped += cost))])
  return matches
}
