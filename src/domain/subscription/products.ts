import { APP_ID } from '../brand'
import { LIMITS } from '../limits'

/** The store sells one product for each seat count, all in one subscription group. */
export function productIdFor(seats: number): string {
  return `${APP_ID}.seats.${seats}`
}

/** `undefined` for a product that is not one of ours. */
export function seatsOfProduct(productId: string): number | undefined {
  const seats = Number(productId.split('.').pop())
  const isSold = seats >= LIMITS.minSeats && seats <= LIMITS.maxSeats
  return isSold && productIdFor(seats) === productId ? seats : undefined
}
