import type { Language } from '@musarok/domain/language'
import { ACCIDENT_KINDS } from '@musarok/domain/minutes/accidentKinds'
import { TOKENISERS } from '../cues'
import { GRAMMARS } from '../grammar'
import { labelChain, type Link, trainChain } from '../learning/chain'
import {
  type Choice,
  classify,
  type Labelled,
  type Linear,
  mapInTurns,
  type Schedule,
  seededRandom,
  trainClassifier,
  trainRanker,
} from '../learning/linear'
import { type Clause, cutClauses, gapExamples, GAPS } from './clauses'
import { type CorpusClause, type CorpusMeeting, ROLES } from './corpus'
import { flowFeatures } from './flow'
import { leadIn } from './mentions'
import { threadsOf } from './pairing'
import { listedFirst } from './remix'
import { kindFeatures, roleLinks } from './roles'

const SCHEDULES = {
  gaps: { bits: 17, epochs: 2, rate: 0.15, dropout: 0.1 },
  roles: { bits: 18, epochs: 6, rate: 0.033, dropout: 0.35 },
  flow: { bits: 13, epochs: 3, rate: 0.02, dropout: 0.1 },
  kinds: { bits: 16, epochs: 4, rate: 0.05, dropout: 0.4 },
  pairing: { bits: 16, epochs: 10, rate: 0.02, dropout: 0.45 },
}

export type Models = Record<keyof typeof SCHEDULES, Linear>

interface Lesson {
  type: string
  clauses: (Clause & CorpusClause)[]
  chain: (Link & Labelled)[]
  kinds: (Labelled & { place: number })[]
}

function lessonOf(
  meeting: CorpusMeeting,
  language: Language,
  hear = (text: string) => text
): Lesson {
  const { type } = meeting
  const clauses = meeting.clauses.flatMap(({ text, role, hazard, kind }) => {
    const tokens = TOKENISERS[language](GRAMMARS[language].standard(hear(text)))
    const end = /[.?!]$/.test(text) ? tokens.length - 1 : -1
    const parts = cutClauses(tokens, language, (index) => (index === end ? 'sentence' : 'none'))
    return parts.map((part) => Object.assign(part, { text, role, hazard, kind }))
  })
  return {
    type,
    clauses,
    chain: roleLinks(clauses, type, language).map(({ features, joint }, place) => ({
      features,
      joint,
      answer: ROLES.indexOf(clauses[place]!.role),
    })),
    kinds: clauses.flatMap((clause, place) =>
      clause.kind
        ? [
            {
              place,
              features: kindFeatures([clause], clause.role, language),
              answer: ACCIDENT_KINDS.indexOf(clause.kind),
            },
          ]
        : []
    ),
  }
}

function pairingChoices(
  { clauses, kinds }: Lesson,
  kindModel: Linear,
  language: Language
): Choice[] {
  const choices: Choice[] = []
  const mentions = kinds.map(({ place, features }) => ({
    ...clauses[place]!,
    place,
    lead: leadIn(clauses, place),
    kinds: classify(kindModel, features),
  }))
  threadsOf(mentions, language, (mention, threads, candidates) => {
    const thread = threads.find((candidate) => candidate?.hazards[0].hazard === mention.hazard)
    const answer = threads.indexOf(thread)
    if (answer >= 0 && threads.length > 1) choices.push({ candidates, answer })
    return thread
  })
  return choices
}

function flowExamples({ clauses, chain, type }: Lesson, roleModel: Linear): Labelled[] {
  return flowFeatures(clauses, labelChain(roleModel, chain), type).map((features, place) => ({
    features,
    answer: chain[place]!.answer,
  }))
}

/** Trains a language's models. Each has a table of at most 2 to the power `mostBits` rows. */
export async function train(
  meetings: CorpusMeeting[],
  language: Language,
  mostBits = Infinity
): Promise<Models> {
  const schedule = (name: keyof Models): Schedule => ({
    ...SCHEDULES[name],
    bits: Math.min(mostBits, SCHEDULES[name].bits),
  })
  const random = seededRandom(7)
  const roughly = (text: string): string =>
    GRAMMARS[language].mishear(text.replace(/[,.?!](?!\d)/g, ''), random)

  // Each meeting is learned as written, as a recogniser might give it, and in another order.
  const studies = await mapInTurns(meetings, (meeting) => ({
    written: lessonOf(meeting, language),
    misheard: lessonOf(meeting, language, roughly),
    reordered: meeting.clauses.some(({ hazard }) => hazard === '3')
      ? [lessonOf(listedFirst(meeting, language, random), language)]
      : [],
  }))
  const learn = async (from: typeof studies): Promise<Pick<Models, 'roles' | 'kinds'>> => {
    const lessons = from.flatMap(({ written, misheard }) => [written, misheard])
    const chains = [...lessons, ...from.flatMap(({ reordered }) => reordered)].map(
      ({ chain }) => chain
    )
    return {
      roles: await trainChain(chains, ROLES.length, schedule('roles')),
      kinds: await trainClassifier(
        lessons.flatMap(({ kinds }) => kinds),
        ACCIDENT_KINDS.length,
        schedule('kinds')
      ),
    }
  }

  // The later models build on the first ones' guesses, so they must learn from guesses about
  // meetings that those have not seen.
  const whole = studies.filter(({ written }) => written.type !== 'clauses')
  const choices: Choice[] = []
  const flows: Labelled[] = []
  for (const half of [0, 1]) {
    const unseen = new Set(whole.filter((_, index) => index % 2 === half))
    const { roles, kinds } = await learn(studies.filter((study) => !unseen.has(study)))
    await mapInTurns([...unseen], ({ written, misheard, reordered }) => {
      for (const lesson of [written, ...reordered])
        choices.push(...pairingChoices(lesson, kinds, language))
      for (const lesson of [written, misheard, ...reordered])
        flows.push(...flowExamples(lesson, roles))
    })
  }

  const gaps = await mapInTurns(whole, ({ written, misheard }) =>
    [written, misheard].flatMap(({ clauses }) => gapExamples(clauses))
  )
  return {
    ...(await learn(studies)),
    gaps: await trainClassifier(gaps.flat(), GAPS.length, schedule('gaps')),
    flow: await trainClassifier(flows, ROLES.length, schedule('flow')),
    pairing: await trainRanker(choices, schedule('pairing')),
  }
}
