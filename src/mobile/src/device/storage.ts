import type { z } from 'zod'
import type { Storage } from './system'

/** The keys of `storage` that start with `prefix`, as a storage of their own. */
export function storageUnder(storage: Storage, prefix: string): Storage {
  return {
    get: (key) => storage.get(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    remove: (key) => storage.remove(prefix + key),
    keys: () =>
      storage
        .keys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  }
}

/** A stored JSON value, or `undefined` when it is missing or not of that shape. */
export function readStored<T>(storage: Storage, key: string, schema: z.ZodType<T>): T | undefined {
  const text = storage.get(key)
  if (text === undefined) return undefined
  try {
    return schema.parse(JSON.parse(text))
  } catch {
    return undefined
  }
}

/** False when it was not stored. A full disk must not stop the app from sending and showing. */
export function storeIfRoom(storage: Storage, key: string, value: string): boolean {
  try {
    storage.set(key, value)
    return true
  } catch (error) {
    console.warn(error)
    return false
  }
}
