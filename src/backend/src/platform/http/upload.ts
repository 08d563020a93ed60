import { randomUUID } from 'node:crypto'
import { createWriteStream } from 'node:fs'
import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { Refusal } from '@musarok/domain/api/errors'
import type { FastifyRequest } from 'fastify'
import type { z } from 'zod'
import { tooLarge } from './refusals'

export interface Upload<Form> {
  form: Form
  /** A scratch file that holds the whole part. */
  path: string
  bytes: number
}

/** Spools a multipart body to disk, so that memory stays flat, and lends it to `use`. */
export async function withUpload<Schema extends z.ZodObject, Result>(
  request: FastifyRequest,
  { form: schema, maxBytes }: { form: Schema; maxBytes: number },
  use: (upload: Upload<z.output<Schema>>) => Promise<Result>
): Promise<Result> {
  const part = await request.file({ limits: { fileSize: maxBytes }, throwFileSizeLimit: false })
  if (!part) throw new Refusal('invalid_request', { path: '/file' })

  const path = join(tmpdir(), `musarok-upload-${randomUUID()}`)
  try {
    const spool = createWriteStream(path, { mode: 0o600 })
    await pipeline(part.file, spool)
    if (part.file.truncated) throw tooLarge(maxBytes)

    const texts = Object.values(part.fields)
      .flat()
      .filter((field) => field?.type === 'field')
    const form = schema.safeParse(
      Object.fromEntries(texts.map((text) => [text.fieldname, text.value]))
    )
    if (!form.success)
      throw new Refusal('invalid_request', { path: `/${form.error.issues[0]?.path.join('/')}` })
    return await use({ form: form.data, path, bytes: spool.bytesWritten })
  } finally {
    await rm(path, { force: true })
  }
}
