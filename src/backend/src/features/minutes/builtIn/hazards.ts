import type { Language } from '@musarok/domain/language'
import { ACCIDENT_KINDS, type AccidentKind } from '@musarok/domain/minutes/accidentKinds'
import type { DraftHazard } from '@musarok/domain/minutes/draft'
import { GRAMMARS } from '../grammar'
import { best, classify, rank } from '../learning/linear'
import { joinCountermeasures } from '../repeats'
import { agreementOf, leadIn, type Mention, type Thread, threadsOf } from './pairing'
import type { ReadClause } from './reading'
import { kindFeatures, kindsCued, sharedStems } from './roles'
import { chanceOf, runsOf, sizeOf, spoken, supportOf } from './runs'
import type { Models } from './training'

type Said = ReadClause & Mention

const namesHarm = (run: ReadClause[]): boolean => run.some((clause) => clause.harms.length > 0)

/** The less there is to show that something is a hazard, the surer the model must be of it. */
function isCredible({ hazards, countermeasures }: Thread<Said>): boolean {
  const cued = hazards.some((clause) => clause.cues.has('harm') || clause.cues.has('danger') || kindsCued(clause, 'source').length > 0)
  const needed = 0.95 - (namesHarm(hazards) ? 0.3 : cued ? 0.1 : 0) - (countermeasures.length > 0 ? 0.25 : 0)
  return chanceOf(hazards, 'hazard') >= needed
}

/** A countermeasure has something to do with a hazard, besides being said in the same meeting. */
function suits(run: Said[], { hazards }: Thread<Said>, language: Language): boolean {
  const related = (said: Said): boolean =>
    agreementOf(said, hazards) >= 0.12 ||
    hazards.some(({ stems, place, closes }) => (place === said.place - 1 && !closes) || sharedStems(new Set([...said.stems, ...said.lead]), stems).length > 0)
  return run.some(related) || GRAMMARS[language].ordinal(spoken(run)) !== undefined
}

/** The meeting's hazards, each with its countermeasures. */
export function hazardThreads(clauses: ReadClause[], models: Models, language: Language): Thread<Said>[] {
  const mention = (clause: ReadClause, role = clause.role): Said => ({
    ...clause,
    role,
    lead: leadIn(clauses, clause.place),
    kinds: classify(models.kinds, kindFeatures([clause], role, language)),
  })
  const certainty = new Map<Said, number>()
  const thread = (mentions: Said[]): Thread<Said>[] =>
    threadsOf(mentions.toSorted((a, b) => a.place - b.place), language, (said, threads, features) => {
      const chances = rank(models.pairing, features)
      certainty.set(said, Math.max(...chances))
      return threads[best(chances)]
    })

  const stated = clauses.filter(({ role }) => role === 'hazard').map((clause) => mention(clause))
  const possible = clauses
    .filter(({ role, chances }) => role !== 'health' && role !== 'ruledOut' && chances.countermeasure >= 0.08)
    .map((clause) => mention(clause, 'countermeasure'))
  // A doubtful clause is trusted in a sentence that has a sure one.
  const likely = runsOf(possible.filter(({ place }) => clauses[place]?.role === 'countermeasure')).filter((run) => chanceOf(run, 'countermeasure') >= 0.5).flat()
  const hazards = thread([...stated, ...likely]).filter(isCredible).flatMap((each) => each.hazards)

  // Hazards are usually answered, so one that is not gets the best of the doubtful clauses.
  const taken = new Set(hazards.map(({ place }) => place))
  const generous = new Map(thread([...hazards, ...possible.filter(({ place }) => !taken.has(place))]).map((each) => [each.hazards[0], each.countermeasures]))
  const used = new Set(likely)
  return thread([...hazards, ...likely]).map((each) => {
    const spare = runsOf(generous.get(each.hazards[0])?.filter((said) => !used.has(said)) ?? []).filter((run) => suits(run, each, language) || (chanceOf(run, 'countermeasure') >= 0.4 && run[0]?.place === each.hazards.at(-1)!.place + 1))
    const near = new Set(each.hazards.map(({ place }) => place))
    const kept = runsOf(each.countermeasures).filter((run) => {
      const fits = suits(run, each, language) || run.some(({ place }) => [-3, -2, -1, 1].some((offset) => near.has(place + offset)))
      if (fits) for (const { place } of run) near.add(place)
      return fits
    })
    const answers = kept.length > 0 ? kept.flat() : (spare[best(spare.map((run) => chanceOf(run, 'countermeasure')))] ?? each.countermeasures.filter(({ chances }) => chances.countermeasure >= 0.85))
    return { ...each, countermeasures: answers.map((said) => ({ ...said, unclear: said.unclear || certainty.get(said)! < 0.7 })) }
  })
}

/** A hazard's line is kept to about this many words of content. */
const STATEMENT_SIZE = 11

/** Of all that was said of a hazard, the run that names the harm best, with its cause if there is room. */
function statementOf(hazards: Said[]): Said[] {
  const runs = runsOf(hazards)
  const index = best(runs.map((run) => Number(namesHarm(run)) + 2 * chanceOf(run, 'hazard') + Math.min(6, sizeOf(run)) / 8))
  const [before = [], run = [], after = []] = [runs[index - 1], runs[index], runs[index + 1]]
  const joins = (first: Said[], second: Said[]): boolean =>
    first.at(-1)?.place === (second[0]?.place ?? NaN) - 1 && sizeOf(first) + sizeOf(second) <= STATEMENT_SIZE
  if (joins(before, run) && chanceOf(before, 'hazard') > 0.6) return [...before, ...run]
  return joins(run, after) && sizeOf(run) < 4 ? [...run, ...after] : run
}

/** The hazard's own words decide its kind, and its countermeasure and the cue lists tip the balance. */
function kindOf(hazards: Said[], countermeasures: Said[], { kinds }: Models, language: Language): AccidentKind {
  const stated = classify(kinds, kindFeatures(hazards, 'hazard', language)).map((chance) => Math.log(chance + 0.003))
  const answered = classify(kinds, kindFeatures(countermeasures, 'countermeasure', language)).map((chance) => Math.log(chance + 0.01))
  const cued = (name: string): number => Number(hazards.some(({ cues }) => cues.has(name)))
  const scores = ACCIDENT_KINDS.map((kind, index) => stated[index]! + 0.8 * answered[index]! + 2 * cued(`accident ${kind}`) + 0.7 * cued(`source ${kind}`))
  return ACCIDENT_KINDS[best(scores)]!
}

export function hazardRow({ hazards, countermeasures }: Thread<Said>, models: Models, language: Language): DraftHazard {
  const grammar = GRAMMARS[language]
  const statement = statementOf(hazards)
  const kind = kindOf(hazards, countermeasures, models, language)
  return {
    hazard: grammar.hazard(spoken(statement), kind),
    countermeasure: joinCountermeasures(runsOf(countermeasures).map((run) => grammar.countermeasure(spoken(run))), language),
    kind,
    ...supportOf([...statement, ...countermeasures]),
  }
}
