import { parseArgs } from 'node:util'
import { addDays, calendarDateSchema, localDate } from '@musarok/domain/calendar'
import { seatCountSchema } from '@musarok/domain/subscription/seats'
import { pino } from 'pino'
import { z } from 'zod'
import { findCustomers, recordInvoice, type Customer } from '../features/subscription/invoice'
import { readSubscription, type Ledger } from '../features/subscription/read'
import { openDatabase } from '../platform/database/database'
import { platformSettingsSchema } from '../platform/settings'
import { parseSettings } from '../settings'

const USAGE = `Usage: npm run -s subscription -- ORGANISATION [--seats 1-50 --until YYYY-MM-DD | --end]
ORGANISATION is its id, its name, or its supervisor's e-mail address.`

const invoiceSchema = z.strictObject({
  seats: z.coerce.number().pipe(seatCountSchema),
  until: calendarDateSchema,
})
const settingsSchema = platformSettingsSchema.pick({ DATABASE_URL: true, DATABASE_POOL_SIZE: true })

async function findCustomer({ db }: Ledger, given: string): Promise<Customer> {
  const customers = await findCustomers(db, given.trim().normalize('NFC'))
  const [customer] = customers
  if (!customer) throw new Error(`No organisation matches "${given}".`)
  if (customers.length === 1) return customer
  const lines = customers.map(({ id, name, supervisor }) => `  ${id}  ${name} (${supervisor})`)
  throw new Error(['Several organisations match. Give one of these ids:', ...lines].join('\n'))
}

async function run(ledger: Ledger): Promise<object> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { seats: { type: 'string' }, until: { type: 'string' }, end: { type: 'boolean' } },
  })
  if (positionals.length === 0) throw new Error('Name an organisation.')
  const customer = await findCustomer(ledger, positionals.join(' '))
  const today = localDate(ledger.now(), customer.timeZone)
  const options = Object.keys(values)

  if (values.end && options.length === 1) {
    const { isInvoiced, seatsPaid } = await readSubscription(ledger, customer.id)
    if (!isInvoiced) throw new Error('This organisation has no running invoice.')
    await recordInvoice(ledger, customer, { seats: seatsPaid, until: addDays(today, -1) })
  } else if (options.length > 0) {
    const invoice = invoiceSchema.parse(values)
    // A mistyped year must not lock a paying customer out.
    if (invoice.until < today) throw new Error(`${invoice.until} has passed.`)
    await recordInvoice(ledger, customer, invoice)
  }
  return { ...customer, ...(await readSubscription(ledger, customer.id)) }
}

try {
  const db = openDatabase(parseSettings(settingsSchema, process.env), pino({ level: 'silent' }))
  const result = await run({ db, now: () => new Date() }).finally(() => db.destroy())
  console.log(JSON.stringify(result, null, 2))
} catch (error) {
  const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message
  console.error(`${reason}\n\n${USAGE}`)
  process.exitCode = 1
}
