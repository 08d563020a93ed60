import type { Language } from '@musarok/domain/language'
import { ACCIDENT_KINDS } from '@musarok/domain/minutes/accidentKinds'
import { TOKENISERS } from '../cues'
import { GRAMMARS } from '../grammar'
import { trainChain } from '../learning/chain'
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
import { type Clause, clauseOf, gapExamples, GAPS } from './clauses'
import { type CorpusClause, type CorpusMeeting, ROLES } from './corpus'
import { threadsOf } from './pairing'
import { kindFeatures, roleLinks } from './roles'

export type Models = Record<'gaps' | 'roles' | 'kinds' | 'pairing', Linear>

interface Lesson {
  type: string
  clauses: (Clause & CorpusClause)[]
}

const SCHEDULES = {
  gaps: { bits: 17, epochs: 3, rate: 0.1, dropout: 0.1 },
  roles: { bits: 18, epochs: 6, rate: 0.03, dropout: 0.4 },
  kinds: { bits: 16, epochs: 6, rate: 0.04, dropout: 0.4 },
  pairing: { bits: 14, epochs: 12, rate: 0.04, dropout: 0.15 },
}

function lessonOf(
  { type, clauses }: CorpusMeeting,
  language: Language,
  hear: (text: string) => string
): Lesson {
  return {
    type,
    clauses: clauses.map((clause) => {
      const tokens = TOKENISERS[language](GRAMMARS[language].standard(hear(clause.text)))
      return { ...clause, ...clauseOf(tokens, /[.?!]$/.test(clause.text), language) }
    }),
  }
}

function kindExamples({ clauses }: Lesson, language: Language): (Labelled & { place: number })[] {
  return clauses.flatMap((clause, place) =>
    clause.kind
      ? [
          {
            place,
            features: kindFeatures([clause], clause.role, language),
            answer: ACCIDENT_KINDS.indexOf(clause.kind),
          },
        ]
      : []
  )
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
  // Each meeting is learned twice: as written, and as a recogniser might give it.
  const roughly = (text: string): string =>
    GRAMMARS[language].mishear(text.replace(/[,.?!](?!\d)/g, ''), random)
  const hearings = meetings.flatMap((meeting, index) =>
    [String, roughly].map((hear) => ({ meeting, hear, half: index % 2 }))
  )
  const lessons = await mapInTurns(hearings, ({ meeting, hear, half }) => {
    const lesson = lessonOf(meeting, language, hear)
    const { clauses, type } = lesson
    const chain = roleLinks(clauses, type, language).map((link, index) => ({
      ...link,
      answer: ROLES.indexOf(clauses[index]!.role),
    }))
    return {
      clauses,
      half,
      chain,
      kinds: kindExamples(lesson, language),
      gaps: type === 'clauses' ? [] : gapExamples(clauses),
    }
  })
  const trainKinds = (from: typeof lessons): Promise<Linear> =>
    trainClassifier(
      from.flatMap(({ kinds }) => kinds),
      ACCIDENT_KINDS.length,
      schedule('kinds')
    )

  // Pairing learns from kinds guessed by a model that has not seen the meeting, as they are in use.
  const choices: Choice[] = []
  for (const half of [0, 1]) {
    const stranger = await trainKinds(lessons.filter((lesson) => lesson.half !== half))
    await mapInTurns(
      lessons.filter((lesson) => lesson.half === half),
      ({ clauses, kinds }) => {
        const mentions = kinds.map(({ place, features }) => ({
          ...clauses[place]!,
          place,
          kinds: classify(stranger, features),
        }))
        threadsOf(mentions, language, (mention, threads, candidates) => {
          const thread = threads.find(
            (candidate) => candidate?.hazards[0].hazard === mention.hazard
          )
          const answer = threads.indexOf(thread)
          if (answer >= 0 && threads.length > 1) choices.push({ candidates, answer })
          return thread
        })
      }
    )
  }

  return {
    gaps: await trainClassifier(
      lessons.flatMap(({ gaps }) => gaps),
      GAPS.length,
      schedule('gaps')
    ),
    roles: await trainChain(
      lessons.map(({ chain }) => chain),
      ROLES.length,
      schedule('roles')
    ),
    kinds: await trainKinds(lessons),
    pairing: await trainRanker(choices, schedule('pairing')),
  }
}
