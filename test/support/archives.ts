import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Archive } from '@musarok/domain/exports/archive'
import {
  getArchivePart,
  listArchives,
  requestEverything,
  requestPack,
} from '@musarok/domain/exports/routes'
import type { TestMember } from './fixtures'
import { filesIn } from './forms'

export function askForPack(member: TestMember, month: string, order = {}) {
  return member.call(requestPack, {
    body: {
      id: randomUUID(),
      language: 'ko',
      siteId: member.siteId,
      span: 'month',
      month,
      ...order,
    },
  })
}

export function askForEverything(member: TestMember) {
  return member.call(requestEverything, { body: { id: randomUUID(), language: 'en' } })
}

/** Once it is ready, or has failed. */
export async function settled(member: TestMember, { id, pack }: Archive): Promise<Archive> {
  for (;;) {
    const { items } = await member.call(listArchives, {
      query: { kind: pack ? 'pack' : 'everything' },
    })
    const archive = items.find((each) => each.id === id)
    if (archive.status !== 'building') return archive
    await sleep(50)
  }
}

/** The files of all its parts, by path. */
export async function unpack(member: TestMember, archive: Archive) {
  const { id, parts } = await settled(member, archive)
  const files: Record<string, Uint8Array> = {}
  for (const { part } of parts)
    Object.assign(files, filesIn(await member.call(getArchivePart, { params: { id, part } })))
  return files
}
