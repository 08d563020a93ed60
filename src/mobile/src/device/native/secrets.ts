import { APP_ID } from '@musarok/domain/brand'
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain'
import type { Secrets } from '../system'
import { randomId } from './randomId'
import { createStorage } from './storage'

export function createSecrets(): Secrets {
  // iOS keeps the keychain when the app is deleted, so each item names the install that wrote it.
  const install = createStorage('install')
  const installId = install.get('id') ?? randomId()
  install.set('id', installId)

  const itemOf = (key: string) => ({ service: `${APP_ID}.${key}` })

  return {
    async get(key) {
      const item = await getGenericPassword(itemOf(key))
      return item && item.username === installId ? item.password : undefined
    },
    async set(key, value) {
      const stored = await setGenericPassword(installId, value, {
        ...itemOf(key),
        // Both let a locked phone upload.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      })
      if (!stored) throw new Error(`The keychain did not store ${key}`)
    },
    async remove(key) {
      await resetGenericPassword(itemOf(key))
    },
  }
}
