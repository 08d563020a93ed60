import { createMMKV } from 'react-native-mmkv'
import type { Storage } from '../system'
import { STORAGE_FOLDER } from './folders'

export function createStorage(id: string): Storage {
  // By default one bad checksum, as after a dead battery, throws the whole store away.
  const store = createMMKV({ id, path: STORAGE_FOLDER, recoveryStrategy: 'recover-on-error' })
  return {
    get: (key) => store.getString(key),
    set: (key, value) => store.set(key, value),
    remove: (key) => void store.remove(key),
    keys: () => store.getAllKeys(),
  }
}
