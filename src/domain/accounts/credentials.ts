import { z } from 'zod'
import { LIMITS } from '../limits'
import { matchKey } from '../text'

// Keyboards compose Hangul and accents differently, and the hash must not depend on that.
const typedPassword = z.string().normalize('NFC').max(LIMITS.passwordMaxLength, 'too_long')

export const passwordSchema = typedPassword.min(1, 'password_required')
export const newPasswordSchema = typedPassword.min(LIMITS.passwordMinLength, 'password_too_short')

/** A mailed code, also when pasted with spaces or typed in full-width digits. */
export const codeSchema = z
  .string()
  .overwrite((typed) => matchKey(typed).replace(/-/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), 'code_incomplete')
