import { hasBatchim } from 'es-hangul'
import { glossaryOf } from '../glossary'
import { splitWords, type Token, wordSet } from '../token'
import { COPULAS, type Ending, PARTICLES } from './endings'
import { compoundReading, guessReading, type Reading, readingsOf } from './verbs'

/** A noun with its particle, a noun with 이다 or 하다, or a verb. */
export interface Word extends Token {
  /** Empty for a plain verb. */
  noun: string
  particle: string
  /** The verbs that it can be, the likeliest first. Empty for a noun. */
  readings: Reading[]
  /** The ending of its verb, or of 이다. */
  ending?: Ending
  /** Every part of it is in the glossary or the list of verbs. */
  known: boolean
}

type Parts = Pick<Word, 'noun' | 'particle' | 'readings' | 'ending' | 'known'>

const LONGEST_WORD = 20
const VERB_MAKERS = wordSet('하 되 시키 당하 받 드리')
const LIGHT_VERBS = wordSet('하 되 있 없 않 말 보 주 가 오 같 그러 아니 놓 두 알 좋 나')
const BOUND_NOUNS = wordSet(
  '거 것 게 건 걸 수 때 데 중 전 후 뒤 다음 채 분 쪽 등 적 뿐 번 개 경우 정도 때문 동안'
)
export const ADVERBS =
  wordSet(`안 못 다 더 잘 좀 꼭 또 딱 막 확 이 그 저 먼저 바로 바로바로 그대로 그냥 같이 함께 따로 전부 모두
  계속 제일 가장 새로 서로 직접 지금 다시 미리 가까이 멀리 절대 절대로 완전히 무조건 반드시 우선 없이 이제 많이 즉시 갑자기
  한꺼번에 조금 조금씩 살짝 자꾸 자주 천천히 빨리 아예 아직 너무 일단 잠깐 항상 수시로 함부로 임의로 제대로 똑바로 거꾸로 골고루
  충분히 단단히 깨끗이 꼼꼼히 특히 오히려 억지로 저절로 스스로 둘이 둘이서 혼자서 아무도 아무 그리고 그라고 글고 그래서 그러니까
  근데 그럼 그러면 이렇게 그렇게 어떻게 하나 둘 셋 넷 네 예 자 어 아 뭐 및 거의`)
/** After these, a syllable such as 줄, 선 or 열 is a verb and not a noun. */
const AFTER_MODIFIER = /^(?:때|수[가도]?$|거[는야예고니다라]?|겁니|것|다음|후|뒤에|채|경우|테니)/
const NEGATION =
  /^(?:마[세라십이소쇼요씨셔]|마우$|마시[고구라오죠기]|마$|말[고구아어았라랍래자것]|말$|맙시|않|못)/
const SHORT_FORMS = new Map([
  ['겁니다', '거입니다'],
  ['겁니더', '거입니더'],
  ['낍니더', '거입니더'],
  ['깁니더', '거입니더'],
  ['기래요', '거래요'],
  ['기고', '거고'],
  ['기다', '거다'],
  ['거여유', '거예요'],
  ['거구', '거고'],
  ['테니', '거니까'],
  ['텐께', '거니까'],
  ['끼다', '거다'],
  ['끼라', '거라'],
  ['끼니까', '거니까'],
  ['건데', '거인데'],
  ['건데요', '거인데'],
  ['건디', '거인데'],
  ['낀데', '거인데'],
  ['텐데', '거인데'],
  ['테니까', '거니까'],
  ['텡께', '거니까'],
  ['겨', '거야'],
  ['땐', '때는'],
])

const RESPELLINGS: [RegExp, string][] = [
  [/[응음][께게]$/, '으니께'],
  [/(?<=.)잉게$/, '이니께'],
  [/(?<=.)징[께게]$/, '지니께'],
  [/(?<=.)강[께게]$/, '가니께'],
  [/드라(?=고?$)/, '더라'],
  [/슈$/, '어유'],
  [/슴다$/, '습니다'],
  [/^헙(?=[니시])/, '합'],
  [/(?<=.[은는도만])요$/, ''],
]

