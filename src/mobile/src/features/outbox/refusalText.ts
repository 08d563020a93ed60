import { errorMessage, isErrorCode } from '@musarok/domain/api/errors'
import type { RefusalBody } from '@musarok/domain/api/schemas'
import { currentLanguage } from '../../i18n/i18n'

/** In today's language where the app knows the code, and otherwise as the server worded it. */
export function refusalText({ code, message, details }: RefusalBody): string {
  const isKnown = isErrorCode(code) && code !== 'invalid_request'
  return isKnown ? errorMessage(code, currentLanguage(), details) : message
}
