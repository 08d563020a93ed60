import type { Cue } from './cues'
import type { Token } from './token'

/** How a language speaks of a person and their body: what the health filter asks of it. */
export interface People {
  /** The first person who is called by a name. */
  nameIn(tokens: Token[]): string | undefined
  /** The words are about one particular person: by name, by their post, or as "I" or "he". */
  speaksOfOne(tokens: Token[]): boolean
  /** A person is excused from something, or described in words that are not the site's. */
  isDescribed(tokens: Token[], cues: Cue[]): boolean
  /** The part of the body at this index is that person's, and not anyone's. */
  ownsBody(tokens: Token[], index: number): boolean
  /** The word is built like the name of an illness, a treatment or a drug. */
  isMedical(token: Token): boolean
  /** The word at this index only goes with a name, as "Doctor" may. */
  isTitle(tokens: Token[], index: number): boolean
  /** The words tell what may happen, and not how someone is. */
  foresees(tokens: Token[]): boolean
  /** The second clause follows from the first, wherever a full stop was guessed. */
  leadsOn(tokens: Token[], next: Token[]): boolean
  /** After talk of someone's health, this sentence says what they are to do. */
  arranges(tokens: Token[]): boolean
  /** A rule for whoever it fits. */
  everyone: RegExp
  /** An illness as what the work can lead to. */
  causes: RegExp
  /** A question after how someone is. */
  asksAfter: RegExp
}

export const isSiteTerm = ({ category }: Token): boolean =>
  /^(?:place|equipment|material|gear|control|activity)$/.test(category ?? '')
