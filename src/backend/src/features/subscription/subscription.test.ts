import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { deleteAccount } from '@musarok/domain/accounts/routes'
import { APP_ID } from '@musarok/domain/brand'
import { productIdFor } from '@musarok/domain/subscription/products'
import { getSubscription, notifyFromApple, sendProof } from '@musarok/domain/subscription/routes'
import fc from 'fast-check'
import { afterAll, afterEach, expect, test } from 'vitest'
import { createSigner } from '../../../../../test/fakes/appStore'
import { newDraft, newSupervisor, PASSWORD } from '../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../test/support/server'
import { atStore } from '../../../../../test/support/team'
import { purgeOrganization } from '../organizations/dissolve'
import { createAppleVerifier } from './apple/verifier'

const START = Date.now()
const day = (number) => START + number * 86_400_000

const apple = await createSigner()
const server = await startTestServer()
const { storeVerifiers: productionVerifiers, settings } = server.services
const trustTestRoot = () =>
  (server.services.storeVerifiers = [createAppleVerifier(settings, apple.rootSha256)])
trustTestRoot()
afterEach(trustTestRoot)
afterEach(() => server.clock.reset())
afterAll(() => server.close())

/** A supervisor with an App Store account. */
async function newCustomer({ originalTransactionId = randomUUID(), ...organization } = {}) {
  const boss = await newSupervisor(server, organization)
  const shared = { originalTransactionId, environment: 'Production' }
  const hand = (signed, store = 'apple') => boss.call(sendProof, { body: { store, signed } })
  return {
    ...boss,
    originalTransactionId,
    transaction: (start, seats, more = {}) => ({
      ...shared,
      bundleId: APP_ID,
      inAppOwnershipType: 'PURCHASED',
      transactionId: `${start}`,
      appAccountToken: boss.orgId.toUpperCase(),
      productId: productIdFor(seats),
      signedDate: day(start),
      purchaseDate: day(start),
      expiresDate: day(start + 30),
      ...more,
    }),
    renewal: (signed, seats, more = {}) => ({
      ...shared,
      autoRenewProductId: productIdFor(seats),
      autoRenewStatus: 1,
      signedDate: day(signed),
      ...more,
    }),
    hand,
    send: async (payload) => hand(await apple.sign(payload)),
    subscription: () => boss.call(getSubscription),
  }
}

async function notify(transaction, renewal, signer = apple) {
  const data = {
    bundleId: APP_ID,
    signedTransactionInfo: transaction && (await apple.sign(transaction)),
    signedRenewalInfo: renewal && (await apple.sign(renewal)),
  }
  const signedPayload = await signer.sign({ signedDate: START, data })
  return server.nobody.call(notifyFromApple, { body: { signedPayload } })
}

test('a purchase applies once, an increase at once, and a decrease from the billing date', async () => {
  const { send, transaction, renewal, subscription } = await newCustomer()

  expect(await send(transaction(0, 2))).toMatchObject({
    changed: true,
    account: { membership: { organization: { subStatus: 'active' } } },
  })
  await send(transaction(1, 5))
  await send(renewal(2, 3))
  expect((await send(transaction(1, 5))).changed).toBe(false)
  expect((await send(transaction(0, 2))).changed).toBe(false)

  const nextBillingAt = new Date(day(31)).toISOString()
  expect(await subscription()).toMatchObject({ seatsPaid: 5, seatsPending: 3, nextBillingAt })
  server.clock.set(nextBillingAt)
  expect(await subscription()).toMatchObject({ seatsPaid: 3, seatsPending: null })
})

test('notifications lead through grace, which has full access, to expiry and back', async () => {
  const customer = await newCustomer()
  const { transaction, renewal, subscription } = customer
  const overdue = { isInBillingRetryPeriod: true, gracePeriodExpiresDate: day(46) }
  await notify(transaction(0, 2), renewal(30, 2, overdue))

  server.clock.set(new Date(day(45)))
  expect((await subscription()).subStatus).toBe('grace')
  await newDraft(customer)
  server.clock.set(new Date(day(47)))
  await expect(newDraft(customer)).rejects.toMatchObject({ code: 'subscription_expired' })
  await notify(transaction(47, 2, { appAccountToken: undefined }), renewal(47, 2))
  expect((await subscription()).subStatus).toBe('active')
  await notify(transaction(47, 2, { signedDate: day(48), revocationDate: day(48) }))
  expect((await subscription()).subStatus).toBe('expired')
})

test('notifications end in the same subscription in any order, also repeated and at once', async () => {
  const order = fc.shuffledSubarray([0, 0, 1, 1, 2, 3, 3], { minLength: 7 })
  const property = fc.asyncProperty(order, fc.boolean(), async (indexes, atOnce) => {
    const { transaction, renewal, subscription } = await newCustomer()
    const history = [
      [transaction(0, 2), renewal(0, 2)],
      [transaction(0, 2), renewal(1, 2, { autoRenewStatus: 0 })],
      [transaction(2, 9), renewal(2, 9)],
      [transaction(2, 9), renewal(3, 4)],
    ]
    if (atOnce) await Promise.all(indexes.map((index) => notify(...history[index])))
    else for (const index of indexes) await notify(...history[index])

    const nextBillingAt = new Date(day(32)).toISOString()
    expect(await subscription()).toMatchObject({ seatsPaid: 9, seatsPending: 4, nextBillingAt })
  })
  await fc.assert(property, { numRuns: 6 })
})

