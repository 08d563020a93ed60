import { stemmer } from 'stemmer'
import { once, readLists } from '../dataFiles'
import { anyOf, englishVerbs } from './words'

type Rewrite = [RegExp, string]

const rewrite = (text: string, rules: Rewrite[]): string =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)

/** A pattern that applies where a clause begins. */
const opening = (pattern: string): RegExp =>
  new RegExp(`(?<=^|[,.] |\\b(?:and|so|then|but) )(?:${pattern})`, 'gi')

export const ORDINAL =
  /^(?:(?:for|on|against) )?(?:(?:number|hazard|risk|item|serial|point|part|unit) (one|\d)\b(?: is|,)?|(one|\d)(?:,| is)|(?:the )?(first|second|third|fourth|fifth|sixth)(?:ly)?(?: one| hazard| risk| thing| part)?(?: is|'s|,)) /i

const fillers = once((): Rewrite[] => {
  const lists = readLists('fillers/en.txt')
  const [anywhere, aside, first] = ['anywhere', 'aside', 'opening'].map((list) =>
    anyOf(lists.get(list) ?? [])
  )
  return [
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

function withoutFillers(text: string): string {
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
    /'s (?=(?:an?|the|not|still|all|on|in|at|going|gonna|here|due|off|down|out|up|shut|open)\b)/g,
    ' is ',
  ],
  [/'s (?=\w+ing\b)/g, ' is '],
  [/(?<=^|, not )them (?=\w+(?: \w+)?s\b)/gi, ''],
  [/\bgonna\b/gi, 'going to'],
  [/\bgotta\b/gi, 'have to'],
  [/\btill\b/g, 'until'],
]

function sentenceCase(text: string): string {
  return withoutFillers(rewrite(text, WRITTEN_OUT)).replace(/(?<=^|[.?] )[a-z]/g, (letter) =>
    letter.toUpperCase()
  )
}

const actions = once(() =>
  anyOf(
    [...englishVerbs().values()].flatMap(({ plain, sort }) =>
      sort === 'actions' && !/^(?:have|be|get)$/.test(plain) ? [plain] : []
    )
  )
)

const CREW = "(?:you|we|y'all)(?: all| guys| lot)?"
const INTEND = "(?:'re| are|'m| am) (?:going to|gonna)|'ll| will| shall"

const orders = once((): Rewrite[] => [
  [opening(`(?:I|we)(?: want| need|'d like) (?:${CREW}|everyone|everybody) to (?!not)`), ''],
  [
    opening(
      `(?:don't|do not) forget to |remember to |be sure (?:to|and) |make sure (?:to |(?:that )?${CREW} (?=don't|never|${actions()}\\b))|let's (?!not)`
    ),
    '',
  ],
  [opening(`${CREW} (?:must not|mustn't|should not|shouldn't|are not to) |let's not `), 'do not '],
  [
    opening(
      `${CREW}(?: need to| have to|'ve got to| gotta| must| should|${INTEND}) (?=never |always |${actions()}\\b)`
    ),
    '',
  ],
  [new RegExp(`(?<=^|\\. )${CREW} (?=don't |do not )`, 'gi'), ''],
  [opening(`${CREW} (?=(?:never |always |only )?${actions()}\\b(?! not))`), ''],
  [
    /\b(?:your|my) (?=hands|fingers|feet|eyes|knees|gloves|boots|glasses|goggles|harness|respirator|mask)/gi,
    '',
  ],
  [
    /, (?:[\w']+ ){1,4}(?:was|were|had|went|'s been) (?:(?!\b(?:no|not|never|so)\b|n't)[^,.])*$/i,
    '',
  ],
  [/^(?:for|as for) (?:the )?[\w-]+(?: [\w-]+)?, /i, ''],
  // A reason or a quip after the order.
  [
    /(?<=^(?!if|when|once|any|unless)\S+(?: \S+){2,}), (?:I|I'm|I've|it's|that's|they're|because) (?:(?!\b(?:no|not|never|only|so)\b|n't|\d)[^,.])*$/i,
    '',
  ],
])

export const orderLine = (text: string): string =>
  sentenceCase(rewrite(withoutFillers(text), orders()))

function gerund(verb: string): string {
  if (verb === 'get' || verb === 'be') return verb === 'be' ? 'being' : 'getting'
  if (/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(verb)) return `${verb}${verb.at(-1)}ing`
  return `${verb.replace(/ie$/, 'y').replace(/(?<=[^e])e$/, '')}ing`
}

const isVerb = (word: string): boolean => englishVerbs().get(stemmer(word))?.plain === word

const RISK = opening(
  `(?:(?:you|we|somebody|someone|people)(?: could| can| might| may| will|'ll|'d|(?:'re|'s| is| are) (?:going to|gonna|liable to))|it's (?:real |very |dead )?easy to)(?: easily)? (\\w+)([^,.]*)`
)

function asRisk(whole: string, verb: string, rest: string): string {
  if (!isVerb(verb)) return whole
  const others = rest.replace(/(?<= (?:and|or) )\w+/g, (word) =>
    isVerb(word) ? gerund(word) : word
  )
  return `risk of ${gerund(verb)}${others}`
}

const HAZARD_FRAMES: Rewrite[] = [
  [
    /^(?:the |my |our |your )?(?:(?:big|biggest|main|other|next|last|only|real|first|obvious|another) )+(?:one|thing|hazard|risk|danger|worry|concern|problem|killer)(?: today| here| tonight)?(?: is|'s|,)(?: that)? /i,
    '',
  ],
  [
    /^(?:the )?(?:hazard|risk|danger|worry|concern|problem|trouble)(?: today| here| there)?(?: is|,)(?: that)?,? /i,
    '',
  ],
  [
    /^(?:watch (?:out )?for|look out for|be careful of|beware of|I'm worried about|what worries me is|(?:we|you)(?:'ve| have)(?: also)? got) /i,
    '',
  ],
  [/\bthere(?:'s| is) (?:also )?(?:an?|the) (?:real )?(?:risk|chance|danger) of\b/gi, 'risk of'],
  [/,? (?:and |so )?that's (?:an? )?(?=[\w-]+(?: [\w-]+){0,2}$)/i, ': '],
  [/, (?:and )?that's (?:how|what|the|where|why) [^,.]*(?:one|worry|me)$/i, ''],
]

export function hazardLine(text: string): string {
  const line = rewrite(withoutFillers(text), HAZARD_FRAMES).replace(RISK, asRisk)
  return sentenceCase(
    line.replace(/,? (?:(?:and|so|then) )+(?=risk of)/g, ': ').replace(/^the /i, '')
  )
}

const WHEN = '(?:today|tonight|this shift)'
const WORK_FRAMES: Rewrite[] = [
  [
    opening(
      `(?:the |our |${WHEN}'s |^)(?:main )?(?:plan|job|work|task|activity)(?: for)?(?: ${WHEN})?(?: is|'s|,),?(?: to)? `
    ),
    '',
  ],
  [new RegExp(`^(?:for )?${WHEN}(?: is|'s| it's|,)?,? |,? (?:for )?${WHEN}(?=,|$)`, 'gi'), ''],
  [
    new RegExp(
      `\\b(?:we|I)(?:(?:${INTEND})(?: be)?|'re(?: on)?| are|'ve got| have got| got| need to| have to)(?: also)? (?!not|never)`,
      'gi'
    ),
    '',
  ],
  [opening("we (?!don't|do not|never|can't|won't|have)|it's (?!not)"), ''],
  [
    /^(?:let's )?(?:doing|do|\d (?:parts|things|sections|topics),|(?:the )?(?:first|next|last) (?:section|part|topic) is|(?:start|begin)(?:ing)? with|(?:talk|look|go)(?:ing)? (?:about|at|over|through)) /i,
    '',
  ],
]

export const workLine = (text: string): string =>
  sentenceCase(rewrite(withoutFillers(text), WORK_FRAMES))

const TOPIC_FRAMES: Rewrite[] = [
  [
    /^.*\b(?:topic|subject|theme|class|session|training|talk|course|lesson|hour|covering)\b[^,]{0,20}?(?: is|'s)(?: all)?(?: on| about)? /i,
    '',
  ],
  [
    /^.*\b(?:this is|welcome to|it's (?:on|about)|all about|here (?:for|to learn)|we're doing|(?:talk|talking) about|looking at|train you on) (?:the |your |our )?(?=\w)/i,
    '',
  ],
]

export const topicLine = (text: string): string =>
  workLine(
    rewrite(withoutFillers(text), TOPIC_FRAMES).replace(/, (?:and )?(?:yes|I|that's|so)\b.*/, '')
  )
