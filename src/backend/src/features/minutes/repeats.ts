import type { Language } from '@musarok/domain/language'
import { DRAFTED_FIELDS, type DraftHazard, type MinutesDraft } from '@musarok/domain/minutes/draft'
import { matchKey } from '@musarok/domain/text'

const SEPARATORS = { ko: ', ', en: '. ' }

export function joinCountermeasures(texts: string[], language: Language): string {
  return [...new Set(texts)].filter(Boolean).join(SEPARATORS[language])
}

/** A draft with each line once, and with one row for a hazard that was said twice in the same words. */
export function withoutRepeats({ lines, hazards }: MinutesDraft, language: Language): MinutesDraft {
  const rows = new Map<string, DraftHazard>()
  for (const row of hazards) {
    const first = rows.get(matchKey(row.hazard)) ?? row
    rows.set(matchKey(row.hazard), {
      ...first,
      countermeasure: first.countermeasure.includes(row.countermeasure)
        ? first.countermeasure
        : joinCountermeasures([first.countermeasure, row.countermeasure], language),
      sentences: [...new Set([...first.sentences, ...row.sentences])],
      doubtful: first.doubtful || row.doubtful,
    })
  }
  const distinct = { ...lines }
  for (const field of DRAFTED_FIELDS) {
    distinct[field] = [...new Map(lines[field].map((line) => [matchKey(line.text), line])).values()]
  }
  return { lines: distinct, hazards: [...rows.values()] }
}
