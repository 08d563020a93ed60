import type { Language } from '@musarok/domain/language'
import { ACCIDENT_KINDS } from '@musarok/domain/minutes/accidentKinds'
import { TOKENISERS } from '../cues'
import { GRAMMARS } from '../grammar'
import { trainChain } from '../learning/chain'
import { type Choice, classify, type Labelled, type Linear, seededRandom, trainClassifier, trainRanker } from '../learning/linear'
import { type Clause, clauseOf, gapExamples, GAPS } from './clauses'
import { type CorpusClause, type CorpusMeeting, ROLES } from './corpus'
import { threadsOf } from './pairing'
import { kindFeatures, roleLinks } from './roles'

export interface Models {
  gaps: Linear
  roles: Linear
  kinds: Linear
  pairing: Linear
}

interface Lesson {
  type: string
  clauses: (Clause & CorpusClause)[]
}

const E = (n: string, d: number) => Number(process.env[n] ?? d)
const SCHEDULES = {
  gaps: { bits: 17, epochs: 3, rate: 0.1, dropout: 0.1 },
  roles: { bits: 18, epochs: E('RE', 6), rate: E('RR', 0.03), dropout: E('RD', 0.4) },
  kinds: { bits: 16, epochs: E('KE', 6), rate: E('KR', 0.04), dropout: E('KD', 0.4) },
  pairing: { bits: 14, epochs: E('PE', 12), rate: E('PR', 0.04), dropout: E('PD', 0.15) },
}

function lessonOf({ type, clauses }: CorpusMeeting, language: Language, hear: (text: string) => string): Lesson {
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
    clause.kind ? [{ place, features: kindFeatures([clause], clause.role, language), answer: ACCIDENT_KINDS.indexOf(clause.kind) }] : []
  )
}

export function train(meetings: CorpusMeeting[], language: Language): Models {
  const random = seededRandom(7)
  // Each meeting is learned twice: as written, and as a recogniser might give it.
  const roughly = (text: string): string => GRAMMARS[language].mishear(text.replace(/[,.?!](?!\d)/g, ''), random)
  const lessons = meetings.flatMap((meeting, index) =>
    [String, roughly].map((hear) => {
      const lesson = lessonOf(meeting, language, hear)
      return { ...lesson, half: index % 2, kinds: kindExamples(lesson, language) }
    })
  )
  const trainKinds = (from: typeof lessons): Linear => trainClassifier(from.flatMap(({ kinds }) => kinds), ACCIDENT_KINDS.length, SCHEDULES.kinds)

  // Pairing learns from kinds guessed by a model that has not seen the meeting, as they are in use.
  const choices: Choice[] = []
  for (const half of [0, 1]) {
    const stranger = trainKinds(lessons.filter((lesson) => lesson.half !== half))
    for (const { clauses, kinds } of lessons.filter((lesson) => lesson.half === half)) {
      const mentions = kinds.map(({ place, features }) => ({ ...clauses[place]!, place, kinds: classify(stranger, features) }))
      threadsOf(mentions, language, (mention, threads, candidates) => {
        const thread = threads.find((candidate) => candidate?.hazards[0].hazard === mention.hazard)
        const answer = threads.indexOf(thread)
        if (answer >= 0 && threads.length > 1) choices.push({ candidates, answer })
        return thread
      })
    }
  }

  const chains = lessons.map(({ clauses, type }) =>
    roleLinks(clauses, type, language).map((link, index) => ({ ...link, answer: ROLES.indexOf(clauses[index]!.role) }))
  )
  const gaps = lessons.filter(({ type }) => type !== 'clauses').flatMap(({ clauses }) => gapExamples(clauses))
  return {
    gaps: trainClassifier(gaps, GAPS.length, SCHEDULES.gaps),
    roles: trainChain(chains, ROLES.length, SCHEDULES.roles),
    kinds: trainKinds(lessons),
    pairing: trainRanker(choices, SCHEDULES.pairing),
  }
}
