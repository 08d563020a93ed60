import { contentStems, textOf, type Token } from '../token'
import { leansOnNext } from './compose'
import { ORDINAL } from './fillers'
import { hazardLine } from './hazard'
import { countermeasureLine, instructionLine, topicLine, workLine } from './lines'
import { instructorLine } from './people'
import { koreanPeople } from './personal'
import { repairKorean } from './repair'
import { blurred, mishear } from './sound'
import { standardKorean } from './standard'
import { koreanWords } from './words'

const COUNTED = ['첫', '둘', '셋', '넷', '다섯', '여섯']

function ordinal(text: string): number | undefined {
  const said = ORDINAL.exec(text.replace(/^(?:자|그리고|그럼|다음),? /, ''))
    ?.slice(1)
    .find(Boolean)
  return said === undefined ? undefined : COUNTED.indexOf(said) + 1 || Number(said) || 1
}

/** Pairs of syllables as they sound, across spaces too, since a recogniser puts those anywhere. */
function fragments(tokens: Token[]): string[] {
  const syllables = [...blurred(tokens.map(({ text }) => text).join(''))]
  return syllables.slice(1).map((syllable, index) => syllables[index] + syllable)
}

/** 끼는 거 있고 closes one item of a list. */
const endsItem = (tokens: Token[], index: number): boolean =>
  /^(?:있[고구]|[하허]고)$/.test(tokens[index]?.text ?? '') &&
  /^(?:[거것게놈]도?|[일수]도)$/.test(tokens[index - 1]?.text ?? '')

function endsClause(tokens: Token[], index: number): boolean {
  const { text, tag, mark } = tokens[index]!
  // Hazards are often listed as 떨어지는 거, 끼이는 거.
  if (
    tokens[index - 1]?.tag === 'events-doing' &&
    /^(?:[거것]|경우)(?:[요예에고]|하고|이?랑)?$/.test(text)
  )
    return (
      tokens[index + 1]?.content !== false ||
      /^(?:그[렇리라]|또$|다음)/.test(tokens[index + 1]!.text)
    )
  if (endsItem(tokens, index)) return true
  if (/^(?:[둘셋넷]|다섯)째/.test(tokens[index + 1]?.text ?? '')) return true
  if (mark && tokens[index]?.category === 'accident')
    return tokens[index + 1]?.category !== 'accident'
  if (mark) return /-(?:because|but|order|statement|and|bare)$/.test(tag) || /^[거것]$/.test(text)
  return (
    /-(?:because|but)$/.test(tag) ||
    (/-(?:order|statement|and)$/.test(tag) && /.(?:니[다더]|시다|요|이소|시고)$/.test(text))
  )
}

function bindsToNext(tokens: Token[], index: number): boolean {
  const [word, next] = [tokens[index], tokens[index + 1]]
  const denied =
    /^(?:말다|않다|못하다|금지)$/.test(next?.stems[0] ?? '') ||
    (next?.text === '안' && tokens[index + 2]?.stems[0] === '되다')
  return (
    denied ||
    (!word?.mark && /^[안못]$/.test(word?.text ?? '')) ||
    (leansOnNext(tokens, index) &&
      !(endsItem(tokens, index) && tokens[index - 2]?.tag.startsWith('events')))
  )
}

function forbidden(tokens: Token[]): string[] {
  const parts = countermeasureLine(textOf(tokens)).split(', ')
  return parts
    .filter((part) => /(?:금지|엄금|말 것|않음|안 됨)$/.test(part))
    .flatMap((part) => [...contentStems(koreanWords(part))])
}

export const koreanGrammar = {
  repair: repairKorean,
  mishear,
  standard: standardKorean,
  correction:
    /(?:, (?:아 )?| 아,? )(?:(?:아니다|아니지|아니죠|아니고|아니네|아니야|아니|아이[다래제지네]|아녀|아이고 아니다|아니구나|아니여|아닙니다|아니에요|아입니더)(?:,? (?:[내제]가 )?(?:잘못 \S+?|(?:뭔|무슨) 소리\S*?|뭐래\S*?))?|(?<=아,? )(?:\S+ )?바뀌었[지죠네]\S*?|(?:[내제]가 )?잘못 (?:봤|말했|읽었)\S*?|죄송합니다|정정합니다)[,.]? /,
  fragments,
  endsClause,
  bindsToNext,
  ordinal,
  negation:
    /금지|엄금|금물|불가|자제|삼가|금연|금주|대신|외에|없|않|아니|(?<![가-힣])(?:[안못] |못[하해합]|안[되돼됩된됨]|미(?=착용|설치|체결|사용))|(?:지[는도]? ?|(?<![가-힣]))(?:말[고구아어라것자랍 ]|마[세라십시이소쇼요]|마우(?!스)|맙시)|지 ?마(?![가-힣])/,
  forbidden,
  people: koreanPeople,
  hazard: hazardLine,
  countermeasure: countermeasureLine,
  instruction: instructionLine,
  work: workLine,
  topic: topicLine,
  instructor: instructorLine,
}
