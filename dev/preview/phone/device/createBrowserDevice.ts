import { version } from '../../../../src/mobile/package.json'
import type { Device } from '../../../../src/mobile/src/device/device'
import { createFakeBilling } from '../../../billing/fakeBilling'
import { ACTIONS_PATH, API_PATH } from '../../protocol'
import { simulator } from '../../simulator'
import { createRecorder } from '../recorder/recorder'
import { clock } from './clock'
import { DateInput } from './DateInput'
import { openDisk } from './disk'
import { createFiles, createSharing } from './files'
import { createFilePicker, createPhotos } from './pickers'
import { createPlayer } from './player'
import {
  createNetwork,
  createRecordingIndicator,
  display,
  lifecycle,
  links,
  notifier,
  permissions,
  secrets,
  storage,
} from './system'

export async function createBrowserDevice(): Promise<Device> {
  const disk = await openDisk()
  return {
    serverUrl: location.origin + API_PATH,
    appVersion: version,
    systemLanguage: simulator.getState().language,
    randomId: () => crypto.randomUUID(),
    clock,
    display,
    lifecycle,
    recorder: createRecorder(disk),
    recordingIndicator: createRecordingIndicator(),
    player: createPlayer(disk),
    files: createFiles(disk),
    filePicker: createFilePicker(disk),
    photos: createPhotos(disk),
    sharing: createSharing(disk),
    storage,
    secrets,
    network: createNetwork(),
    permissions,
    links,
    DatePicker: DateInput,
    billing: createFakeBilling({ storeUrl: `${ACTIONS_PATH}/store`, storage }),
    notifier,
  }
}
