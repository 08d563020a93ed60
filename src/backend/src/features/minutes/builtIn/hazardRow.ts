import type { Language } from '@musarok/domain/language'
import { ACCIDENT_KINDS, type AccidentKind } from '@musarok/domain/minutes/accidentKinds'
import type { DraftHazard } from '@musarok/domain/minutes/draft'
import { GRAMMARS } from '../grammar'
import { best, classify } from '../learning/linear'
import { joinCountermeasures } from '../repeats'
import type { Said } from './hazards'
import type { Thread } from './mentions'
import { kindFeatures } from './roles'
import { chanceOf, namesHarm, runsOf, sizeOf, spoken, supportOf } from './runs'
import type { Models } from './training'

/** A hazard's line is kept to about this many words of content. */
const STATEMENT_SIZE = 14

/** A neighbouring sentence belongs on the line when it names a thing or a harm that the line lacks. */
function addsTo(statement: Said[], run: Said[]): boolean {
  const isNew = (stem: string): boolean => !statement.some(({ stems }) => stems.has(stem))
  const names = run.some(({ tokens, harms }) =>
    tokens.some(
      ({ category, stems }, index) =>
        (harms.includes(index) || /^(?:equipment|material|place|activity)$/.test(category ?? '')) &&
        stems.some(isNew)
    )
  )
  const chance = chanceOf(run, 'hazard')
  return names ? chance > 0.5 || sizeOf(run) <= 2 : chance > 0.7 && sizeOf(statement) < 5
}

/** Of all that was said of a hazard, the run that names the harm best, with its cause if there is room. */
function statementOf(hazards: Said[]): Said[] {
  const runs = runsOf(hazards)
  const index = best(
    runs.map(
      (run) => Number(namesHarm(run)) + 2 * chanceOf(run, 'hazard') + Math.min(6, sizeOf(run)) / 8
    )
  )
  let statement = runs[index] ?? []
  for (const run of [runs[index - 1], runs[index - 2], runs[index + 1]]) {
    if (!run || !addsTo(statement, run)) continue
    const longer = [...statement, ...run].sort((a, b) => a.place - b.place)
    const unbroken = longer.at(-1)!.place - longer[0]!.place < longer.length
    if (unbroken && sizeOf(longer) <= STATEMENT_SIZE) statement = longer
  }
  return statement
}

/** The hazard's own words decide its kind, and its countermeasure and the cue lists tip the balance. */
function kindOf(
  hazards: Said[],
  countermeasures: Said[],
  { kinds }: Models,
  language: Language
): AccidentKind {
  const stated = classify(kinds, kindFeatures(hazards, 'hazard', language)).map((chance) =>
    Math.log(chance + 0.003)
  )
  const answered = classify(kinds, kindFeatures(countermeasures, 'countermeasure', language)).map(
    (chance) => Math.log(chance + 0.01)
  )
  const cued = (name: string): number => Number(hazards.some(({ cues }) => cues.has(name)))
  // 붕괴 and 감전 are the standard names of their kinds, where a verb may fit several.
  const named = hazards.some(
    ({ harms, tokens }) => harms.length === 1 && tokens[harms[0]!]?.category === 'accident'
  )
  const scores = ACCIDENT_KINDS.map(
    (kind, index) =>
      stated[index]! +
      0.8 * answered[index]! +
      (named ? 4 : 2) * cued(`accident ${kind}`) +
      0.7 * cued(`source ${kind}`)
  )
  return ACCIDENT_KINDS[best(scores)]!
}

export function hazardRow(
  { hazards, countermeasures }: Thread<Said>,
  models: Models,
  language: Language
): DraftHazard {
  const grammar = GRAMMARS[language]
  const statement = statementOf(hazards)
  const kind = kindOf(hazards, countermeasures, models, language)
  return {
    hazard: grammar.hazard(spoken(statement), kind),
    countermeasure: joinCountermeasures(
      runsOf(countermeasures).map((run) => grammar.countermeasure(spoken(run))),
      language
    ),
    kind,
    ...supportOf([...statement, ...countermeasures]),
  }
}
