import fs from 'node:fs'
import { vi } from 'vitest'

/** react-native-mmkv, with one file a key, so that it lives and dies with the app's folder. */
export function createMMKV({ id, path }) {
  const folder = `${path}/${id}`
  const fileOf = (key) => `${folder}/${key}`
  fs.mkdirSync(folder, { recursive: true })
  return {
    getString: (key) =>
      fs.existsSync(fileOf(key)) ? fs.readFileSync(fileOf(key), 'utf8') : undefined,
    set: (key, value) => fs.writeFileSync(fileOf(key), value),
    remove: (key) => fs.rmSync(fileOf(key), { force: true }),
    getAllKeys: () => fs.readdirSync(folder),
  }
}

/** The native half of react-native-keychain. */
export function fakeKeychain() {
  const items = new Map()
  const keychain = {
    lock: 'open' as 'open' | 'locked' | 'never unlocked',
    async setGenericPasswordForOptions({ service, accessible = '' }, username, password) {
      items.set(service, { username, password, accessible })
      return { service }
    },
    async getGenericPasswordForOptions({ service }) {
      const item = items.get(service)
      if (!item) return false
      const opensLocked = keychain.lock === 'locked' && item.accessible.includes('AfterFirstUnlock')
      if (keychain.lock !== 'open' && !opensLocked) throw new Error('Interaction is not allowed')
      return item
    },
    resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
  }
  return keychain
}

/** Our StoreKit module: a purchase is listed as unfinished until it is finished. */
export function fakeAppStore() {
  const unfinished = new Map()
  return {
    getDisplayPrice: vi.fn().mockResolvedValue('₩29,000'),
    sync: vi.fn().mockResolvedValue(undefined),
    purchase: vi.fn(async (productId, token) => {
      const transaction = { signed: `${productId} for ${token}`, transactionId: '2000001' }
      unfinished.set(transaction.transactionId, transaction)
      return { outcome: 'purchased', proofs: [transaction, { signed: 'renewal info' }] }
    }),
    listProofs: async () => [...unfinished.values()],
    finish: async (transactionId) => unfinished.delete(transactionId),
  }
}