/** The glossary terms that a noun is made of, or nothing. */
export function termsIn(noun: string, whole = true): string[] | undefined {
  const glossary = glossaryOf('ko')
  if (glossary.has(noun) && (whole || noun.length > 1)) return [noun]
  for (let length = noun.length - 2; length >= 2; length--) {
    const head = noun.slice(0, length)
    const rest = glossary.has(head) && termsIn(noun.slice(length), false)
    if (rest) return [head, ...rest]
  }
  return undefined
}

const isKnown = (noun: string): boolean =>
  BOUND_NOUNS.has(noun) ||
  /^[\d.]+(?:[a-zA-Z%]+|[가-힣]|시간|호기|킬로|번째|가지)?$/.test(noun) ||
  termsIn(noun) !== undefined

/** 은, 이 and 을 follow a consonant, and 는, 가 and 를 a vowel. */
function agrees(noun: string, suffix: string): boolean {
  if (!/[가-힣]$/.test(noun)) return true
  if (/^(?:[은이을과]|으로)/.test(suffix))
    return hasBatchim(noun) || (/^이./.test(suffix) && isKnown(noun))
  return !/^(?:[는가를와랑나라예야여유요다죠고니래랍란]|거든|잖)/.test(suffix) || !hasBatchim(noun)
}

/** The ways to cut a word into a noun and one of these suffixes, the longest noun first. */
function cuts(text: string, suffixes: { has(suffix: string): boolean }): [string, string][] {
  const found: [string, string][] = []
  for (let length = text.length; length > 0; length--) {
    const [noun, suffix] = [text.slice(0, length), text.slice(length)]
    if (suffixes.has(suffix) && agrees(noun, suffix)) found.push([noun, suffix])
  }
  return found
}

const asNoun = ([noun, particle]: [string, string]): Parts => ({
  noun,
  particle,
  readings: [],
  known: isKnown(noun),
})
const asCopula = ([noun, copula]: [string, string]): Parts => ({
  ...asNoun([noun, '']),
  ending: COPULAS.get(copula),
})
const asVerb = (readings: Reading[], noun = '', known = true): Parts => ({
  noun,
  particle: '',
  readings,
  ending: readings[0]?.ending,
  known,
})

function nounWithVerb(text: string): Parts | undefined {
  for (let length = text.length - 1; length > 0; length--) {
    const noun = text.slice(0, length)
    const known = isKnown(noun)
    const readings = readingsOf(text.slice(length)).filter(
      ({ verb, ending }) =>
        VERB_MAKERS.has(verb.stem) && (known || (length > 1 && ending !== 'noun'))
    )
    if (readings.length > 0 && !text.endsWith('함')) return asVerb(readings, noun, known)
  }
  return undefined
}

/** 하고 is "do, and" after an activity, and plain "and" after a thing. */
function isActivity(noun: string): boolean {
  const glossary = glossaryOf('ko')
  const term = glossary.get(termsIn(noun)?.at(-1) ?? noun.slice(-2))
  return term?.category === 'activity' || term?.category === 'accident'
}

