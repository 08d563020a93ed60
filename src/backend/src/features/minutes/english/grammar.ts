import type { Token } from '../token'
import { hazardLine } from './hazard'
import { orderLine, topicLine, workLine } from './lines'
import { ORDINAL } from './rewriting'
import { instructorLine } from './people'
import { englishPeople } from './personal'
import { repairEnglish } from './repair'
import { standardEnglish } from './standard'

const COUNTED = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth']

function ordinal(text: string): number | undefined {
  const said = ORDINAL.exec(text.replace(/^(?:and|so|then|now|okay|right),? /i, ''))
    ?.slice(1)
    .find(Boolean)
    ?.toLowerCase()
  return said === undefined ? undefined : COUNTED.indexOf(said) + 1 || Number(said) || 1
}

/** The ends of long words, which compounds share: forklift and lift, handrail and rail. */
function fragments(tokens: Token[]): string[] {
  return tokens.flatMap(({ content, stems: [stem = ''] }) =>
    content && stem.length > 3 ? [stem.slice(0, 4), `${stem.slice(0, 4)}-`, stem.slice(-4)] : []
  )
}

function endsClause(tokens: Token[], index: number): boolean {
  const [word, next, later] = tokens.slice(index, index + 3)
  if (!later) return false
  if (
    next?.text === 'because' ||
    (next?.tag === 'so' && /^(?:actions|we|not|everyone)$/.test(later.tag))
  )
    return true
  return word?.mark === ',' && /^(?:so|and|but)$/.test(next?.tag ?? '')
}

/** In "don't stand on the rail and lean out", the "don't" covers both verbs. */
function bindsToNext(tokens: Token[], index: number): boolean {
  const [word, next] = [tokens[index], tokens[index + 1]]
  if (word?.tag === 'not' && !word.mark) return true
  const before = tokens.slice(Math.max(0, index - 12), index + 1)
  const sentence = before.slice(before.findLastIndex(({ mark }) => /[.?]/.test(mark)) + 1)
  if (!sentence.some(({ tag }) => tag === 'not')) return false
  if (next?.tag === 'or') return true
  if (!word?.mark)
    return next?.tag === 'actions' || (next?.tag === 'and' && tokens[index + 2]?.tag === 'actions')
  const after = tokens.slice(index + 1, index + 9)
  return (
    next?.tag === 'actions' &&
    after.find(({ tag, mark }) => tag === 'or' || /[.?]/.test(mark))?.tag === 'or'
  )
}

function forbidden(tokens: Token[]): string[] {
  let denied = false
  return tokens.flatMap(({ tag, mark, content, stems }) => {
    const covered = denied && content
    denied = (denied || tag === 'not') && !mark && !/^(?:until|if|so|but)$/.test(tag)
    return covered ? stems : []
  })
}

export const englishGrammar = {
  repair: repairEnglish,
  mishear: (text: string): string => text.toLowerCase(),
  standard: standardEnglish,
  correction:
    /,(?: (?:no|na[wh]|oh|er|wait|hang on|hold on),?){0,3} (?:(?:no|na[wh]),? (?:sorry|wait|hang on|hold on|actually|make that|I mean)|sorry|(?:scratch|scrub|strike|cancel) that|correction|I tell a lie|make that|my mistake|beg your pardon|no(?=,))(?:,? (?:no|sorry|I mean|make that|it's|listen to me|what am I saying))*,? | (?:no sorry|no wait|(?:scratch|scrub) that|sorry I mean|no what (?:am I|I am) saying) /i,
  fragments,
  endsClause,
  bindsToNext,
  ordinal,
  negation:
    /n't\b|\b(?:no|not|never|nobody|nothing|none|nor|cannot|without|avoid\w*|prohibit\w*|forbid\w*|banned|instead of|rather than|(?:keep|stay) (?:out|off|away|clear))\b/i,
  forbidden,
  people: englishPeople,
  hazard: hazardLine,
  countermeasure: orderLine,
  instruction: orderLine,
  work: workLine,
  topic: topicLine,
  instructor: instructorLine,
}
