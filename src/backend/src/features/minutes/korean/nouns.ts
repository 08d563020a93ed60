import { once, readSections } from '../dataFiles'
import type { Word } from './words'

interface Wording {
  section: string
  objects: string[]
  /** The noun stands for the object too: 물 뿌리다 is 살수. */
  absorbs: boolean
  noun: string
}

const wordingsByVerb = once(() => {
  const index = new Map<string, Wording[]>()
  for (const { heading, lines } of readSections('wording/ko.txt')) {
    for (const line of lines) {
      const [, bracket, objects, verbs = '', noun = ''] =
        /^(?:([[(])(.+)[\])] )?(.+?) *= *(.+)$/.exec(line) ?? []
      const wording = {
        section: heading,
        objects: objects?.split(' ') ?? [],
        absorbs: bracket === '[',
        noun,
      }
      for (const verb of verbs.split(' ')) index.set(verb, [...(index.get(verb) ?? []), wording])
    }
  }
  return index
})

export interface VerbalNoun {
  noun: string
  /** The words before the verb that stay. */
  before: Word[]
}

function fits(word: Word, { objects, absorbs }: Wording): boolean {
  return objects.some((object) => {
    if (object.startsWith('@')) return word.category === object.slice(1)
    return absorbs || /^[가-힣]$/.test(object) ? word.noun === object : word.noun.endsWith(object)
  })
}

/** The noun that a form writes for a verb: 확인 for 확인하다, 착용 for 쓰다 after 안전모. */
export function verbalNoun(word: Word, before: Word[], sections: string[]): VerbalNoun | undefined {
  const [reading] = word.readings
  const plain = wordingsByVerb().get(`${word.noun}하다`)?.[0]?.noun ?? word.noun
  if (word.noun)
    return /^(?:하|시키|드리)$/.test(reading?.verb.stem ?? '') ? { noun: plain, before } : undefined
  const object = before.findLast(
    ({ content, noun, particle }) =>
      content && /^(?:[을를은는이가도만]|부터)?$/.test(particle) && !/^\d+[가-힣]+$/.test(noun)
  )
  for (const { verb } of word.readings) {
    for (const wording of wordingsByVerb().get(`${verb.stem}다`) ?? []) {
      if (!sections.includes(wording.section)) continue
      if (wording.objects.length === 0 ? verb !== reading?.verb : !object || !fits(object, wording))
        continue
      return {
        noun: wording.noun,
        before: before.filter((other) => !wording.absorbs || other !== object),
      }
    }
  }
  return undefined
}
