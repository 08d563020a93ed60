import type { Language } from '@musarok/domain/language'
import type { AccidentKind } from '@musarok/domain/minutes/accidentKinds'
import { englishGrammar } from './english/grammar'
import { koreanGrammar } from './korean/grammar'
import type { People } from './people'
import type { Token } from './token'

/** All that the writers need to know of a language, beyond its words. */
interface Grammar {
  /** Puts right what a recogniser lost: Korean words by their sound, and English full stops. */
  repair(sentences: string[], terms: string[]): string[]
  /** Errors like a recogniser's, to learn from. */
  mishear(text: string, random: () => number): string
  /** Numbers as digits, and slang as standard terms. */
  standard(text: string): string
  /** What a speaker says between a slip of the tongue and its correction. */
  correction: RegExp
  /** Parts of words, which survive a mishearing or an unknown compound. */
  fragments(tokens: Token[]): string[]
  /** A clause ends after this word, whatever the corpus says. */
  endsClause(tokens: Token[], index: number): boolean
  /** A clause must not end after this word, or a "don't" would lose part of what it forbids. */
  bindsToNext(tokens: Token[], index: number): boolean
  /** The number that a clause opens with, as in "second" or "number two". */
  ordinal(text: string): number | undefined
  /** Any word that denies or forbids. */
  negation: RegExp
  /** The stems of what a sentence forbids. */
  forbidden(tokens: Token[]): string[]
  people: People

  hazard(text: string, kind: AccidentKind): string
  countermeasure(text: string): string
  instruction(text: string): string
  work(text: string): string
  topic(text: string): string
  /** Empty when no name was said. */
  instructor(text: string): string
}

export const GRAMMARS: Record<Language, Grammar> = { ko: koreanGrammar, en: englishGrammar }
