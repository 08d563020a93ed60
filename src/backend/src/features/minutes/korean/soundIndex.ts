import { gapCost, soundsOf, swapCost } from './sound'

/** Words in a tree of their sounds, so that a search skips all that begin unlike what was heard. */
export interface SoundIndex {
  next: Map<string, SoundIndex>
  /** What it costs that the sound which leads here was not heard. */
  lost: number
  word?: string
}

/** Of words that sound the same, the first is kept. */
export function indexBySound(words: Iterable<string>): SoundIndex {
  const root: SoundIndex = { next: new Map(), lost: 0 }
  for (const word of words) {
    let node = root
    let before = ''
    for (const sound of soundsOf(word)) {
      const child = node.next.get(sound) ?? { next: new Map(), lost: gapCost(sound, before) }
      node.next.set(sound, child)
      node = child
      before = sound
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
  const swapsBySound = new Map<string, number[]>()
  const walk = (node: SoundIndex, costs: number[]): void => {
    node.next.forEach((child, sound) => {
      let swaps = swapsBySound.get(sound)
      if (!swaps)
        swapsBySound.set(sound, (swaps = [...heard].map((other) => swapCost(sound, other))))
      const { lost, word } = child
      const row = costs.slice()
      let least = (row[0] = costs[0]! + lost)
      for (let place = 0; place < heard.length; place++) {
        const cost = Math.min(
          costs[place]! + swaps[place]!,
          costs[place + 1]! + lost,
          row[place]! + extra[place]!
        )
        row[place + 1] = cost
        if (cost < least) least = cost
      }
      if (least > mostCost) return
      if (word)
        row.forEach((cost, length) => cost <= mostCost && matches.push({ word, length, cost }))
      walk(child, row)
    })
  }
  let skipped = 0
  walk(index, [0, ...extra.map((cost) => (skipped += cost))])
  return matches
}
