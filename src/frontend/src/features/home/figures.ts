import { LIMITS, TRIAL_DAYS } from '@musarok/domain/limits'

/** The product's own limits, for the texts that quote them. */
export const FIGURES = {
  trialDays: TRIAL_DAYS,
  trialSeats: LIMITS.trialSeats,
  minSeats: LIMITS.minSeats,
  maxSeats: LIMITS.maxSeats,
  minutes: LIMITS.recordingMaxSeconds / 60,
}
