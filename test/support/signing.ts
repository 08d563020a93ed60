import { randomUUID } from 'node:crypto'
import { addSignature, openSignSession, submitSignature } from '@musarok/domain/signing/routes'
import type { Strokes } from '@musarok/domain/signing/strokes'
import type { TestMember } from './fixtures'

/** Three looping strokes, which differ from name to name. */
export function strokesFor(name = '김민수'): Strokes {
  const seed = [...name].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)) % 997, 0)
  return [0, 1, 2].map((part) =>
    Array.from({ length: 40 }, (_, step) => [
      Math.round(90 + part * 150 + step * 3 + 40 * Math.sin(step / 3 + seed + part)),
      Math.round(200 + 90 * Math.cos(step / (2.5 + ((seed + part) % 4)) + seed)),
    ])
  )
}

/** What an attendee sends. */
export function submission({ name = '김민수', ...rest } = {}) {
  return {
    id: randomUUID(),
    name,
    jobType: 'nonOffice',
    suggestion: '',
    strokes: strokesFor(name),
    ...rest,
  }
}

/** Signs on the member's phone, and gives the signature with its `workerId`. */
export async function sign(member: TestMember, documentId: string, attendee = {}) {
  const body = { signedAt: member.server.services.now().toISOString(), ...submission(attendee) }
  const { signatures } = await member.call(addSignature, { params: { id: documentId }, body })
  return signatures.find(({ id }) => id === body.id)
}

/** Opens signing. `submit` signs as the page does, from a new browser unless given a `browserId`. */
export async function showQr(member: TestMember, documentId: string) {
  const session = await member.call(openSignSession, { body: { documentId } })
  const token = session.url.split('/').at(-1)

  async function submit(attendee = {}) {
    const body = { browserId: randomUUID(), ...submission(attendee) }
    const { outcome } = await member.server.nobody.call(submitSignature, {
      params: { token },
      body,
    })
    return outcome
  }
  return { ...session, token, submit }
}
