import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { fileURLToPath, pathToFileURL } from 'node:url'
import sharp from 'sharp'
import { vi } from 'vitest'

/** The photo picker and resizer, the document picker and the share sheet. The user cancels by default. */
export function fakePickers(cache) {
  /** The files of each sheet. */
  const shared = [] as string[][]

  async function createResizedImage(uri, width, height, format, quality, ...rest) {
    const [, , keepMeta, { onlyScaleDown }] = rest
    const path = `${cache}/${randomUUID()}.${format}`
    const image = sharp(fileURLToPath(uri))
      .autoOrient()
      .resize(width, height, { fit: 'inside', withoutEnlargement: onlyScaleDown })
      .toFormat(format, { quality })
    await (keepMeta ? image.keepExif() : image).toFile(path)
    return { path }
  }

  return {
    shared,
    resizer: { createResizedImage },
    images: {
      launchCamera: vi.fn().mockResolvedValue({ didCancel: true }),
      launchImageLibrary: vi.fn().mockResolvedValue({ didCancel: true }),
    },
    documents: {
      pick: vi.fn().mockRejectedValue({ code: 'OPERATION_CANCELED' }),
      async keepLocalCopy({ files: [{ uri, fileName }] }) {
        if (!fs.existsSync(new URL(uri))) return [{ status: 'error', copyError: 'No such file' }]
        fs.copyFileSync(new URL(uri), `${cache}/${fileName}`)
        return [{ status: 'success', localUri: pathToFileURL(`${cache}/${fileName}`).href }]
      },
    },
    share: {
      async open({ urls, failOnCancel = true }) {
        const paths = urls.map((url) => fileURLToPath(url))
        if (!paths.every((path) => path.startsWith(cache)))
          throw new Error('Failed to find configured root')
        shared.push(paths)
        if (failOnCancel) throw new Error('User did not share')
      },
    },
  }
}
