import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker'
import RNFS from 'react-native-fs'
import type { FilePicker } from '../files'
import { pathOfUri, type Folders } from './folders'
import { randomId } from './randomId'

const TYPES = {
  // Both systems class sound in WebM, MP4 and 3GP files as video.
  audio: [types.audio, types.video],
  // An old .xls can be picked, so that its refusal can say how to save it.
  roster: [types.xlsx, types.xls, types.csv, types.plainText].flat(),
}

export function createFilePicker(folders: Folders): FilePicker {
  return {
    async pick(kind) {
      const picked = await choose(TYPES[kind])
      if (!picked) return undefined

      const name = randomId() + (picked.name?.match(/\.\w{1,5}$/)?.[0].toLowerCase() ?? '')
      const [copy] = await keepLocalCopy({
        files: [{ uri: picked.uri, fileName: name }],
        destination: 'cachesDirectory',
      })
      if (copy.status === 'error') throw new Error(copy.copyError)

      const path = await folders.pathOf(name)
      await RNFS.moveFile(pathOfUri(copy.localUri), path)
      return {
        name,
        title: picked.name ?? name,
        mimeType: picked.type ?? 'application/octet-stream',
        bytes: (await RNFS.stat(path)).size,
      }
    },
  }
}

async function choose(type: string[]): Promise<DocumentPickerResponse | undefined> {
  try {
    return (await pick({ type }))[0]
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined
    throw error
  }
}
