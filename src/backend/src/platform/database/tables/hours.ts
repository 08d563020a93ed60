export interface HoursTables {
  /** Kept by triggers on `documents` and `signatures`. */
  hourTotals: {
    workerId: string
    /** Its first day. */
    halfYear: string
    trainings: number
    trainingMinutes: number
    meetings: number
    meetingMinutes: number
  }
}
