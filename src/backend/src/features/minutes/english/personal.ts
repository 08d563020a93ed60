import type { Cue } from '../cues'
import { isSiteTerm, type People } from '../people'
import { textOf, type Token } from '../token'
import { isEveryday } from './vocabulary'

const CALENDAR =
  /day(?:'s|s)?$|^(?:January|February|March|April|May|June|July|August|(?:Sept|Nov|Dec)ember|October)$/

const mayBeName = ({ text, content, category }: Token): boolean =>
  /^\p{Lu}\p{Ll}/u.test(text) && content && !category && !CALENDAR.test(text)

const isName = (token: Token): boolean =>
  mayBeName(token) &&
  (token.tag === 'name' || (!isEveryday(token) && !/...(?:ing|stly|tion|ment)$/.test(token.text)))

/** "At Hollins Farm", "the Denver flight". */
function isPlace(tokens: Token[], index: number): boolean {
  const before = tokens.slice(Math.max(0, index - 3), index).findLast(({ tag }) => tag !== 'name')
  return !before?.mark && /^(?:the|that|a|in|on|at|from)$/i.test(before?.text ?? '')
}

const isSubject = (token: Token, next: Token | undefined): boolean =>
  token.tag === 'its' ||
  /^(?:has|is|was|had|got|gets|takes|needs|suffers|can't)$/.test(next?.text ?? '')

const SOMEONE =
  /\b(?:I|I'm|I've|you've got|your \w+(?:'s| is) still|(?:the|our) (?:new|young|old) (?:lad|guy|girl|man|woman|starter|hire|fella)|(?:the|our) (?:apprentice|foreman|boss)|one of (?:the|our) (?:lads|guys|crew|men|girls))\b|^(?:\S+ ){0,2}my\b/i

const speaksOfOne = (tokens: Token[]): boolean =>
  SOMEONE.test(textOf(tokens)) ||
  nameIn(tokens) !== undefined ||
  tokens.some(
    (token, index) =>
      token.tag === 'he' || (mayBeName(token) && isSubject(token, tokens[index + 1]))
  )

const acts = (token: Token, next: Token | undefined): boolean =>
  !token.mark &&
  (isSubject(token, next) ||
    /^(?:was|ed|\w+-s)$/.test(next?.tag ?? '') ||
    /^(?:[a-z]{2,}[^s]s|blew|broke|fell|hurt|tore)$/.test(next?.text ?? ''))

/** A word that opens a sentence is a name if it is unknown and addressed or acting, or is later "he". */
function namesAt(tokens: Token[], index: number): boolean {
  const token = tokens[index]!
  if (!mayBeName(token) || (isPlace(tokens, index) && !acts(token, tokens[index + 1]))) return false
  if (token.tag === 'name') return true
  if (!acts(token, tokens[index + 1])) return isName(token) && token.mark !== ''
  return isName(token) || tokens.slice(index + 2, index + 7).some(({ tag }) => tag === 'he')
}

const nameIn = (tokens: Token[]): string | undefined =>
  tokens.find((_, index) => namesAt(tokens, index))?.stems[0]

const EXCUSED =
  /\b(?:so (?:s?he|keep h(?:im|er))|(?:don't|nobody) let h(?:im|er)|keep h(?:im|er) (?:off|out|away)|sent home|no \w+ for h(?:im|er))\b/i

function isDescribed(tokens: Token[], cues: Cue[]): boolean {
  const ownsStrange = tokens.some(
    (token, index) => /^(?:his|her)$/.test(tokens[index - 1]?.text ?? '') && !isEveryday(token)
  )
  if (nameIn(tokens) && (ownsStrange || EXCUSED.test(textOf(tokens)))) return true
  return tokens.some((token, index) => {
    const named = namesAt(tokens, index)
    const has =
      mayBeName(token) &&
      /^(?:has|had|(?:is|was) on) /.test(textOf(tokens.slice(index + 1, index + 4)))
    if (!named && !has && !/^s?he(?:'s)?$/i.test(token.text)) return false
    if (token.mark || (!acts(token, tokens[index + 1]) && !token.text.endsWith("'s"))) return false
    const rest = tokens.slice(index + 1, index + 9)
    const end = rest.findIndex(
      ({ mark }, place) => mark || /^(?:so|and|but|if|until)$/.test(rest[place + 1]?.tag ?? '')
    )
    const said = end < 0 ? rest : rest.slice(0, end + 1)
    const cued = (list: RegExp): boolean =>
      cues.some(
        (cue) => list.test(cue.name) && cue.token >= index && cue.token <= index + said.length
      )
    const working = said
      .slice(0, 2)
      .some(({ tag, text }) => tag === 'ing' && !/^(?:hav|suffer|recover|tak|gett|wait)/.test(text))
    const strange = said.some((word) => !/^(?:number|name)$/.test(word.tag) && !isEveryday(word))
    return (
      (strange || (named && cued(/^body$/))) &&
      !working &&
      !cued(/^(?:source|control) /) &&
      !said.some(isSiteTerm)
    )
  })
}

/** "His knee", unless "he" is any driver or any machine. */
function ownsBody(tokens: Token[], index: number): boolean {
  const owners = tokens.slice(Math.max(0, index - 3), index)
  const anyone = tokens
    .slice(0, index)
    .some(
      ({ category, text }) =>
        /^(?:person|equipment)$/.test(category ?? '') ||
        /^(?:some|any|every)(?:one|body)/i.test(text)
    )
  return owners.some(
    (owner) =>
      (owner.tag === 'its' && isName(owner)) ||
      /^(?:bad|dodgy|gammy|bum|busted|stiff|weak)$/.test(owner.text) ||
      (/^(?:his|her|my)$/i.test(owner.text) &&
        (!anyone || nameIn(tokens) !== undefined || SOMEONE.test(textOf(tokens))))
  )
}

function foresees(tokens: Token[]): boolean {
  const first = tokens.find(
    (token, index) =>
      /^(?:may|will|if|you|was|he)$/.test(token.tag) ||
      /^(?:I'm|I've)$/.test(token.text) ||
      ((isName(token) || token.tag === 'i') && isSubject(token, tokens[index + 1]))
  )
  const settled =
    /\b(?:still|[Yy]ou've got|I have|I'm|I've (?:been|got|had)|(?:[Ss]he|[Hh]e|(?!It|That|This|There|If|When|You)[A-Z][a-z]+)(?: has| had| \w+ (?:his|her)|'s (?:got|had|done)))\b/.test(
      textOf(tokens)
    )
  if (/\bI keep \w+ing\b/.test(textOf(tokens)) && tokens.some(isSiteTerm)) return true
  return !settled && /^(?:may|will|if|you)$/.test(first?.tag ?? '')
}

function arranges(tokens: Token[]): boolean {
  const text = textOf(tokens)
  if (tokens.some(({ tag }) => tag === 'he')) return true
  return (
    /^(?:(?:okay|right|well),? )?(?:then,? (?:you|stay|keep|take|swap|sit|stick|go|no|don't)|in that case)\b|, then\.?$|^so,? you(?:'re|'ll| are| stay)/i.test(
      text
    ) && !tokens.some(({ tag }) => /^(?:we|everyone|pointer)$/.test(tag))
  )
}

export const englishPeople: People = {
  nameIn,
  speaksOfOne,
  isDescribed,
  ownsBody,
  isMedical: ({ text }) =>
    /^[a-z]{3,}(?:itis|osis|laxis|a?emia|algia|ectomy|otomy|oscopy|opathy|plasty|phobia|oma|cillin|mycin|statin|olol|pril|azepam|profen|codone|formin)$/.test(
      text
    ),
  isTitle: (tokens, index) => tokens[index]?.text === 'Doctor' && tokens[index + 1]?.tag === 'name',
  foresees,
  leadsOn: (tokens, next) =>
    /^(?:so|and|because|but) (?:s?he|his|her|I|you|no|keep h|don't let)/i.test(textOf(next)) ||
    /^(?:so|and|article|preposition|be|have)$/.test(tokens.at(-1)?.tag ?? ''),
  arranges,
  everyone:
    /\b(?:(?:any|every)(?:one|body)|whoever|if you|those (?:of you|with)|checks|shots|jabs|screening|awareness)\b/i,
  causes:
    /\b(?:giv(?:es?|ing) you|causes?|can carry|leads? to|end up with|risk of|you(?:'ll| can| could| will)? get)\b/i,
  asksAfter: /\bhow(?:'s| is| are) (?:the|that|those|your)\b|\bany better\b/i,
}
