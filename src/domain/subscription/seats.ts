import { z } from 'zod'
import { LIMITS } from '../limits'

export const seatCountSchema = z.number().int().min(LIMITS.minSeats).max(LIMITS.maxSeats)

export const seatsSchema = z.object({
  /** The active users, the supervisor included. */
  seatsUsed: z.number(),
  seatsPaid: seatCountSchema,
  /** A lower count that applies from the next billing date. */
  seatsPending: seatCountSchema.nullable(),
})
export type Seats = z.infer<typeof seatsSchema>

/** A pending decrease already counts, or its date would find more people than seats. */
export function seatLimit({ seatsPaid, seatsPending }: Seats): number {
  return Math.min(seatsPaid, seatsPending ?? seatsPaid)
}

export function hasFreeSeat(seats: Seats): boolean {
  return seats.seatsUsed < seatLimit(seats)
}
