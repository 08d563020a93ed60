import pg from 'pg'
import { pino, type DestinationStream, type Logger } from 'pino'
import { z } from 'zod'
import type { PlatformSettings } from './settings'

interface ErrorFacts {
  type: string
  message: string
  code?: unknown
  stack?: string
  cause?: ErrorFacts
}

function safeMessage(error: Error): string {
  // PostgreSQL puts a row's values into its message and its detail.
  if (error instanceof pg.DatabaseError)
    return [error.routine, error.table, error.column, error.constraint].filter(Boolean).join(' ')
  if (error instanceof z.ZodError)
    return error.issues.map(({ path, code }) => `${path.join('.')}: ${code}`).join(', ')
  // Parsers quote the input that they stumbled over.
  return error.message.replace(/["'].*["']/s, '"…"')
}

/** What may be kept of an error: where it arose, and none of the data that it was about. */
export function factsOf(error: unknown): ErrorFacts {
  if (!(error instanceof Error)) return { type: typeof error, message: '' }
  const { stack = '', code, cause } = error as NodeJS.ErrnoException
  return {
    type: error.constructor.name,
    message: safeMessage(error),
    code,
    stack: stack
      .replace(error.message, '')
      .match(/^ {4}at .*/gm)
      ?.join('\n'),
    cause: cause ? factsOf(cause) : undefined,
  }
}

export function openLog(level: PlatformSettings['LOG_LEVEL'], output?: DestinationStream): Logger {
  // Fastify attaches the request to some of its own warnings, and an address can hold a token.
  return pino({ level, serializers: { err: factsOf, req: () => undefined } }, output)
}
