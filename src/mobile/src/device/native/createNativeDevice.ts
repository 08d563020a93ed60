import { DEFAULT_LANGUAGE, LANGUAGES } from '@musarok/domain/language'
import { findBestLanguageTag } from 'react-native-localize'
import BuildSettings from '../../../specs/NativeBuildSettings'
import display from '../../../specs/NativeDisplay'
import type { Device } from '../device'
import { createBilling } from './billing'
import { DatePicker } from './DatePicker'
import { createFilePicker } from './filePicker'
import { createFiles } from './files'
import { openFolders } from './folders'
import { createNetwork } from './network'
import { createNotifier } from './notifier'
import { permissions } from './permissions'
import { createPhotos } from './photos'
import { createPlayer } from './player'
import { randomId } from './randomId'
import { createRecorder } from './recorder'
import { createRecordingIndicator } from './recordingIndicator'
import { createSecrets } from './secrets'
import { createSharing } from './sharing'
import { createStorage } from './storage'
import { clock, lifecycle, links } from './system'

/** Call it once, from the entry file: a recording outlives every screen, and on Android the activity. */
export function createNativeDevice(): Device {
  const systemLanguage = findBestLanguageTag(LANGUAGES)?.languageTag ?? DEFAULT_LANGUAGE
  const folders = openFolders()
  const storage = createStorage('app')
  const recorder = createRecorder(folders)

  return {
    serverUrl: `https://${BuildSettings.getServerHost()}`,
    appVersion: BuildSettings.getAppVersion(),
    systemLanguage,
    randomId,
    clock,
    lifecycle,
    display,
    recorder,
    recordingIndicator: createRecordingIndicator(systemLanguage),
    player: createPlayer(folders, recorder.isRecording),
    files: createFiles(folders),
    filePicker: createFilePicker(folders),
    photos: createPhotos(folders),
    sharing: createSharing(folders),
    storage,
    secrets: createSecrets(),
    network: createNetwork(),
    permissions,
    links,
    DatePicker,
    billing: createBilling(storage),
    notifier: createNotifier(systemLanguage),
  }
}
