import { listItems, oncePerLanguage, readSections } from './dataFiles'

export interface Term {
  standard: string
  /** The glossary's section: place, equipment, gear, activity and so on. */
  category: string
}

/** Every term, under its standard spelling and under each slang word for it. */
export const glossaryOf = oncePerLanguage((language) => {
  const terms = new Map<string, Term>()
  for (const { heading, lines } of readSections(`glossary/${language}.txt`)) {
    for (const line of lines) {
      const spellings = listItems(line.replace('=', ','))
      const term = { standard: spellings[0] ?? '', category: heading }
      for (const spelling of spellings) if (!terms.has(spelling)) terms.set(spelling, term)
    }
  }
  return terms
})
