import { z } from 'zod'
import { LIMITS } from './limits'

// PostgreSQL refuses NUL and lone surrogates, and the rest corrupt a workbook.
const UNSTORABLE = /[^\P{Cc}\n\t]|[\p{Cs}\uFFFE\uFFFF]/gu
// Hangul fillers and the blank Braille cell look like nothing, yet are not white space.
const BLANK = /[\s\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu

/** Users' text without the characters that cannot be stored or printed. */
export function storable(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '').normalize('NFC')
}

/** Two texts are the same when their keys are: case, spaces and invisible characters aside. */
export function matchKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(BLANK, '').normalize('NFKC')
}

export function textSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(storable).max(maxLength, 'too_long')
}

/** The name of a person, a site or an organisation. */
export const nameSchema = z
  .string()
  .overwrite((name) => storable(name).replace(/\s+/g, ' ').trim())
  .max(LIMITS.nameLength, 'too_long')
  .refine((name) => matchKey(name) !== '', 'name_blank')

/** Exactly one address, without case or outer spaces. */
export const emailSchema = z
  .string()
  .refine((typed) => !/[\r\n]/.test(typed), { error: 'email_invalid', abort: true })
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, { error: 'too_long', abort: true })
  .refine((typed) => typed.split('@').length <= 2, { error: 'email_several', abort: true })
  .regex(z.regexes.email, 'email_invalid')

/** Facts in one line: "Today · 3 min · Draft". Empty parts are left out. */
export function factLine(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}
