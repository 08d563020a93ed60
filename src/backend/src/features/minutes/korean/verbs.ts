import { once, readLists } from '../dataFiles'
import { wordSet } from '../token'
import { type Base, type Ending, endingOf } from './endings'

export interface Verb {
  stem: string
  /** An action can be ordered; an event happens; a quality is an adjective. */
  sort: 'actions' | 'events' | 'qualities'
  /** The forms that endings attach to. The first of each is the one that is written. */
  bases: Record<Base, [string, ...string[]]>
}

export interface Reading {
  verb: Verb
  ending: Ending
  past: boolean
}

// Decomposed, a syllable is its initial, its vowel and maybe a final, so finals can be swapped.
const jamo = (syllables: string): string[] => [...syllables.slice(-1).normalize('NFD')]
const withFinal = (stem: string, final: string): string =>
  stem.slice(0, -1) + (jamo(stem).slice(0, 2).join('') + final).normalize('NFC')
const finalOf = (syllable: string): string => jamo(syllable)[2] ?? ''
const vowelOf = (syllable: string): string => jamo(syllable)[1] ?? ''
const [N, L, M, B, SS, LM] = [...'안알암압았앎'].map(finalOf) as [
  string,
  string,
  string,
  string,
  string,
  string,
]

const BRIGHT = [...'아야오'].map(vowelOf)
const CONTRACTED = new Map(
  ['오와', '우워', '이여', '외왜'].map((pair) => [vowelOf(pair.charAt(0)), vowelOf(pair)])
)

function infinitives(stem: string): [string, ...string[]] {
  if (stem.endsWith('하')) return [`${stem.slice(0, -1)}해`, `${stem}여`]
  const [initial = '', vowel = '', final] = jamo(stem)
  const head = stem.slice(0, -1)
  const withVowel = (next: string): string => head + (initial + next).normalize('NFC')
  if (vowel === vowelOf('으') && !final) {
    const bright = BRIGHT.includes(vowelOf(head))
    if (stem.endsWith('르') && head) return [withFinal(head, L) + (bright ? '라' : '러')]
    return [withVowel(vowelOf(bright ? '아' : '어'))]
  }
  const full = stem + (BRIGHT.includes(vowel) ? '아' : '어')
  if (stem.endsWith('놓')) return [full, `${head}놔`]
  if (stem === '말') return [full, '마', '말어']
  // The west of the country says 잡어 for 잡아.
  if (final || vowel === vowelOf('위')) return full.endsWith('아') ? [full, `${stem}어`] : [full]
  const contracted = CONTRACTED.get(vowel)
  return [contracted ? withVowel(contracted) : stem, full]
}

export function conjugate(stem: string, sort: Verb['sort'], irregular?: string): Verb {
  const final = finalOf(stem)
  const infinitive: [string, ...string[]] = irregular ? [irregular] : infinitives(stem)
  const closed = final !== '' && final !== L
  const irregularOpen = irregular?.replace(/[워와]$/, '우').replace(/[아어]$/, '으')
  const open = closed ? (irregularOpen ?? `${stem}으`) : stem
  const short = final === L ? withFinal(stem, '') : open
  const [past = '', ...pasts] = infinitive.map((form) => withFinal(form, SS))
  return {
    stem,
    sort,
    bases: {
      stem: [stem],
      open: [open],
      short: [short],
      present: [closed ? stem : short],
      infinitive,
      past: [past, ...pasts],
      done: [withFinal(short, N)],
      future: [withFinal(short, L)],
      noun: [withFinal(short, final === L ? LM : M)],
      formal: closed ? [`${stem}습`, withFinal(short, B)] : [withFinal(short, B)],
      plain: [closed ? `${stem}는` : withFinal(short, N)],
    },
  }
}

type BaseIndex = Map<string, [Verb, Base][]>

function addBases(index: BaseIndex, spoken: Verb, verb = spoken): void {
  for (const [base, forms] of Object.entries(spoken.bases) as [Base, string[]][]) {
    for (const form of forms) index.set(form, [...(index.get(form) ?? []), [verb, base]])
  }
}

function indexBases(verbs: Verb[]): BaseIndex {
  const index: BaseIndex = new Map()
  for (const verb of verbs) addBases(index, verb)
  return index
}

function verbOf(entry: string, sort: Verb['sort']): Verb {
  const [, stem = entry, irregular] = /^(.+)다(?:\((.+)\))?$/.exec(entry) ?? []
  return conjugate(stem, sort, irregular)
}

const lexicon = once(() => {
  const lists = readLists('verbs/ko.txt')
  const verbs = (['actions', 'events', 'qualities'] as const).flatMap((sort) =>
    (lists.get(sort) ?? []).map((entry) => verbOf(entry, sort))
  )
  const index = indexBases(verbs)
  for (const entry of lists.get('dialect') ?? []) {
    const [spoken = '', written] = entry.split(/\s*=\s*/)
    const standard = verbs.find(({ stem }) => `${stem}다` === written)
    if (standard) addBases(index, verbOf(spoken, standard.sort), standard)
  }
  return index
})

