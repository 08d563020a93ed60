import { createHash } from 'node:crypto'
import fs from 'node:fs'

/** react-native-fs on a real folder, with each system's quirks. */
export function fakeFileSystem(os, root) {
  const state = {
    notBackedUp: [] as string[],
    isFull: false,
    response: { status: 200, body: '', isCut: false },
  }

  // Android opens streams through Uri.parse, and files through java.io.File.
  const asStream = (path) => (os === 'android' ? path.split(/[#?]/)[0] : path)

  function refuseExisting(path) {
    if (os === 'ios' && fs.existsSync(path)) throw new Error('An item with that name exists')
  }

  async function download({ toFile, begin, progress }) {
    const { status, body, isCut } = state.response
    if (status >= 300) return { statusCode: status }
    begin?.({})
    if (os === 'android' || begin) {
      progress?.({ contentLength: body.length, bytesWritten: body.length / 2 })
    }
    fs.writeFileSync(toFile, isCut ? body.slice(0, 2) : body)
    if (isCut) throw new Error('unexpected end of stream')
    return { statusCode: status }
  }

  const library = {
    DocumentDirectoryPath: `${root}/Documents`,
    CachesDirectoryPath: `${root}/Caches`,
    async mkdir(path, options) {
      if (state.isFull) throw new Error('ENOSPC')
      fs.mkdirSync(path, { recursive: true })
      if (options?.NSURLIsExcludedFromBackupKey) state.notBackedUp.push(path)
    },
    exists: async (path) => fs.existsSync(path),
    stat: async (path) => fs.statSync(path),
    readdir: async (path) => fs.readdirSync(path),
    unlink: async (path) => fs.rmSync(path, { recursive: true }),
    hash: async (path, name) => createHash(name).update(fs.readFileSync(path)).digest('hex'),
    readFile: async (path, encoding) => fs.readFileSync(asStream(path), encoding),
    writeFile: async (path, text, encoding) => fs.writeFileSync(asStream(path), text, encoding),
    async read(path, length, position, encoding) {
      const end = os === 'ios' && length === 0 ? undefined : position + length
      return fs.readFileSync(asStream(path)).subarray(position, end).toString(encoding)
    },
    async moveFile(from, to) {
      refuseExisting(to)
      fs.renameSync(from, to)
    },
    async copyFile(from, to) {
      refuseExisting(to)
      fs.copyFileSync(asStream(from), asStream(to))
    },
    downloadFile: (options) => ({ promise: download(options) }),
  }

  fs.mkdirSync(library.CachesDirectoryPath, { recursive: true })
  return Object.assign(state, { library })
}
