import type { RecordingIndicator } from '../../../../src/mobile/src/device/audio'
import { storageUnder } from '../../../../src/mobile/src/device/storage'
import type {
  Display,
  Lifecycle,
  Links,
  Network,
  Notifier,
  Permissions,
  Secrets,
  Storage,
} from '../../../../src/mobile/src/device/system'
import { PREFIXES } from '../../localData'
import { networkCookie } from '../../protocol'
import { onSignal } from '../../signals'
import { simulate, simulator, watch } from '../../simulator'

const local: Storage = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
}

export const storage = storageUnder(local, PREFIXES.storage)

const keychain = storageUnder(local, PREFIXES.secrets)

export const secrets: Secrets = {
  get: async (key) => keychain.get(key),
  set: async (key, value) => keychain.set(key, value),
  remove: async (key) => keychain.remove(key),
}

/** In airplane mode a cookie makes the preview's server drop each of the app's connections. */
export function createNetwork(): Network {
  const network: Network = {
    isOnline: () => !simulator.getState().airplane,
    onChange: (listener) => watch((state) => !state.airplane, listener),
  }
  const tellServer = (isOnline: boolean) =>
    void (document.cookie = `${networkCookie(isOnline)}; path=/`)
  tellServer(network.isOnline())
  network.onChange(tellServer)
  return network
}

export const lifecycle: Lifecycle = {
  isActive: () => !simulator.getState().locked,
  onChange(listener) {
    const stops = [
      watch((state) => !state.locked, listener),
      onSignal('foreground', () => listener(lifecycle.isActive())),
    ]
    return () => stops.forEach((stop) => stop())
  },
}

export const display: Display = { setKeptOn: (isScreenKeptOn) => simulate({ isScreenKeptOn }) }

export const permissions: Permissions = {
  async request(name) {
    const state = simulator.getState()
    const needsBrowser = name === 'microphone' && state.sound === 'microphone'
    if (state[name] !== 'granted' || !needsBrowser) return state[name]
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => undefined)
    stream?.getTracks().forEach((track) => track.stop())
    return stream ? 'granted' : 'blocked'
  },
  openSettings: async () => simulate({ openedSettings: 'app' }),
  isBatteryRestricted: async () => simulator.getState().batteryRestricted,
  openBatterySettings: async () => simulate({ openedSettings: 'battery' }),
}

export const links: Links = {
  initial: async () => new URLSearchParams(location.search).get('link'),
  onOpen: (listener) => onSignal('link', listener),
  async open(openedUrl) {
    simulate({ openedUrl })
    if (openedUrl.startsWith('http')) window.open(openedUrl)
  },
}

export const notifier: Notifier = {
  requestPermission: async () => simulator.getState().notificationsAllowed,
  async show(title, body) {
    if (simulator.getState().notificationsAllowed) simulate({ notification: { title, body } })
  },
}

export function createRecordingIndicator(): RecordingIndicator {
  // The indicator of a killed app goes with it.
  simulate({ indicator: null })
  return {
    show: async (indicator) => simulate({ indicator }),
    hide: async () => simulate({ indicator: null }),
    onStopPressed: (listener) => onSignal('stop', () => listener()),
  }
}
