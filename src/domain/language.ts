import { z } from 'zod'

export const LANGUAGES = ['ko', 'en'] as const
export const languageSchema = z.enum(LANGUAGES)
export type Language = z.infer<typeof languageSchema>

export const DEFAULT_LANGUAGE: Language = 'ko'

/** One text in every language of the product. */
export type Translated = Record<Language, string>

/** Each language, in itself. */
export const LANGUAGE_NAMES: Translated = { ko: '한국어', en: 'English' }
