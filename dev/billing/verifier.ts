import { createHmac, randomBytes } from 'node:crypto'
import type { StoreVerifier } from '@musarok/backend/features/subscription/verifier'
import type { StoreEvent } from '@musarok/domain/subscription/events'
import { FAKE_STORE } from './protocol'

const KEY = randomBytes(32)

const withSignature = (content: string): string =>
  `${content}.${createHmac('sha256', KEY).update(content).digest('base64url')}`

export function signAsFakeStore(content: StoreEvent | StoreEvent[]): string {
  return withSignature(Buffer.from(JSON.stringify(content)).toString('base64url'))
}

async function read<Content>(signed: string): Promise<Content> {
  const [content = ''] = signed.split('.')
  if (signed !== withSignature(content)) throw new Error('The fake store did not sign this')
  return JSON.parse(Buffer.from(content, 'base64url').toString()) as Content
}

export const fakeStoreVerifier: StoreVerifier = {
  store: FAKE_STORE,
  readProof: read,
  readNotification: read,
}
