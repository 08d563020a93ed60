import type { Language } from '@musarok/domain/language'
import { cuesIn } from './cues'
import { GRAMMARS } from './grammar'
import { textOf, type Token } from './token'

/**
 * The last filter before the form, whichever writer filled it: do these words tell of someone's
 * own health? An illness may be named in a rule for everyone, never of a person.
 */
export function tellsOfHealth(tokens: Token[], language: Language): boolean {
  const { namesPerson, everyone } = GRAMMARS[language]
  const cues = cuesIn(tokens, language).map(({ name }) => name)
  // 허리를 다친다 is a hazard, where 허리를 다쳤다 is someone's injury.
  const foreseen =
    cues.some((name) => name.startsWith('accident')) &&
    !tokens.some(({ tag }) =>
      /^(?:past-.*|qualities-(?:because|so|but)|events-done|was|he|its|i|have)$/.test(tag)
    )
  if (namesPerson(tokens))
    return cues.includes('condition') || (cues.includes('symptom') && !foreseen)
  return cues.includes('condition') && !everyone.test(textOf(tokens))
}