test('a forged purchase is refused and changes nothing', async () => {
  const { hand, transaction, subscription } = await newCustomer()
  const paid = transaction(0, 1)
  const forger = await createSigner()
  const signedBy = async (flaw) => (await createSigner({ root: apple.root, ...flaw })).sign(paid)
  const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url')
  const [header, , signature] = (await apple.sign(paid)).split('.')
  const forgeries = {
    'no JWS': 'fifty seats',
    'changed seats': `${header}.${encode(transaction(0, 50))}.${signature}`,
    unsigned: `${encode({ alg: 'none', x5c: apple.chain })}.${encode(paid)}.`,
    'own root': forger.sign(paid),
    'own intermediate': forger.sign(paid, [...forger.chain.slice(0, 2), apple.chain[2]]),
    'own leaf': forger.sign(paid, [forger.chain[0], ...apple.chain.slice(1)]),
    'own key': forger.sign(paid, apple.chain),
    'short chain': apple.sign(paid, apple.chain.slice(0, 2)),
    'no authority': signedBy({ intermediateIsAuthority: false }),
    'unmarked intermediate': signedBy({ intermediateIsMarked: false }),
    'unmarked leaf': signedBy({ leafIsMarked: false }),
    'expired leaf': signedBy({ leafEndsAt: new Date(day(-1)) }),
    'another app': apple.sign({ ...paid, bundleId: 'com.example.app' }),
    'another product': apple.sign(transaction(0, 51)),
    sandbox: apple.sign({ ...paid, environment: 'Sandbox' }),
    'shared by family': apple.sign({ ...paid, inAppOwnershipType: 'FAMILY_SHARED' }),
  }

  const refusal = { code: 'purchase_unverified' }
  for (const [name, signed] of Object.entries(forgeries))
    await expect(hand(await signed), name).rejects.toMatchObject(refusal)
  await expect(notify(paid, undefined, forger)).rejects.toMatchObject(refusal)
  expect((await subscription()).subStatus).toBe('trial')
  expect((await hand(await signedBy({}))).changed).toBe(true)
})

test('the sandbox is believed only by setting', async () => {
  const { transaction } = await newCustomer()
  const { readProof } = createAppleVerifier({ APPLE_ACCEPT_SANDBOX: true }, apple.rootSha256)
  const from = async (environment) =>
    readProof(await apple.sign(transaction(0, 3, { environment })))
  expect(await from('Sandbox')).toMatchObject({ seats: 3 })
  await expect(from('Xcode')).rejects.toThrow()
})

test("the production server accepts no proof of the fake store, nor of these tests' root", async () => {
  server.services.storeVerifiers = productionVerifiers
  const customer = await newCustomer()
  const { signed } = await atStore(customer, { ask: 'purchase', seats: 50 })

  for (const proof of [...signed, await apple.sign(customer.transaction(0, 50))]) {
    for (const store of ['fake', 'apple', 'invoice'])
      await expect(customer.hand(proof, store)).rejects.toMatchObject({
        code: 'purchase_unverified',
      })
  }
  expect(await customer.subscription()).toMatchObject({ subStatus: 'trial', seatsPaid: 5 })
})

test('a paid period belongs to one organisation', async () => {
  const owner = await newCustomer()
  const other = await newCustomer({ originalTransactionId: owner.originalTransactionId })
  const refusal = { code: 'purchase_foreign' }

  await expect(other.send(owner.transaction(0, 2))).rejects.toMatchObject(refusal)
  await owner.send(owner.transaction(0, 2))
  for (const foreign of [
    owner.renewal(1, 1),
    owner.transaction(30, 2, { appAccountToken: undefined }),
    other.transaction(30, 2, { appAccountToken: randomUUID() }),
    other.transaction(1, 3),
  ])
    await expect(other.send(foreign)).rejects.toMatchObject(refusal)
  expect((await other.subscription()).subStatus).toBe('trial')

  expect((await other.send(other.transaction(30, 3))).changed).toBe(true)
  expect(await owner.subscription()).toMatchObject({ seatsPaid: 2, seatsPending: null })
})

test("a deleted organisation's subscription can be restored into a new one", async () => {
  const [gone, heir] = [await newCustomer(), await newCustomer()]
  await gone.send(gone.transaction(0, 2))
  await gone.call(deleteAccount, { body: { password: PASSWORD, organizationName: '한빛건설' } })
  await purgeOrganization(server.services, gone)

  await notify(gone.transaction(0, 2), gone.renewal(0, 2))
  await notify()
  await heir.send(gone.transaction(0, 2))
  await notify(gone.transaction(1, 7), gone.renewal(1, 7))
  expect(await heir.subscription()).toMatchObject({ subStatus: 'active', seatsPaid: 7 })
})

test("the operator's command sets and ends a subscription paid by invoice", async () => {
  const { email, subscription } = await newCustomer({ organizationName: '누리 토건' })
  const script = join(import.meta.dirname, '../../commands/subscription.ts')
  const command = (...args) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', script, ...args], {
      env: { DATABASE_URL: server.env.DATABASE_URL },
    })

  await Promise.all([
    command(email.toUpperCase(), '--seats', '12', '--until', '2098-12-31'),
    expect(command(email, '--seats', '3', '--until', '2020-12-31')).rejects.toThrow('has passed'),
  ])
  expect(await subscription()).toMatchObject({
    subStatus: 'active',
    seatsPaid: 12,
    isInvoiced: true,
    accessEndsAt: '2098-12-31T14:59:59.999Z',
  })

  const { stdout } = await command('누리 토건', '--end')
  expect(JSON.parse(stdout)).toMatchObject({ subStatus: 'expired', isInvoiced: false })
})
