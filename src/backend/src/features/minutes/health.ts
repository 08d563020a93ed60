import type { Language } from '@musarok/domain/language'
import { cuesIn } from './cues'
import { GRAMMARS } from './grammar'
import { textOf, type Token } from './token'

/**
 * The last filter before the form, whichever writer filled it: do these words tell of someone's
 * own health? An illness may be named as a hazard or in a rule for everyone, never of a person.
 */
export function tellsOfHealth(tokens: Token[], language: Language): boolean {
  const { namesPerson, everyone } = GRAMMARS[language]
  const cues = cuesIn(tokens, language).map(({ name }) => name)
  if (namesPerson(tokens)) return cues.includes('condition') || cues.includes('symptom')
  const general = everyone.test(textOf(tokens)) || cues.includes('danger')
  return cues.includes('condition') && !general
}
