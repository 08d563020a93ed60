import { stemmer } from 'stemmer'
import { cuesIn } from '../cues'
import {
  AS_GERUND,
  gerunds,
  isVerb,
  opening,
  type Rewrite,
  rewrite,
  sentenceCase,
  withoutFillers,
  writtenOut,
} from './rewriting'
import { englishVerbs, englishWords } from './words'

/** Words that announce a hazard, or dwell on it. */
const FRAMES: Rewrite[] = [
  [/ (?:also|too|as well)(?=[,.]|$)/g, ''],
  [/^\p{Lu}\p{Ll}+, (?:and )?([^,.?]{1,30})\? /u, '$1: '],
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
  [
    /^(?:there(?:'s| is| are)|that's)(?: also)? (?!no\b|not\b|nothing|nobody|never|how|why|what|where|when)/i,
    '',
  ],
  [/(?:, |,? (?:and|so) )that's (?:an? )?(?=[\w-]+(?: [\w-]+){0,2}$)/i, ': '],
  [/, (?:and )?that's (?:how|what|the|where|why) [^,.]*(?:one|worry|me)$/i, ''],
]

const ANYONE = '(?:you|we|somebody|someone|people)'
const MAY = "(?: could| can| might| may| will|'d| (?:is|are) (?:going|liable) to)(?: easily)?"

/** "Reach in and the ram crushes your arm" warns, and must not read as an order. */
const WARNING: Rewrite = [
  /(?<=^|\. )(\w+)( (?:an?|the|your|it|them|that|this|in|on|off|out|up|over|under|too|one|\w+ing)\b[^,.]*?),? and (?=(?:you|it|they|the [^,.]*?(?:\b(?:will|can|could)|s))\b)/gi,
  (whole, word, rest) => {
    const verb = word.toLowerCase()
    const orders = isVerb(verb) && englishVerbs().get(stemmer(verb))?.sort === 'actions'
    return orders ? `${gerunds(verb, rest)}: ` : whole
  },
]

const namesHarm = (text: string): boolean =>
  cuesIn(englishWords(text), 'en').some(({ name }) => name.startsWith('accident'))

const asRisk = (whole: string, verb: string, rest: string): string =>
  isVerb(verb) && !/^(?:have|keep)$/.test(verb) ? `risk of ${gerunds(verb, rest)}` : whole

const RISKS: Rewrite[] = [
  WARNING,
  [
    /(?<=^|[,.] |\bso )if you (?!do not|have)(\w+)([^,.]*?),? (?<!and |or |when |while )(?=you (?!will not|do not|cannot)\w)/gi,
    (whole, verb, rest) =>
      isVerb(verb) && !/ (?:and|or) (?:an?|the|it) /.test(rest)
        ? `${gerunds(verb, rest)}: `
        : whole,
  ],
  [opening(`(?:${ANYONE}${MAY}|it is (?:very )?easy to) (\\w+)([^,.]*)`), asRisk],
  [
    opening('(?:you|people) (?!do )(\\w+)([^,.:]*)$'),
    (whole, verb, rest) =>
      namesHarm(whole) ? asRisk(whole, verb, rest.replace(' their ', ' ')) : whole,
  ],
  [/\brisk of (?:ending up with |being (?=\w+ing ))/g, 'risk of '],
  [
    /(?<=: |\b(?:and|so) )you have ((?:an? )?[\w-]+(?: [\w-]+)?)/g,
    (whole, harm) =>
      namesHarm(harm) && !/^(?:to|no|not)\b/.test(harm) ? `risk of ${harm}` : whole,
  ],
  [
    /\bgive(s?) you ((?:an? )?[\w-]+(?: [\w-]+)?)/g,
    (whole, s, harm) => (namesHarm(harm) ? `cause${s} ${harm}` : whole),
  ],
  [/(?:, |,? (?:(?:and|so|then) )+)(?=risk of)/g, ': '],
  [/, so (?=\w+ing\b[^,.]*: )/g, '. '],
  ...AS_GERUND,
  [/\b(?:will|(?:is|are) going to) (?!not|never|be\b|have|want|need)/g, 'can '],
  [/\b(it|that)'d (?!been|better)/gi, '$1 could '],
  [/\b(?:right|straight) (?=over|through|into)/g, ''],
]

/** A form speaks of nobody in particular. */
const IMPERSONAL: Rewrite[] = [
  [
    /\b(?:throw|put|do)(\w*ing)? your back (?:out|in)\b/g,
    (_, ing) => `${ing ? 'straining' : 'strain'} the back`,
  ],
  [/\b(?:your|my|our)(?: own)? /gi, 'the '],
  [/\b(?:you|us|me)\b/gi, 'workers'],
  [/\byoursel(?:f|ves)\b/g, 'oneself'],
]

/** A line that still has "you" or "we" as a subject reads better as it was said. */
const PERSONAL =
  /(?:^|[,.:] |\b(?:and|so|if|when|until|before|where|once|that|most of|some of|is|down) )you\b|\b(?:we|I|you'd)\b/i

export function hazardLine(text: string): string {
  const line = rewrite(writtenOut(rewrite(withoutFillers(text), FRAMES)), RISKS)
  return sentenceCase(
    (PERSONAL.test(line) ? line : rewrite(line, IMPERSONAL)).replace(/^the /i, '')
  )
}
