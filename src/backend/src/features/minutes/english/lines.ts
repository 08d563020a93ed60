import { once } from '../dataFiles'
import {
  AS_GERUND,
  opening,
  type Rewrite,
  rewrite,
  sentenceCase,
  withoutFillers,
  writtenOut,
} from './rewriting'
import { anyOf, englishVerbs } from './words'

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

/** Rules that were said as plain statements, once their contractions are written out. */
const STATED_ORDERS: Rewrite[] = [
  [opening('(?:I|we) do not want (?:you|any(?:one|body)) to '), 'do not '],
  [opening('(?:I|we) do not want (?:to see )?any(?:one|body) '), 'nobody '],
  [opening('(?:I|we) do not want (?:to see )?any '), 'no '],
  [opening('I (?:want|need)(?: to see)? (?!to |you )'), ''],
  [opening('you are (?=\\w{3,}ed (?:on|off|in)\\b)'), 'stay '],
  [opening('you (?=get (?:out|off|down)\\b)'), ''],
  [/^it is the (?=[^,.]+(?:,| for | at ))/i, ''],
  [/(?<=^(?:the|that|those|every|all|each)(?: [\w-]+){1,3}) gets? (?=\w{3,}ed\b)/i, ' to be '],
  [
    /\b(tell|text|call|ring|phone|radio|ask|see|find|show|to|check with) me\b/gi,
    '$1 the meeting leader',
  ],
  [
    /, (?:that is why|(?:[A-Z]\w+, )?since you|(?:he|she)(?:'d| had| was))(?:(?!\b(?:no|not|never)\b)[^,.])*/g,
    '',
  ],
  ...AS_GERUND,
]

export function orderLine(text: string): string {
  const order = writtenOut(rewrite(withoutFillers(text), orders()))
  return sentenceCase(rewrite(order, STATED_ORDERS))
}

const WHEN = '(?:today|tonight|this shift)'
const WORK_FRAMES: Rewrite[] = [
  [/^what we(?:'re| are| want to| need to| have to) (?:doing|do|get done)(?: today)? is /i, ''],
  [/\bwe have (?=\d)/gi, ''],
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
    /^(?:let's )?(?:doing|do|\d (?:parts|things|sections|topics),|(?:the )?(?:first|next|last) (?:section|part|topic) is|(?:start|begin|close|finish)(?:ing)? with|(?:talk|look|go)(?:ing)? (?:about|at|over|through)) /i,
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
    /^.*\b(?:this is|welcome to|it's (?:on|about)|all about|here (?:for,?|to learn)|we're doing|(?:talk|talking) about|looking at|train you on) (?:the |your |our )?(?=\w)/i,
    '',
  ],
]

export const topicLine = (text: string): string =>
  workLine(
    rewrite(withoutFillers(text), TOPIC_FRAMES).replace(/, (?:and )?(?:yes|I|that's|so)\b.*/, '')
  )
