import { once, readSections } from '../dataFiles'
import { PARTICLES } from './endings'
import { withParticle } from './standard'
import type { Word } from './words'

const tables = once(() => {
  const entries = (line: string): [string, string][] => {
    const [spoken = '', written = ''] = line.split(/ *= */)
    return spoken.split(' ').map((word) => [word, written])
  }
  return new Map(
    readSections('wording/ko-words.txt').map(({ heading, lines }) => [
      heading,
      new Map(lines.flatMap(entries)),
    ])
  )
})

export const lookUp = (table: string, spoken: string): string | undefined =>
  tables().get(table)?.get(spoken)

export const joined = (...parts: string[]): string => parts.filter(Boolean).join(' ')

const letterNames = once(() => {
  const names = [...(tables().get('letters')?.keys() ?? [])].sort((a, b) => b.length - a.length)
  return new RegExp(names.join('|'), 'g')
})

/** 엘이디 is LED. 비디오 could be letters too, so one of them must be no everyday syllable. */
function acronym(noun: string): string | undefined {
  const names = noun.match(letterNames()) ?? []
  const spelt =
    names.join('') === noun &&
    (names.length > 2 || noun.length > 3) &&
    names.some((name) => name.length > 1 || /[엘엠엔큐알]/.test(name))
  return spelt ? names.map((name) => lookUp('letters', name)).join('') : undefined
}

function withLetters(text: string): string {
  for (let length = 3; length <= text.length; length++) {
    const letters = PARTICLES.has(text.slice(length)) && acronym(text.slice(0, length))
    if (letters) return letters + text.slice(length)
  }
  return text
}

const WRITTEN_PARTICLES: [RegExp, string][] = [
  [/^[저나내]한테/, '진행자에게'],
  [/[한헌][테티](?=[는도만]?$)/, '에게'],
  [/한텐$/, '에게는'],
  [/에다가?$/, '에'],
  [/까정/, '까지'],
  [/(?<=^것|.에서?)두$/, '도'],
  [/으루(?=[는도만]?$)/, '으로'],
  [/(?<=.(?:[은는도만로씩]|부터|까지|에서))요$/, ''],
]

/** A noun and its particle, in the words of a document. */
function writeNoun({ text, noun, particle, known }: Word, bare: boolean): string {
  const formal = lookUp('nouns', noun) ?? noun
  if (bare) return withLetters(formal)
  if (/^(?:[하허]고|이?랑)$/.test(particle) && known) return withParticle(formal, '와')
  if (particle === '엔' && known) return `${formal}에는`
  const word = lookUp('words', text) ?? (formal === noun ? text : withParticle(formal, particle))
  return withLetters(WRITTEN_PARTICLES.reduce((said, [from, to]) => said.replace(from, to), word))
}

const NUMERAL = /^(?:몇|[몇수일이삼사오육칠팔구]*[십백천])$/

/** Nouns as a form writes them. Before a verbal noun they lose their subject and object particles. */
export function writeNouns(words: Word[], terse: boolean): string {
  return joined(
    ...words.map((word, index) => {
      const { text, noun, particle, known, mark } = word
      const after = words.slice(index + 1)
      if (terse && after.length === 0 && /^(?:다|많이)$/.test(text))
        return text === '다' ? '' : '다량'
      // Without its particle, a noun would read as one compound with the next: 안전대 케이지에.
      const nextToVerb = after.every(
        (later) => !later.particle && (later.known || /^[을를]$/.test(particle))
      )
      const spare =
        /^[을를]$/.test(particle) || (known && /^[은는이가]$/.test(particle) && after.length < 2)
      // After a number, 분 is a minute and 건 a case.
      const written = NUMERAL.test(words[index - 1]?.text ?? '')
        ? text
        : writeNoun(word, terse && nextToVerb && spare && !/^[거것]$/.test(noun))
      return mark && !/^[은는]$/.test(particle) ? `${written},` : written
    })
  )
}

const WEIGHT = /무게|무거|무겁|중량|하중|체중|포대|박스|허리|킬로짜리|(?:^| )들(?:[다면고지]| 때)/
const SPEED = /시속|속도|서행|주행|과속/

/** Speech with its counts of people, and the 킬로 whose meaning is plain, as a form writes them. */
export function withUnits(text: string): string {
  const [weight, speed] = [WEIGHT.test(text), SPEED.test(text)]
  return text
    .replace(/(?<=\d) ?킬로(?![와볼파헤칼뉴])/g, weight === speed ? '킬로' : weight ? 'kg' : 'km')
    .replace(
      /(?<=^| )([두세네]) (?:사람|분)(?=(?:[은이만]|씩|이서)? )/g,
      (_, count: string) => `${'두세네'.indexOf(count) + 2}명`
    )
}