export const verbForms = (): Iterable<string> => lexicon().keys()

/** Verbs that only colour the one before them: 잡아 주다, 묶어 놓다. */
const AUXILIARIES = wordSet('주 놓 두 보 버리 드리 불')
const HONORIFIC = indexBases([conjugate('시', 'actions')])
/** After 았 and 겠 every verb goes on as 있다 does. */
const TENSED = indexBases([conjugate('있', 'qualities')])

type Inflection = Omit<Reading, 'verb'>

function inflection(base: Base, rest: string): Inflection | undefined {
  if (base === 'past') {
    const [tensed] = rest ? readingsIn(TENSED, `있${rest}`) : []
    return tensed && { ending: tensed.ending === 'bare' ? 'statement' : tensed.ending, past: true }
  }
  const ending = endingOf(base, rest)
  if (ending) return { ending, past: false }
  if (!rest) return undefined
  if (base === 'short') return readingsIn(HONORIFIC, rest)[0]
  if (base === 'stem' && /^[겠겄]./.test(rest)) return readingsIn(TENSED, `있${rest.slice(1)}`)[0]
  if (base !== 'infinitive') return undefined
  if (/^야./.test(rest))
    return readingsOf(rest.slice(1)).find(({ verb }) => /^[하되]$/.test(verb.stem))
  return readingsOf(rest).find(({ verb }) => AUXILIARIES.has(verb.stem))
}

function readingsIn(index: BaseIndex, word: string): Reading[] {
  const readings: Reading[] = []
  for (let length = word.length; length > 0; length--) {
    for (const [verb, base] of index.get(word.slice(0, length)) ?? []) {
      const found = inflection(base, word.slice(length))
      if (found) readings.push({ verb, ending: found.ending, past: found.past })
    }
  }
  return readings
}

/** Every way to read a word as a known verb, the likeliest first. */
export function readingsOf(word: string): Reading[] {
  const readings = readingsIn(lexicon(), word)
  // Nobody orders an event: 쓰이소 is 쓰다, and 부세요 is not 불다.
  const unlikely = ({ verb, ending }: Reading): number =>
    Number(ending === 'order' && verb.sort !== 'actions')
  return readings.sort((a, b) => unlikely(a) - unlikely(b))
}

const UNMISTAKABLE =
  /^(.+?)(?:으?(?:세요|십시오|시고요?|니까|면서|이소)|습니다|겠습니다|다가|거든요|잖아요?|도록)$/

/** 빨아들이다 is in no list, but 빨다 and 들이다 are. */
export function compoundReading(word: string): Reading | undefined {
  for (let length = 2; length < word.length - 1; length++) {
    const head = word.slice(0, length)
    const [reading] = lexicon()
      .get(head)
      ?.some(([, base]) => base === 'infinitive')
      ? readingsOf(word.slice(length))
      : []
    if (!reading) continue
    const { stem, sort, bases } = reading.verb
    return { ...reading, verb: conjugate(head + stem, sort, head + bases.infinitive[0]) }
  }
  return undefined
}

/** A long verb of what happens is still that verb under an ending that no table has. */
function dialectReading(word: string): Reading | undefined {
  for (let length = word.length - 1; length >= 3; length--) {
    const [verb, base] = lexicon().get(word.slice(0, length))?.[0] ?? []
    if (verb?.sort === 'events')
      return { verb, ending: word.endsWith('가') ? 'so' : 'statement', past: base === 'past' }
  }
  return undefined
}

/** 망가뜨려요 and 으깨진다 end as only a verb in ㅣ does. */
function stemInI(word: string): string | undefined {
  const [, head, last] = /^(..+)(?=[려져겨혀쳐][요유서]$|[린진긴힌친]다$)(.)/.exec(word) ?? []
  return head && last && head + `${jamo(last)[0]}${vowelOf('이')}`.normalize('NFC')
}

/** Reads a verb that is in no list, where its form leaves no doubt that it is one. */
export function guessReading(word: string, beforeNegation: boolean): Reading | undefined {
  const formal = /^(.+)(?:니다|시다|니더)$/.exec(word)?.[1]
  const stem =
    UNMISTAKABLE.exec(word)?.[1] ??
    stemInI(word) ??
    (beforeNegation ? /^(.+)지[는도]?$/.exec(word)?.[1] : undefined) ??
    (formal && finalOf(formal) === B ? withFinal(formal, '') : undefined)
  if (!stem || !/[가-힣]$/.test(stem)) return dialectReading(word)
  const ordered = beforeNegation || /(세요|시오|시고요?|이소|시다)$/.test(word)
  return readingsIn(indexBases([conjugate(stem, ordered ? 'actions' : 'events')]), word)[0]
}
