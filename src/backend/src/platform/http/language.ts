import { DEFAULT_LANGUAGE, type Language } from '@musarok/domain/language'
import type { FastifyRequest } from 'fastify'

/** The first of our languages that the caller lists. */
export function languageOf(request: FastifyRequest): Language {
  const listed = request.headers['accept-language']?.toLowerCase().match(/\b(ko|en)\b/)
  return (listed?.[1] as Language | undefined) ?? DEFAULT_LANGUAGE
}
