import RNFS from 'react-native-fs'
import { randomId } from './randomId'

/** Restored onto a second phone, the upload queue would be sent from both. */
const NOT_BACKED_UP = `${RNFS.DocumentDirectoryPath}/local`
const FILES = `${NOT_BACKED_UP}/files`
export const STORAGE_FOLDER = `${NOT_BACKED_UP}/storage`

/** Android shares files only from the cache. */
const SCRATCH = `${RNFS.CachesDirectoryPath}/scratch`

export interface Folders {
  /** The folder behind `Files`. */
  files(): Promise<string>
  pathOf(name: string): Promise<string>
  /** A new empty folder, which lasts until the next launch at most. */
  scratch(): Promise<string>
}

export function openFolders(): Folders {
  const makeFolders = async () => {
    await RNFS.mkdir(NOT_BACKED_UP, { NSURLIsExcludedFromBackupKey: true })
    await RNFS.mkdir(FILES)
  }
  const launched = Promise.allSettled([makeFolders(), removePath(SCRATCH)])

  async function files(): Promise<string> {
    const [made] = await launched
    // The disk may have been full at launch.
    if (made.status === 'rejected') await makeFolders()
    return FILES
  }

  return {
    files,
    pathOf: async (name) => `${await files()}/${name}`,
    async scratch() {
      await launched
      const folder = `${SCRATCH}/${randomId()}`
      await RNFS.mkdir(folder)
      return folder
    },
  }
}

export async function removePath(path: string): Promise<void> {
  try {
    await RNFS.unlink(path)
  } catch (error) {
    if (await RNFS.exists(path)) throw error
  }
}

export function uriOfPath(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`
}

export function pathOfUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/+/, '/'))
}
