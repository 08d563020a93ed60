import { stemmer } from 'stemmer'
import { listItems, once, readLists, readSections } from '../dataFiles'
import { anyOf, englishVerbs } from './words'

export type Rewrite = [RegExp, string | ((whole: string, ...groups: string[]) => string)]

export const rewrite = (text: string, rules: Rewrite[]): string =>
  rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement as string),
    text
  )

/** A pattern that applies where a clause begins. */
export const opening = (pattern: string): RegExp =>
  new RegExp(`(?<=^|[,.:] |\\b(?:first|and|so|then|but) )(?:${pattern})`, 'gi')

export const ORDINAL =
  /^(?:(?:for|on|against) )?(?:(?:number|hazard|risk|item|serial|point|part|unit) (one|\d)\b(?: is|,)?|(one|\d)(?:,| is)|(?:the )?(first|second|third|fourth|fifth|sixth)(?:ly)?(?: one| hazard| risk| thing| part| point)?(?: is|'s|,)) /i

const fillers = once((): Rewrite[] => {
  const lists = readLists('fillers/en.txt')
  const [anywhere, aside, first] = ['anywhere', 'aside', 'opening'].map((list) =>
    anyOf(lists.get(list) ?? [])
  )
  return [
    [/, (?:like|you know|I mean), /gi, ' '],
    [
      new RegExp(`(?<!\\b(?:not|n't|what|this|that|any|the) )\\b${anywhere}\\b(?![-']),? ?`, 'gi'),
      '',
    ],
    [new RegExp(`(?<=^|[,.] )${aside}(?:[,.] |[,.]?$)`, 'gi'), ''],
    [new RegExp(`(?<=^|\\. )${first},? `, 'gi'), ''],
    [ORDINAL, ''],
    [/\blike, |^(?:we're|it's|I'm|we|the), /gi, ''],
    [/\b(\w+),? \1\b(?!-)/gi, '$1'],
    [/ (?=[,.])|^[ ,.]+|[ ,.?]+$|,? (?:and|so|but|and all|as well)$/g, ''],
  ]
})

export function withoutFillers(text: string): string {
  const shorter = rewrite(text, fillers())
  return shorter === text ? text : withoutFillers(shorter)
}

const WRITTEN_OUT: Rewrite[] = [
  [/\bcan't\b/gi, 'cannot'],
  [/\bwon't\b/gi, 'will not'],
  [/\bain't\b/gi, 'is not'],
  [/n't\b/gi, ' not'],
  [/'ll\b/g, ' will'],
  [/'re\b/g, ' are'],
  [/'ve got\b/g, ' have'],
  [/'ve\b/g, ' have'],
  [/'s got\b/g, ' has'],
  [/'s been\b/g, ' has been'],
  [/\b(it|that|there|what|who|he|she|nobody|everybody|everything|nothing)'s\b/gi, '$1 is'],
  [
    /'s (?=(?:an?|the|not|still|all|on|in|at|going|gonna|here|due|off|down|out|up|shut|open|full of|too|so|already|under|behind)\b)/g,
    ' is ',
  ],
  // No noun follows, so this is no possessive: the floor's wet, but not the floor's wet patch.
  [
    /'s (?=(?:wet|live|hot|loose|slick|soft|broken|heavy|greasy|slippery|icy|muddy|\w{3,}ed)(?:[,.]|$| (?:and|so|as|after|from|with|at|in|on|by|until|till|today)\b))/g,
    ' is ',
  ],
  [/'s (?=\w+ing\b)/g, ' is '],
  [/(?<=^|, not )them (?=\w+(?: \w+)?s\b)/gi, ''],
  [/(?<!\b(?:the|a|your) )\btill\b/g, 'until'],
  [/\b(?:right|straight) away\b(?! from)/g, 'at once'],
  [/\bthe whole time(?=[,.]|$)/g, 'at all times'],
  [/(?<=\b(?:is|are) )(?:real|dead|awful|mighty) (?=\w+y\b|hot|cold|close|tight)/g, ''],
]

const writtenWords = once(() =>
  readSections('wording/en.txt').flatMap(({ lines }) =>
    lines.map((line): Rewrite => {
      const [written = '', ...spoken] = listItems(line.replace('=', ','))
      // After an article it is a noun, and means something else: a wreck, the squash.
      return [new RegExp(`(?<!\\b(?:an?|the) )\\b${anyOf(spoken)}\\b`, 'gi'), written]
    })
  )
)

export const writtenOut = (text: string): string =>
  rewrite(text, [...WRITTEN_OUT, ...writtenWords()])

export function sentenceCase(text: string): string {
  return withoutFillers(writtenOut(text)).replace(/(?<=^|[.?] )[a-z]/g, (letter) =>
    letter.toUpperCase()
  )
}

export const isVerb = (word: string): boolean => englishVerbs().get(stemmer(word))?.plain === word

function gerund(verb: string): string {
  if (verb === 'be') return 'being'
  if (/^(?:un)?[^aeiou]*[aeiou][^aeiouwxy]$/.test(verb)) return `${verb}${verb.at(-1)}ing`
  return `${verb.replace(/ie$/, 'y').replace(/(?<=[^e])e$/, '')}ing`
}

/** "slip and fall" becomes "slipping and falling". After a noun, a last word may be a noun too. */
export function gerunds(verb: string, rest: string): string {
  const others = rest.replace(/(?<= (?:and|or) )(\w+)( ?)/g, (whole, word: string, more: string) =>
    isVerb(word) && (more || englishVerbs().get(stemmer(word))?.sort === 'events')
      ? gerund(word) + more
      : whole
  )
  return gerund(verb) + others
}

const withGerund = (whole: string, link: string, verb: string, rest: string): string =>
  isVerb(verb) ? `${link} ${gerunds(verb, rest)}` : whole

/** "before you step out" becomes "before stepping out". */
export const AS_GERUND: Rewrite[] = [
  [/\b(when|while) (?:you|we) are (?=\w+ing\b)/gi, '$1 '],
  [
    /\b(when|while|before|after) (?:you|we) (?!do not|have|be\b)(\w+)(.*?)(?=[,.:]|$| (?:you|it|they)\b)/gi,
    withGerund,
  ],
]
