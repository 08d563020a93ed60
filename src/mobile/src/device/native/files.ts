import RNFS from 'react-native-fs'
import type { Download, Files } from '../files'
import { removePath, uriOfPath, type Folders } from './folders'

const PROGRESS_INTERVAL_MS = 200

export function createFiles(folders: Folders): Files {
  async function withScratchFile<T>(work: (path: string) => Promise<T>): Promise<T> {
    const folder = await folders.scratch()
    try {
      return await work(`${folder}/file`)
    } finally {
      await removePath(folder)
    }
  }

  return {
    list: async () => RNFS.readdir(await folders.files()),
    async size(name) {
      const path = await folders.pathOf(name)
      return (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : undefined
    },
    sha256: async (name) => RNFS.hash(await folders.pathOf(name), 'sha256'),
    readBase64: async (name) => RNFS.readFile(await folders.pathOf(name), 'base64'),
    writeBase64: async (name, content) =>
      RNFS.writeFile(await folders.pathOf(name), content, 'base64'),
    remove: async (name) => removePath(await folders.pathOf(name)),
    freeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
    uri: async (name) => uriOfPath(await folders.pathOf(name)),

    download: (request) =>
      withScratchFile(async (partial) => {
        await downloadTo(partial, request)
        const path = await folders.pathOf(request.name)
        // iOS will not move a file onto another.
        await removePath(path)
        await RNFS.moveFile(partial, path)
      }),

    async withFormPart({ name, mimeType, range }, send) {
      const path = await folders.pathOf(name)
      // React Native would report it as a network error, which is retried for ever.
      if (!(await RNFS.exists(path))) throw new Error(`There is no file ${name}`)

      // React Native's FormData takes a file's address in place of a Blob, and has no ranges.
      const sendFile = (file: string) =>
        send({ uri: uriOfPath(file), name, type: mimeType } as unknown as Blob)
      if (!range) return sendFile(path)

      return withScratchFile(async (piece) => {
        const length = range.end - range.start
        // To iOS a length of 0 means the rest of the file.
        const content = length > 0 ? await RNFS.read(path, length, range.start, 'base64') : ''
        await RNFS.writeFile(piece, content, 'base64')
        return sendFile(piece)
      })
    },
  }
}

async function downloadTo(toFile: string, request: Download): Promise<void> {
  const { statusCode } = await RNFS.downloadFile({
    fromUrl: request.url,
    headers: request.headers,
    toFile,
    cacheable: false,
    progressInterval: PROGRESS_INTERVAL_MS,
    // iOS reports progress only to a caller that also listens for the beginning.
    begin: () => request.onProgress?.(0),
    progress: ({ bytesWritten, contentLength }) => {
      if (contentLength > 0) request.onProgress?.(bytesWritten / contentLength)
    },
  }).promise
  if (statusCode !== 200) throw new Error(`The download was answered with status ${statusCode}`)
}
