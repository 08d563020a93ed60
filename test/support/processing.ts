import { setTimeout as sleep } from 'node:timers/promises'
import { getDocument } from '@musarok/domain/documents/routes'
import type { TestMember } from './fixtures'

/** The document, once it is no longer being processed. */
export async function whenProcessed(member: TestMember, id: string, patienceSeconds = 50) {
  const deadline = Date.now() + patienceSeconds * 1000
  for (;;) {
    const document = await member.call(getDocument, { params: { id } })
    if (document.status !== 'processing') return document
    if (Date.now() > deadline) throw new Error(`Still at ${JSON.stringify(document.processing)}`)
    await sleep(25)
  }
}
