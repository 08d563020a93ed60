import { randomUUID } from 'node:crypto'
import { readEvents, type Ledger } from '@musarok/backend/features/subscription/read'
import {
  standingEvents,
  type Payment,
  type Renewal,
  type StoreEvent,
} from '@musarok/domain/subscription/events'
import { addMonths } from 'date-fns'
import { FAKE_STORE, type StoreMood } from './protocol'
import { signAsFakeStore } from './verifier'

/** One customer of the fake store. It bills as the App Store does. */
export class StoreAccount {
  mood: StoreMood = 'purchased'
  /** The seats of a purchase that waits for approval. */
  awaitedSeats: number | undefined
  readonly unfinished = new Set<string>()
  private payment: Payment | undefined
  private renewal: Renewal | undefined
  private lastSignedAt = 0

  constructor(
    private readonly buyerId: string,
    private readonly now: () => Date,
    history: StoreEvent[]
  ) {
    this.payment = history.findLast((event) => event.kind === 'payment')
    this.renewal = history.findLast((event) => event.kind === 'renewal')
  }

  events(): StoreEvent[] {
    return [this.payment, this.renewal].filter((event) => event !== undefined)
  }

  nextSeats(): number | undefined {
    return this.renewal?.nextSeats
  }

  /** More seats start a new month at once. Fewer, or the same, change only the renewal. */
  buy(seats: number): void {
    const { payment } = this
    const isRunning = payment && payment.endsAt > this.now().getTime()
    if (isRunning && seats <= payment.seats) this.setRenewal({ nextSeats: seats })
    else this.charge(seats)
  }

  charge(seats: number): void {
    const statement = this.statement()
    this.payment = {
      ...statement,
      kind: 'payment',
      paymentId: randomUUID(),
      buyerId: this.buyerId,
      seats,
      startsAt: statement.signedAt,
      endsAt: addMonths(statement.signedAt, 1).getTime(),
      refundedAt: null,
    }
    this.unfinished.add(signAsFakeStore(this.payment))
    this.setRenewal({ nextSeats: seats })
  }

  renewIfDue(): void {
    const { payment, renewal } = this
    if (renewal?.outlook === 'renews' && payment && payment.endsAt <= this.now().getTime())
      this.charge(renewal.nextSeats)
  }

  /** The server's clock is real, so the billing date is brought forward instead. */
  endPeriodNow(): void {
    this.payment &&= { ...this.payment, ...this.statement(), endsAt: this.now().getTime() }
  }

  setRenewal(renewal: Pick<Renewal, 'nextSeats'> & Partial<Renewal>): void {
    const usual = { kind: 'renewal', outlook: 'renews', graceEndsAt: null } as const
    this.renewal = { ...this.statement(), ...usual, ...renewal }
  }

  forget(): void {
    this.payment = this.renewal = this.awaitedSeats = undefined
    this.unfinished.clear()
  }

  private statement(): Pick<StoreEvent, 'store' | 'purchaseId' | 'signedAt'> {
    // Two statements within a millisecond must still have an order.
    this.lastSignedAt = Math.max(this.now().getTime(), this.lastSignedAt + 1)
    return { store: FAKE_STORE, purchaseId: this.buyerId, signedAt: this.lastSignedAt }
  }
}

const accounts = new Map<string, Promise<StoreAccount>>()

/** Kept in memory. After a restart it goes on from what the server has stored. */
export function accountOf({ db, now }: Ledger, buyerId: string): Promise<StoreAccount> {
  const account =
    accounts.get(buyerId) ??
    readEvents(db, buyerId).then((events) => {
      const history = standingEvents(events).filter(({ store }) => store === FAKE_STORE)
      return new StoreAccount(buyerId, now, history)
    })
  accounts.set(buyerId, account)
  return account
}
