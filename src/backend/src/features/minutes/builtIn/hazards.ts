import type { Language } from '@musarok/domain/language'
import { GRAMMARS } from '../grammar'
import { best, classify, rank } from '../learning/linear'
import { agreementOf, leadIn, type Mention, type Thread } from './mentions'
import { threadsOf } from './pairing'
import type { ReadClause } from './reading'
import { kindFeatures, kindsCued, sharedStems } from './roles'
import { chanceOf, directs, isPast, namesHarm, runsOf, sizeOf, spoken, SURE_FROM } from './runs'
import type { Models } from './training'

export type Said = ReadClause & Mention

/** The chance that a hazard needs, by what else shows it to be one. An answer lowers each. */
const HAZARD_CHANCES = { harmNamed: 0.5, dangerCued: 0.8, nothing: 0.97, answered: -0.2 }
/** The chance that a countermeasure needs, by how it fits. */
const ANSWER_CHANCES = {
  suiting: 0.1,
  adjacent: 0.2,
  likely: 0.5,
  remark: 0.7,
  story: 0.8,
  unrelated: 0.85,
}

function isCredible({ hazards, countermeasures }: Thread<Said>, clauses: ReadClause[]): boolean {
  const has = (cue: string): boolean => hazards.some(({ cues }) => cues.has(cue))
  const last = hazards.at(-1)!
  const reply = clauses.slice(last.place + 1, last.place + 4).find(({ role }) => role !== 'chatter')
  const waved =
    reply?.role === 'ruledOut' &&
    (last.tokens.at(-1)?.mark === '?' ||
      !last.closes ||
      sharedStems(last.stems, reply.stems).length > 0)
  const story = runsOf(hazards).every(isPast)
  const asked =
    last.tokens.at(-1)?.mark === '?' && chanceOf(hazards, 'hazard') < HAZARD_CHANCES.nothing
  // What happened once, or was waved away, is today's hazard only if something is to be done about it.
  if ((story || waved || asked) && (countermeasures.length === 0 || (story && sizeOf(hazards) < 4)))
    return false
  const onward = clauses.slice(last.place, last.place + 3)
  const sentence = onward.slice(0, onward.findIndex(({ closes }) => closes) + 1)
  if (
    !namesHarm(hazards) &&
    sentence.some(({ cues }) => cues.has('ruled out')) &&
    chanceOf(hazards, 'hazard') < 0.9
  )
    return false
  if (has('figure of speech') && !namesHarm(hazards)) return false
  const cued =
    has('harm') || has('danger') || hazards.some((clause) => kindsCued(clause, 'source').length > 0)
  const needed =
    HAZARD_CHANCES[
      namesHarm(hazards) ? 'harmNamed' : cued && sizeOf(hazards) > 1 ? 'dangerCued' : 'nothing'
    ]
  return (
    chanceOf(hazards, 'hazard') >=
    needed + (countermeasures.length > 0 ? HAZARD_CHANCES.answered : 0)
  )
}

function mayAnswer(clause: ReadClause): boolean {
  const { role, chances, cues, tokens } = clause
  const story =
    cues.has('earlier') ||
    cues.has('later') ||
    chances.ruledOut >= 0.15 ||
    tokens.at(-1)?.mark === '?' ||
    isPast([clause])
  const needed = ANSWER_CHANCES[story ? 'story' : 'suiting']
  return role !== 'health' && role !== 'ruledOut' && chances.countermeasure >= needed
}

/** Cut off from its consequence, "if you take the guard off" would read as an order. */
function dangles(run: Said[]): boolean {
  const last = run.at(-1)!
  return (
    !last.closes &&
    /-(?:if|during|because|but)$/.test(last.tokens.at(-1)?.tag ?? '') &&
    run.length === 1
  )
}

/** A countermeasure has something to do with a hazard, besides being said in the same meeting. */
function suits(run: Said[], thread: Thread<Said>, language: Language): boolean {
  const hazards = thread.hazards.slice(0, 8)
  const related = (said: Said): boolean =>
    agreementOf(said, hazards) >= 0.12 ||
    hazards.some(
      ({ stems, place, closes }) =>
        (place === said.place - 1 && !closes) ||
        sharedStems(new Set([...said.stems, ...said.lead]), stems).length > 0
    )
  return run.some(related) || GRAMMARS[language].ordinal(spoken(run)) !== undefined
}

