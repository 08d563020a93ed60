import { LIMITS } from '../limits'
import { INVOICE, purchaseKey, standingEvents, type Payment, type StoreEvent } from './events'
import type { Plan } from './subscription'

/** The newest period of each purchase. */
function currentPayments(events: StoreEvent[]): Payment[] {
  const payments = events
    .filter((event) => event.kind === 'payment')
    .sort((a, b) => a.startsAt - b.startsAt)
  return [...new Map(payments.map((payment) => [purchaseKey(payment), payment])).values()]
}

function planOf(payment: Payment, events: StoreEvent[]): Plan {
  const { seats, endsAt, refundedAt } = payment
  const paid: Plan = {
    subStatus: 'active',
    seatsPaid: seats,
    seatsPending: null,
    nextBillingAt: null,
    accessEndsAt: new Date(endsAt),
  }
  if (refundedAt !== null)
    return { ...paid, subStatus: 'expired', accessEndsAt: new Date(Math.min(refundedAt, endsAt)) }

  // What was said before this payment is about the period before. A store may charge a day early.
  const paidAt = Math.min(payment.startsAt, payment.signedAt)
  const renewal = events
    .filter((event) => event.kind === 'renewal')
    .find((event) => purchaseKey(event) === purchaseKey(payment) && event.signedAt >= paidAt)
  if (payment.store === INVOICE || renewal?.outlook === 'cancelled') return paid

  const nextSeats = Math.min(seats, renewal?.nextSeats ?? seats)
  if (renewal?.outlook === 'overdue') {
    const accessEndsAt = new Date(Math.max(endsAt, renewal.graceEndsAt ?? endsAt))
    return { ...paid, subStatus: 'grace', seatsPaid: nextSeats, accessEndsAt }
  }
  return {
    ...paid,
    seatsPending: nextSeats < seats ? nextSeats : null,
    nextBillingAt: new Date(endsAt),
    accessEndsAt: new Date(endsAt + LIMITS.renewalWaitSeconds * 1000),
  }
}

/** An organisation's plan. It depends on neither the order nor the repetition of the events. */
export function foldEvents(received: StoreEvent[], trialEndsAt: Date): Plan {
  const events = standingEvents(received)
  const [longest, ...others] = currentPayments(events)
    .map((payment) => planOf(payment, events))
    .sort((a, b) => b.accessEndsAt.getTime() - a.accessEndsAt.getTime())
  if (!longest) {
    return {
      subStatus: 'trial',
      seatsPaid: LIMITS.trialSeats,
      seatsPending: null,
      nextBillingAt: null,
      accessEndsAt: trialEndsAt,
    }
  }

  // Two purchases overlap when a new supervisor subscribes before the old one's has run out.
  const lastHeardAt = events.at(-1)?.signedAt ?? 0
  const running = others.filter(({ accessEndsAt }) => accessEndsAt.getTime() > lastHeardAt)
  return { ...longest, seatsPaid: Math.max(...[longest, ...running].map((plan) => plan.seatsPaid)) }
}
