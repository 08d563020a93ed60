import type { Language } from '@musarok/domain/language'
import { readSections } from './dataFiles'

const HINT_COUNT = 20

/** The terms worth hinting to the recogniser, from the texts of a site's final documents. */
export function siteTerms(texts: string[], language: Language): string[] {
  return readSections(`glossary/${language}.txt`)
    .flatMap(({ lines }) => lines.map((line) => line.replace(/ =.*/, '')))
    .filter((term) => term.length > 1)
    .map((term) => ({ term, uses: texts.filter((text) => text.includes(term)).length }))
    .filter(({ uses }) => uses > 0)
    .sort((a, b) => b.uses - a.uses)
    .slice(0, HINT_COUNT)
    .map(({ term }) => term)
}
