import { accountErrors } from '../accounts/errors'
import { documentErrors } from '../documents/errors'
import { exportErrors } from '../exports/errors'
import { hoursErrors } from '../hours/errors'
import type { Language } from '../language'
import { organizationErrors } from '../organizations/errors'
import { processingErrors } from '../processing/errors'
import { recipientErrors } from '../recipients/errors'
import { recordingErrors } from '../recordings/errors'
import { signingErrors } from '../signing/errors'
import { subscriptionErrors } from '../subscription/errors'
import { teamErrors } from '../team/errors'
import { workerErrors } from '../workers/errors'
import { commonErrors } from './commonErrors'

const ERRORS = {
  ...accountErrors,
  ...commonErrors,
  ...documentErrors,
  ...exportErrors,
  ...hoursErrors,
  ...organizationErrors,
  ...processingErrors,
  ...recipientErrors,
  ...recordingErrors,
  ...signingErrors,
  ...subscriptionErrors,
  ...teamErrors,
  ...workerErrors,
}

export type ErrorCode = keyof typeof ERRORS
export type ErrorDetails = Record<string, unknown>

export function isErrorCode(text: unknown): text is ErrorCode {
  return typeof text === 'string' && Object.hasOwn(ERRORS, text)
}

export function errorMessage(
  code: ErrorCode,
  language: Language,
  details: ErrorDetails = {}
): string {
  return ERRORS[code][language].replace(/\{(\w+)\}/g, (_, name: string) =>
    String(details[name] ?? '')
  )
}

/** A request that the rules do not allow. The server answers it with the code's status. */
export class Refusal extends Error {
  readonly status: number

  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorDetails
  ) {
    super(errorMessage(code, 'en', details))
    this.status = ERRORS[code].status
  }
}
