import { expect, test } from 'vitest'
import { BUYER_KEY } from '../../src/mobile/src/device/billing'
import { launch } from './phone'

const ORGANIZATION = '0b9f3c52-6a41-4d0e-8a55-3f1c2d7e9b10'
const UNAVAILABLE = { outcome: 'unavailable' }

async function iphone() {
  const { device, appStore } = await launch('ios')
  device.storage.set(BUYER_KEY, ORGANIZATION)
  return { ...device, appStore }
}

test('Android has no store', async () => {
  const { billing } = (await launch('android')).device
  const calls = [billing.getPrice(3), billing.purchase(3), billing.restore(), billing.status()]
  expect(await Promise.all(calls)).toEqual(Array(4).fill(UNAVAILABLE))
})

test("the price is the store's own, for that seat count", async () => {
  const { billing, appStore } = await iphone()
  expect(await billing.getPrice(3)).toEqual({ outcome: 'priced', displayPrice: '₩29,000' })
  expect(appStore.getDisplayPrice).toHaveBeenCalledWith('kr.musarok.app.seats.3')
})

test('a purchase names the organisation, and is offered again until it is finished', async () => {
  const { billing } = await iphone()
  const transaction = { store: 'apple', signed: `kr.musarok.app.seats.3 for ${ORGANIZATION}` }
  const { proofs } = await billing.purchase(3)
  expect(proofs).toMatchObject([transaction, { store: 'apple', signed: 'renewal info' }])

  await proofs[1].finish()
  expect(await billing.restore()).toMatchObject({ outcome: 'listed', proofs: [transaction] })
  await proofs[0].finish()
  expect(await billing.status()).toEqual({ outcome: 'listed', proofs: [] })
})

test('nothing is bought while the organisation is unknown', async () => {
  const { billing, storage, appStore } = await iphone()
  storage.remove(BUYER_KEY)
  expect(await billing.purchase(3)).toEqual({ outcome: 'failed' })
  expect(appStore.purchase).not.toHaveBeenCalled()
})

test.each(['pending', 'cancelled', 'unavailable', 'failed'])('%s has no proof', async (outcome) => {
  const { billing, appStore } = await iphone()
  appStore.purchase.mockResolvedValue({ outcome, proofs: [] })
  expect(await billing.purchase(3)).toEqual({ outcome })
})

test('a store that cannot be reached gives answers, not errors', async () => {
  const { billing, appStore } = await iphone()
  for (const call of [appStore.getDisplayPrice, appStore.purchase, appStore.sync]) {
    call.mockRejectedValue(new Error('The network connection was lost'))
  }
  expect(await billing.getPrice(3)).toEqual(UNAVAILABLE)
  expect(await billing.restore()).toEqual(UNAVAILABLE)
  expect(await billing.purchase(3)).toEqual({ outcome: 'failed' })
})
