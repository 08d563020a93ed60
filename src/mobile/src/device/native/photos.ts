import ImageResizer from '@bam.tech/react-native-image-resizer'
import { LIMITS } from '@musarok/domain/limits'
import { parseISO } from 'date-fns/parseISO'
import { Platform } from 'react-native'
import RNFS from 'react-native-fs'
import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker'
import type { Photos, PickedPhoto } from '../files'
import { pathOfUri, removePath, type Folders } from './folders'
import { randomId } from './randomId'

const JPEG_QUALITY = 80

export function createPhotos(folders: Folders): Photos {
  /** Encoding every photo afresh turns it upright, drops its location and converts HEIC. */
  async function keep(uri: string): Promise<string> {
    const edge = LIMITS.photoLongEdge
    const scaled = await ImageResizer.createResizedImage(
      uri,
      edge,
      edge,
      'JPEG',
      JPEG_QUALITY,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true }
    )
    const name = `${randomId()}.jpg`
    await RNFS.moveFile(scaled.path, await folders.pathOf(name))
    return name
  }

  return {
    async pick(source, atMost) {
      // To the picker a limit of 0 means none.
      if (atMost < 1) return []
      const assets = await launchPicker(source, atMost)
      const photos: PickedPhoto[] = []
      try {
        // One at a time, as a decoded photo can take 200 MB. Older Android galleries ignore the limit.
        for (const { uri, timestamp } of assets.slice(0, atMost)) {
          if (!uri) throw new Error('A picked photo could not be read')
          photos.push({ name: await keep(uri), takenAt: takenAt(timestamp) })
        }
        return photos
      } catch (error) {
        for (const { name } of photos) await removePath(await folders.pathOf(name))
        throw error
      } finally {
        await Promise.allSettled(assets.map(removePickersCopy))
      }
    },
  }
}

async function launchPicker(source: 'camera' | 'gallery', atMost: number): Promise<Asset[]> {
  const { assets, errorCode, errorMessage } =
    source === 'camera'
      ? await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
      : await launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: atMost,
          // For the time of each photo. iOS would ask for access to the whole library.
          includeExtra: Platform.OS === 'android',
        })
  if (errorCode) throw new Error(errorMessage ?? errorCode)
  return assets ?? []
}

/** A camera whose clock was never set writes zeros or 1970. */
function takenAt(timestamp: string | undefined): string {
  const stamped = parseISO(timestamp ?? '')
  return (stamped.getFullYear() > 2000 ? stamped : new Date()).toISOString()
}

/** An Android gallery that answers with a file's address hands over the user's original. */
async function removePickersCopy({ uri = '' }: Asset): Promise<void> {
  const path = pathOfUri(uri)
  if (Platform.OS === 'ios' || path.startsWith(RNFS.CachesDirectoryPath)) await removePath(path)
}