function partsOf(spoken: string, next: string, before: Parts | undefined): Parts {
  if (spoken.length > LONGEST_WORD || ADVERBS.has(spoken)) {
    return { noun: spoken, particle: '', readings: [], known: ADVERBS.has(spoken) }
  }
  // 겁니다 is "will" only after a verb, and 마시고 is "don't" only after -지.
  const modified = /^(?:future|doing|done)$/.test(before?.ending ?? '')
  const text =
    (modified && SHORT_FORMS.get(spoken)) ||
    RESPELLINGS.reduce((word, [from, to]) => word.replace(from, to), spoken)
  const [thing] = modified ? cuts(text, COPULAS).filter(([noun]) => /^[거것]$/.test(noun)) : []
  if (thing) return asCopula(thing)
  const [dont] =
    before?.ending === 'not' ? readingsOf(text).filter(({ verb }) => verb.stem === '말') : []
  if (dont) return asVerb([dont])

  const nouns = cuts(text, PARTICLES).filter(
    ([noun, particle]) => !/^[하허]고$/.test(particle) || !isActivity(noun)
  )
  const knownNoun = nouns.find(([noun]) => isKnown(noun))
  const beforeNegation = NEGATION.test(next)
  const readings = readingsOf(text).filter(({ ending }) => !beforeNegation || ending !== 'question')
  const verbFirst =
    (text.length === 1 || text.endsWith('는')
      ? AFTER_MODIFIER.test(next)
      : /^[보신]고$/.test(text) && (next !== '' || before?.ending === 'bare')) ||
    (text.endsWith('는') &&
      /^(?:게$|놈|사고|사람|위험|일[이도은]$)/.test(next) &&
      readings[0]?.verb.sort === 'events') ||
    (beforeNegation && text.endsWith('지')) ||
    (knownNoun?.[0].length === 1 && /^(?:[하허]고|나|이나)$/.test(knownNoun[1]))
  if (readings.length > 0 && (verbFirst || !knownNoun)) return asVerb(readings)
  if (knownNoun) return asNoun(knownNoun)

  const copulas = cuts(text, COPULAS)
  const knownCopula = copulas.find(([noun]) => isKnown(noun))
  if (knownCopula) return asCopula(knownCopula)
  const made = nounWithVerb(text)
  if (made) return made
  const copula = copulas.findLast(
    ([, suffix]) => /^(?:[입인예]|이[^제]|에요)./.test(`${suffix} `) && suffix.length > 1
  )
  const compound = compoundReading(text)
  if (copula && !compound) return asCopula(copula)
  const guessed = compound ?? guessReading(text, beforeNegation)
  if (guessed) return asVerb([guessed], '', false)
  return asNoun(
    nouns.findLast(([noun, particle]) => noun.length > 1 || /^[에을를]/.test(particle)) ?? [
      text,
      '',
    ]
  )
}

function stemsOf({ noun, readings }: Parts): string[] {
  if (noun) return (noun.length <= LONGEST_WORD && termsIn(noun)) || [noun]
  return readings.slice(0, 1).map(({ verb }) => `${verb.stem}다`)
}

function tagOf({ readings: [reading], ending, particle }: Parts): string {
  if (!ending) return `+${particle}`
  if (!reading) return `is-${ending}`
  return `${reading.past ? 'past' : reading.verb.sort}-${ending}`
}

export function koreanWords(text: string): Word[] {
  const words = splitWords(text)
  let before: Parts | undefined
  return words.map((word, index) => {
    const parts = partsOf(
      word.text,
      word.mark === '.' ? '' : (words[index + 1]?.text ?? ' '),
      before
    )
    before = word.mark === '.' ? undefined : parts
    const stems = stemsOf(parts)
    const content = parts.noun
      ? !BOUND_NOUNS.has(parts.noun) &&
        !ADVERBS.has(parts.noun) &&
        (parts.known || parts.noun.length > 1)
      : !LIGHT_VERBS.has(parts.readings[0]?.verb.stem ?? '')
    const category = glossaryOf('ko').get(stems.at(-1) ?? '')?.category
    const { noun, particle, readings, ending, known } = parts
    return {
      text: word.text,
      mark: word.mark,
      noun,
      particle,
      readings,
      ending,
      known,
      stems,
      tag: tagOf(parts),
      content,
      category,
    }
  })
}

/** The stem of a plain verb, such as 잡 for 잡으세요. Empty for anything else. */
export function verbStem(word: Word | undefined): string {
  return word && !word.noun ? (word.readings[0]?.verb.stem ?? '') : ''
}
