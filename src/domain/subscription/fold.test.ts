import fc from 'fast-check'
import { expect, test } from 'vitest'
import { INVOICE, standingEvents } from './events'
import { foldEvents } from './fold'
import { planAt, seatChoice, trialDaysLeft } from './subscription'

const day = (number) => Date.UTC(2027, 0, 1 + number)
const TRIAL_END = new Date(day(7))

const payment = (start, seats, more = {}) => ({
  kind: 'payment',
  store: 'store',
  purchaseId: 'first',
  paymentId: `paid on ${start}`,
  buyerId: null,
  signedAt: day(start),
  seats,
  startsAt: day(start),
  endsAt: day(start + 30),
  refundedAt: null,
  ...more,
})
const renewal = (signed, nextSeats, outlook = 'renews', graceEndsAt = null) => ({
  kind: 'renewal',
  store: 'store',
  purchaseId: 'first',
  signedAt: day(signed),
  nextSeats,
  outlook,
  graceEndsAt,
})

const five = payment(0, 5)
const overdue = renewal(30, 5, 'overdue', day(46))

// prettier-ignore
test.each([
  ['a trial has five seats', [], 6, ['trial', 5, null, null]],
  ['a trial expires', [], 7, ['expired', 5, null, null]],
  ['a purchase ends the trial', [payment(1, 2)], 1, ['active', 2, null, 31]],
  ['an increase applies at once', [five, payment(3, 8)], 3, ['active', 8, null, 33]],
  ['a decrease waits', [five, renewal(3, 3)], 29, ['active', 5, 3, 30]],
  ['a decrease applies at the billing date', [five, renewal(3, 3)], 30, ['active', 3, null, 30]],
  ['a renewal bills the lower count', [five, renewal(3, 3), payment(30, 3)], 31, ['active', 3, null, 60]],
  ['the paid count cancels a decrease', [five, renewal(3, 3), renewal(4, 5)], 4, ['active', 5, null, 30]],
  ['so does an increase', [five, renewal(3, 3), payment(4, 6)], 4, ['active', 6, null, 34]],
  ['a renewal never heard of ends access', [five], 31, ['expired', 5, null, null]],
  ['a cancelled period runs out', [five, renewal(3, 5, 'cancelled')], 29, ['active', 5, null, null]],
  ['and then expires', [five, renewal(3, 5, 'cancelled')], 30, ['expired', 5, null, null]],
  ['a failed renewal gives grace', [five, overdue], 45, ['grace', 5, null, null]],
  ['grace runs out', [five, overdue], 46, ['expired', 5, null, null]],
  ['a store may give no grace', [five, renewal(30, 5, 'overdue')], 30, ['expired', 5, null, null]],
  ['a payment ends grace', [five, overdue, payment(33, 5)], 50, ['active', 5, null, 63]],
  ['a refund ends access', [five, { ...five, signedAt: day(2), refundedAt: day(2) }], 2, ['expired', 5, null, null]],
  ["an earlier month's refund does not", [{ ...five, signedAt: day(35), refundedAt: day(35) }, payment(30, 5)], 36, ['active', 5, null, 60]],
  ['a new purchase follows expiry', [five, renewal(3, 5, 'cancelled'), payment(90, 2)], 90, ['active', 2, null, 120]],
  ['an invoice does not renew', [payment(0, 9, { store: INVOICE })], 29, ['active', 9, null, null]],
  ['the larger of two purchases counts', [five, payment(10, 2, { purchaseId: 'second' })], 10, ['active', 5, null, 40]],
  ['until it has run out', [five, renewal(30, 5, 'cancelled'), payment(10, 2, { purchaseId: 'second' })], 30, ['active', 2, null, 40]],
])('%s', (_, events, today, [subStatus, seatsPaid, seatsPending, billingDay]) => {
  expect(planAt(foldEvents(events, TRIAL_END), new Date(day(today)))).toMatchObject({
    subStatus,
    seatsPaid,
    seatsPending,
    nextBillingAt: billingDay && new Date(day(billingDay)),
  })
})

// Few values, so that events often share a key or a moment.
const moment = fc.integer({ min: 0, max: 4 }).map(day)
const seats = fc.integer({ min: 1, max: 50 })
const statement = {
  store: fc.constantFrom('store', 'store', INVOICE),
  purchaseId: fc.constantFrom('first', 'second'),
  signedAt: moment,
}
const anyEvent = fc.oneof(
  fc.record({
    ...statement,
    kind: fc.constant('payment'),
    paymentId: fc.constantFrom('1', '2', '3'),
    seats,
    startsAt: moment,
    endsAt: moment,
    refundedAt: fc.option(moment, { freq: 2 }),
  }),
  fc.record({
    ...statement,
    kind: fc.constant('renewal'),
    nextSeats: seats,
    outlook: fc.constantFrom('renews', 'cancelled', 'overdue'),
    graceEndsAt: fc.option(moment),
  })
)

test('any order and repetition of store events ends in the same subscription', () => {
  const deliveries = fc.array(anyEvent, { minLength: 1, maxLength: 12 }).chain((events) =>
    fc.array(fc.constantFrom(...events)).chain((repeats) => {
      const all = [...events, ...repeats]
      return fc.tuple(fc.constant(events), fc.shuffledSubarray(all, { minLength: all.length }))
    })
  )
  fc.assert(
    fc.property(deliveries, ([events, delivered]) => {
      const keptOneByOne = delivered.reduce((kept, event) => standingEvents([event, ...kept]), [])
      expect(foldEvents(delivered, TRIAL_END)).toEqual(foldEvents(events, TRIAL_END))
      expect(foldEvents(keptOneByOne, TRIAL_END)).toEqual(foldEvents(events, TRIAL_END))
    }),
    { numRuns: 500 }
  )
})

test('each seat count is an increase, a decrease, the plan as it is, or too few', () => {
  const paid = { subStatus: 'active', seatsUsed: 3, seatsPaid: 5, nextBillingAt: 'soon' }
  const choices = (more) => [2, 3, 4, 5, 6].map((count) => seatChoice({ ...paid, ...more }, count))

  expect(choices({})).toEqual(['tooFew', 'decrease', 'decrease', 'current', 'increase'])
  expect(choices({ seatsPending: 4 })).toEqual([
    'tooFew',
    'decrease',
    'current',
    'keep',
    'increase',
  ])
  expect(choices({ nextBillingAt: null })[3]).toBe('keep')
  expect(choices({ subStatus: 'trial' })).toEqual(['tooFew', ...Array(4).fill('subscribe')])
})

test('a day of the trial that has begun still counts', () => {
  const left = [day(0) - 1, day(0) + 1, day(6), day(7) - 1, day(9)].map((now) =>
    trialDaysLeft(TRIAL_END.toISOString(), now)
  )
  expect(left).toEqual([7, 7, 1, 1, 0])
})
