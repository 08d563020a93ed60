import type { ErrorCode } from '@musarok/domain/api/errors'
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form'
import { isApiError } from '../../api/ApiError'
import { toastError } from '../../components/feedback'

/** Options for a mutation: that refusal is shown at the field it is about, and any other as a toast. */
export function refusalAt<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  field: FieldPath<Values>,
  code: ErrorCode
): { onError(error: unknown): void } {
  return {
    onError(error) {
      if (isApiError(error, code)) setError(field, { message: code }, { shouldFocus: true })
      else toastError(error)
    },
  }
}
