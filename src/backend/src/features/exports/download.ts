import type { Readable } from 'node:stream'
import { Refusal } from '@musarok/domain/api/errors'
import { create as contentDisposition } from 'content-disposition'
import type { FastifyReply } from 'fastify'
import { audit } from '../../platform/audit'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { readArchive } from './read'

export async function openPart(
  platform: Platform,
  member: Member,
  { id, part }: { id: string; part: number },
  reply: FastifyReply
): Promise<Readable> {
  const { db, files } = platform
  const file = (await readArchive(platform, member, id)).parts[part - 1]
  if (!file) throw new Refusal('not_found')

  const { fileKey } = await db
    .selectFrom('archiveParts')
    .select('fileKey')
    .where('archiveId', '=', id)
    .where('part', '=', part)
    .executeTakeFirstOrThrow()
  await audit(db, {
    action: 'export.downloaded',
    at: platform.now(),
    orgId: member.orgId,
    actorId: member.id,
    details: { archiveId: id, part },
  })
  const content = await files.stream(fileKey)
  // The length gives a download its progress, and shows when one was cut short.
  reply
    .header('content-length', file.bytes)
    .header('content-disposition', contentDisposition(file.name))
  return content
}
