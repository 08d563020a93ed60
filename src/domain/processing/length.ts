import { LIMITS } from '../limits'

/** What the phones write: 48 kbit/s. Good for an estimate, never for a rule. */
export const RECORDED_BYTES_PER_SECOND = 6_000

export const LONGEST_ACCEPTED_SECONDS = LIMITS.recordingMaxSeconds + LIMITS.recordingOverrunSeconds

export const isTooShort = (seconds: number): boolean => seconds < LIMITS.recordingMinSeconds

export const isTooLong = (seconds: number): boolean => seconds > LONGEST_ACCEPTED_SECONDS
