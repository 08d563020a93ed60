import type { Translated } from '../language'

/** Error codes with their HTTP status and message. `{name}` in a message takes that detail. */
export type ErrorTable = Record<string, Translated & { status: number }>
