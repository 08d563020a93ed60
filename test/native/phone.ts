import { EventEmitter } from 'node:events'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { onTestFinished, vi } from 'vitest'
import { fakeAudio } from './fakes/audio'
import { fakeFileSystem } from './fakes/fileSystem'
import { fakePickers } from './fakes/pickers'
import { createMMKV, fakeAppStore, fakeKeychain } from './fakes/stores'
import { fakeSystem } from './fakes/system'

export const SYSTEMS = ['android', 'ios'] as const

/** An app's folder. The space in its name catches a path used as an address. */
export function newContainer() {
  const root = fs.mkdtempSync(path.join(tmpdir(), 'musarok phone-'))
  onTestFinished(() => fs.rmSync(root, { recursive: true, force: true }))
  return root
}

/** A library's TypeScript, which unlike its built files sees the fake React Native. */
const sourceOf = (name, file = 'index.ts') =>
  import(path.resolve(import.meta.dirname, '../../node_modules', name, 'src', file))

/** Launches the real adapters on a phone whose native side is faked. */
export async function launch(
  os,
  { root = newContainer(), keychain = fakeKeychain(), isDiskFull = false } = {}
) {
  const disk = Object.assign(fakeFileSystem(os, root), { isFull: isDiskFull })
  const cache = disk.library.CachesDirectoryPath
  const audio = fakeAudio(os)
  const pickers = fakePickers(cache)
  const appStore = fakeAppStore()
  const system = fakeSystem(os, {
    AppStore: os === 'ios' ? appStore : null,
    BuildSettings: { getServerHost: () => 'safety.example.com', getAppVersion: () => '1.2.3' },
    CallWatcher: audio.callWatcher,
    Display: { setKeptOn() {} },
    RNDocumentPicker: pickers.documents,
    RNKeychainManager: keychain,
  })
  const microphone = os === 'ios' ? 'ios.permission.MICROPHONE' : 'android.permission.RECORD_AUDIO'
  const permission = async (name) => (name === microphone ? system.microphone : 'unavailable')
  const fetch = vi.fn().mockRejectedValue(new Error('A test phone has no network'))

  const libraries = {
    'react-native': () => system.reactNative,
    'react-native/Libraries/vendor/emitter/EventEmitter': () => ({ default: EventEmitter }),
    '@bam.tech/react-native-image-resizer': () => ({ default: pickers.resizer }),
    '@notifee/react-native': () => sourceOf('@notifee/react-native'),
    '@react-native-community/netinfo': () => sourceOf('@react-native-community/netinfo'),
    '@react-native-documents/picker': () => sourceOf('@react-native-documents/picker'),
    'react-native-fs': () => ({ default: disk.library }),
    'react-native-get-random-values': () => ({}),
    'react-native-image-picker': () => pickers.images,
    'react-native-keychain': () => sourceOf('react-native-keychain'),
    'react-native-localize': () => ({ findBestLanguageTag: () => undefined }),
    'react-native-mmkv': () => ({ createMMKV }),
    'react-native-modal-datetime-picker': () => ({ default: 'DateTimePickerModal' }),
    'react-native-nitro-sound': async () => ({
      ...(await sourceOf('react-native-nitro-sound', 'specs/Sound.nitro.ts')),
      createSound: audio.createSound,
    }),
    'react-native-permissions': async () => ({
      ...(await sourceOf('react-native-permissions', `permissions.${os}.ts`)),
      ...(await sourceOf('react-native-permissions', 'results.ts')),
      check: permission,
      request: permission,
    }),
    'react-native-share': () => ({ default: pickers.share }),
  }
  vi.resetModules()
  vi.stubGlobal('fetch', fetch)
  vi.stubGlobal('__DEV__', false)
  for (const [name, factory] of Object.entries(libraries)) vi.doMock(name, factory)

  const { createNativeDevice } =
    await import('../../src/mobile/src/device/native/createNativeDevice')
  const device = createNativeDevice()
  return { device, root, cache, disk, audio, pickers, appStore, keychain, system, fetch }
}
