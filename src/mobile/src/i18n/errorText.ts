import { errorMessage, isErrorCode, Refusal } from '@musarok/domain/api/errors'
import { isApiError } from '../api/ApiError'
import { currentLanguage, i18n } from './i18n'

/** What to tell the user about an error code, or about anything that was thrown. */
export function errorText(error: unknown): string {
  if (isErrorCode(error)) return errorMessage(error, currentLanguage())
  if (error instanceof Refusal) return errorMessage(error.code, currentLanguage(), error.details)
  return isApiError(error) ? error.message : i18n.t('failure.unexpected')
}