/** The countermeasures that suit a hazard or follow it closely, or else the best of the doubtful ones. */
function answersOf(thread: Thread<Said>, doubtful: Said[], language: Language): Said[] {
  const near = new Set(thread.hazards.map(({ place }) => place))
  const kept: Said[] = []
  for (const run of runsOf(thread.countermeasures)) {
    const close = run.some(({ place }) =>
      [-3, -2, -1, 1, 2].some((offset) => near.has(place + offset))
    )
    if (!close && !suits(run, thread, language)) continue
    for (const { place } of run) near.add(place)
    kept.push(...run)
  }
  if (kept.length > 0) return kept

  const adjacent = (run: Said[]): boolean =>
    (run[0]?.place === thread.hazards.at(-1)!.place + 1 ||
      run.at(-1)?.place === thread.hazards[0].place - 1) &&
    chanceOf(run, 'countermeasure') >= ANSWER_CHANCES.adjacent
  const spare = runsOf(doubtful).filter(
    (run) =>
      !dangles(run) &&
      (directs(run) || chanceOf(run, 'countermeasure') >= ANSWER_CHANCES.likely) &&
      (adjacent(run) || suits(run, thread, language))
  )
  return (
    spare[best(spare.map((run) => chanceOf(run, 'countermeasure')))] ??
    thread.countermeasures.filter(
      ({ chances }) => chances.countermeasure >= ANSWER_CHANCES.unrelated
    )
  )
}

/** In "I've bought new gloves, so wear them", the order alone does not say what to wear. */
function objectOf(said: ReadClause, clauses: ReadClause[]): ReadClause | undefined {
  const before = clauses[said.place - 1]
  const joins = before?.tokens.at(-1)?.tag.endsWith('-because') || said.tokens[0]?.tag === 'so'
  const lacking = said.stems.size <= 1 || (said.stems.size <= 2 && said.cues.has('pointing'))
  return before?.role === 'chatter' && !before.closes && joins && lacking ? before : undefined
}

/** The meeting's hazards, each with its countermeasures. */
export function hazardThreads(
  clauses: ReadClause[],
  models: Models,
  language: Language
): Thread<Said>[] {
  const mention = (clause: ReadClause, role = clause.role): Said => ({
    ...clause,
    role,
    lead: leadIn(clauses, clause.place),
    kinds: classify(models.kinds, kindFeatures([clause], role, language)),
  })
  const certainty = new Map<Said, number>()
  const pair = (hazards: Said[], answers: Said[]): Thread<Said>[] => {
    const mentions = [...hazards, ...answers].sort((a, b) => a.place - b.place)
    return threadsOf(mentions, language, (said, threads, features) => {
      const chances = rank(models.pairing, features)
      certainty.set(said, Math.max(...chances))
      return threads[best(chances)]
    })
  }

  const stated = clauses.filter(({ role }) => role === 'hazard').map((clause) => mention(clause))
  const possible = clauses.filter(mayAnswer).map((clause) => mention(clause, 'countermeasure'))
  const likely = runsOf(possible.filter(({ place }) => clauses[place]?.role === 'countermeasure'))
    .filter(
      (run) =>
        !dangles(run) &&
        chanceOf(run, 'countermeasure') >= ANSWER_CHANCES[directs(run) ? 'likely' : 'remark']
    )
    .flat()
  const hazards = pair(stated, likely)
    .filter((thread) => isCredible(thread, clauses))
    .flatMap((thread) => thread.hazards)

  // The doubtful clauses are paired in a round of their own, where they cannot mislead the rest.
  const [taken, used] = [new Set(hazards.map(({ place }) => place)), new Set(likely)]
  const generous = pair(
    hazards,
    possible.filter(({ place }) => !taken.has(place))
  )
  const doubtful = new Map(
    generous.map((thread) => [
      thread.hazards[0],
      thread.countermeasures.filter((said) => !used.has(said)),
    ])
  )
  return pair(hazards, likely).map((thread) => ({
    hazards: thread.hazards,
    countermeasures: answersOf(thread, doubtful.get(thread.hazards[0]) ?? [], language).flatMap(
      (said, index, all) => {
        const object =
          all[index - 1]?.place === said.place - 1 ? undefined : objectOf(said, clauses)
        const answer = { ...said, unclear: said.unclear || certainty.get(said)! < SURE_FROM }
        return object ? [mention(object, 'countermeasure'), answer] : [answer]
      }
    ),
  }))
}
