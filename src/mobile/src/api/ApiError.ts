import type { ErrorCode, ErrorDetails } from '@musarok/domain/api/errors'

/** A call that failed. `message` is for the user, in their language. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    /** 0 when no answer came. */
    readonly status: number,
    message: string,
    readonly details?: ErrorDetails
  ) {
    super(message)
  }

  /** Sending the same request later may work. */
  get isTransient(): boolean {
    return this.code === 'unreachable' || this.code === 'server_error' || this.status >= 500
  }
}

/** With no codes given, any `ApiError` matches. */
export function isApiError(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code))
}
