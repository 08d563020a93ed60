import type { Ending } from './endings'
import { meantWords } from './fillers'
import { withParticle } from './standard'
import { koreanWords, verbStem, type Word } from './words'
import { withUnits } from './written'

/** A word, or a verb together with the words that only inflect it: 잡아 주셔야 돼요. */
export interface Phrase extends Word {
  sense?: 'prohibited' | 'when' | 'before' | 'after'
  /** It was said as a duty or a request, whatever ending follows: 잡아야 되는데. */
  required?: boolean
}

interface Construction {
  after: Ending[]
  /** Matched against the dictionary forms of the next words, a noun with `+` and its particle. */
  words: RegExp
  sense?: Phrase['sense']
  /** It gives an order, even when it ends as a statement. */
  orders?: boolean
  only?: RegExp
  /** It only passes on what was said. In 가라고 하면 the saying itself is the point. */
  hearsay?: boolean
}

const THING = '(?:거|것|건|게)\\+\\S*'

const CONSTRUCTIONS: Construction[] = [
  { after: ['not'], words: /^말다 /, sense: 'prohibited' },
  { after: ['if', 'so'], words: /^안\+ 되다 /, sense: 'prohibited', only: /(?:[면믄모]은?|서는)$/ },
  { after: ['doing'], words: new RegExp(`^${THING} (?:금지\\+|안\\+ 되다) `), sense: 'prohibited' },
  { after: ['doing'], words: new RegExp(`^${THING} (?:잊다|빼먹다) 말다 `), orders: true },
  { after: ['bare'], words: /^(?:주|놓|두|버리|드리|불|부르|가지)다 / },
  { after: ['bare'], words: /^보다 /, only: /해$/ },
  { after: ['doing'], words: /^(?:걸\+로|것\+으로) (?:하다 |$)/, orders: true },
  { after: ['doing'], words: /^[거것]\+이다 / },
  { after: ['must'], words: /^[되하쓰]다 /, orders: true },
  { after: ['if'], words: /^[되좋]다 /, orders: true },
  { after: ['purpose', 'noun'], words: /^하다 /, orders: true, only: /(?:도록|기로)$/ },
  { after: ['noun'], words: /^바라다 /, orders: true },
  { after: ['quotedOrder'], words: /^(?:하|그러)다 /, orders: true, hearsay: true },
  { after: ['quote'], words: /^(?:하|그러)다 /, hearsay: true },
  { after: ['future'], words: /^것\+ $/, orders: true },
  { after: ['future'], words: /^(?:거|것|예정)\+이다 / },
  { after: ['future'], words: /^(?:때|경우|적)\+(?:에?는?|엔) /, sense: 'when' },
  { after: ['noun'], words: /^전\+에? /, sense: 'before' },
  { after: ['done'], words: /^(?:(?:다음|후|뒤)\+에?|담\+에) /, sense: 'after' },
  { after: ['and'], words: /^나다 (?:(?:다음|후|뒤)\+에? )?/, sense: 'after' },
]

const keyOf = (word: Word): string =>
  verbStem(word)
    ? `${verbStem(word)}다`
    : `${word.noun}+${word.ending && word.noun !== '금지' ? '이다' : word.particle}`

function absorbed(phrase: Phrase, next: Word[], denied: boolean): [Phrase, number] | undefined {
  const { ending } = phrase
  if (
    !ending ||
    phrase.readings.length === 0 ||
    phrase.mark ||
    (phrase.sense && !/^(?:quotedOrder|must|purpose|bare|future|noun)$/.test(ending)) ||
    !next[0]
  )
    return undefined
  const [compound] =
    ending === 'bare' && !phrase.sense && verbStem(next[0])
      ? koreanWords(phrase.text + next[0].text + next[0].mark)
      : []
  if (compound?.known && verbStem(compound).length > phrase.text.length) return [compound, 1]

  const keys = next.map((word) => `${keyOf(word)} `).join('')
  for (const { after, words, sense, orders, only, hearsay } of CONSTRUCTIONS) {
    const match = after.includes(ending) && only?.test(phrase.text) !== false && words.exec(keys)
    if (!match || (hearsay && !/^(?:statement|because|but|so|not)$/.test(next[0].ending ?? '')))
      continue
    // 안 쓰면 안 돼요 is a double negative, and stays as it was said.
    if (sense === 'prohibited' && (denied || /^(?:않|없|못하|아니)$/.test(verbStem(phrase))))
      continue
    const taken = next.slice(0, match[0].split(' ').length - 1)
    const last = taken.at(-1) ?? phrase
    const readings = phrase.readings.map((reading) => ({
      ...reading,
      past: !orders && (reading.past || (last.readings[0]?.past ?? false)),
    }))
    const ordered = orders && /^(?:statement|bare|)$/.test(last.ending ?? '')
    const text = [phrase, ...taken].map((word) => word.text).join(' ')
    return [
      {
        ...phrase,
        text,
        readings,
        sense: sense ?? phrase.sense,
        required: orders ?? phrase.required,
        mark: last.mark,
        ending: ordered ? 'order' : (last.ending ?? ending),
      },
      taken.length,
    ]
  }
  return undefined
}

/** Turns of phrase that only their neighbours explain. */
function rephrased(text: string): string {
  return (
    text
      // 닫아 달래요 passes on a request.
      .replace(
        /(?<=[아어여해워와려져혀겨쳐펴켜꺼써줘놔둬빼내]) 달(?:래요?|랍니[다더]|란다)(?![가-힣])/g,
        ' 주세요'
      )
      .replace(/(?<=[보신]고) (?=바랍니다)/g, '하시기 ')
      .replace(/(?<=[은는린친진힌긴인운둔한된] )[데디]다가?(?= )/g, '곳에')
      // The south-west says 쓰덜 말고 for 쓰지 말고.
      .replace(/(?<=[가하허쓰대오타])덜 (?=[마말])/g, '지 ')
      .replace(/(?<=^| )([가-힣]+)[하허]고(?= \S+ (?:사이|새에|틈))/g, (_, noun: string) =>
        withParticle(noun, '와')
      )
  )
}

/** Speech as phrases, without its fillers and stammered words. */
export function phrasesOf(text: string): Phrase[] {
  const words = meantWords(rephrased(withUnits(text)))
  const phrases: Phrase[] = []
  for (let index = 0; index < words.length; index++) {
    let phrase: Phrase = words[index]!
    const denied = /^[안못]$/.test(phrases.at(-1)?.text ?? '')
    for (
      let step;
      (step = absorbed(phrase, words.slice(index + 1, index + 4), denied));
      index += step[1]
    )
      phrase = step[0]
    phrases.push(phrase)
  }
  return phrases
}
