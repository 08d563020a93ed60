import { rm, stat, writeFile } from 'node:fs/promises'
import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import type { FastifyRequest } from 'fastify'
import type { z } from 'zod'
import { scratchPath } from '../scratch'
import { tooLarge, wasCut } from './refusals'

export interface Upload<Form> {
  form: Form
  /** A scratch file that holds the whole part. */
  path: string
  bytes: number
}

interface UploadRules<Schema> {
  form: Schema
  maxBytes: number
  /** When the link is cut, `use` still gets the bytes that arrived. Nobody hears its answer. */
  resumable?: boolean
}

/** Spools a multipart body to disk, so that memory stays flat, and lends it to `use`. */
export async function withUpload<Schema extends z.ZodObject, Result>(
  request: FastifyRequest,
  { form: schema, maxBytes, resumable }: UploadRules<Schema>,
  use: (upload: Upload<z.output<Schema>>) => Promise<Result>
): Promise<Result> {
  const part = await request.file({ limits: { fileSize: maxBytes }, throwFileSizeLimit: false })
  if (!part) throw new Refusal('invalid_request', { path: '/file' })

  const path = scratchPath()
  try {
    // A phone that loses its signal does not close its connection.
    request.raw.setTimeout(LIMITS.uploadSilenceSeconds * 1000)
    await writeFile(path, part.file, { mode: 0o600 }).catch((error: unknown) => {
      if (!(resumable && wasCut(request))) throw error
    })
    request.raw.setTimeout(LIMITS.connectionSilenceSeconds * 1000)
    if (part.file.truncated) throw tooLarge(maxBytes)

    const texts = Object.values(part.fields)
      .flat()
      .filter((field) => field?.type === 'field')
    const form = schema.safeParse(
      Object.fromEntries(texts.map((text) => [text.fieldname, text.value]))
    )
    if (!form.success)
      throw new Refusal('invalid_request', { path: `/${form.error.issues[0]?.path.join('/')}` })
    return await use({ form: form.data, path, bytes: (await stat(path)).size })
  } finally {
    await rm(path, { force: true })
  }
}
