import RNFS from 'react-native-fs'
import Share from 'react-native-share'
import type { SharedFile, Sharing } from '../files'
import { uriOfPath, type Folders } from './folders'

export function createSharing(folders: Folders): Sharing {
  async function copyUnderTitle({ name, title }: SharedFile): Promise<string> {
    // The name on disk is the name shared. The copy stays, as a mail app may read it much later.
    const folder = await folders.scratch()
    const copy = `${folder}/${title.replaceAll('/', '_')}`
    // Android's copy reads its target as an address, and would cut a title at `#` or `?`.
    await RNFS.copyFile(await folders.pathOf(name), `${folder}/copy`)
    await RNFS.moveFile(`${folder}/copy`, copy)
    return uriOfPath(copy)
  }

  return {
    async files(files) {
      const urls = await Promise.all(files.map(copyUnderTitle))
      await Share.open({ urls, type: files[0]?.mimeType, failOnCancel: false })
    },
    async text(message) {
      await Share.open({ message, failOnCancel: false })
    },
  }
}
