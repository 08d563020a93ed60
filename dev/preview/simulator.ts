import type { Language } from '@musarok/domain/language'
import { createStore } from 'zustand/vanilla'
import type { PermissionAnswer, Unsubscribe } from '../../src/mobile/src/device/system'
import type { SampleName } from '../samples/samples'
import { PREFIXES } from './localData'

/** The world around the app. It outlives a kill, and the page and the tests change it. */
export interface SimulatorState {
  language: Language
  width: 320 | 390 | 430
  textScale: number
  airplane: boolean
  locked: boolean
  inCall: boolean
  clockOffsetMs: number
  freeBytes: number
  microphone: PermissionAnswer
  camera: PermissionAnswer
  notificationsAllowed: boolean
  batteryRestricted: boolean
  /** What the recorder hears. `file` is the one last chosen on the page. */
  sound: 'microphone' | 'silence' | 'file' | SampleName
  /** A sample or a file is recorded whole in the first moment, and not at speaking pace. */
  atOnce: boolean

  // What the app has asked of the system.
  indicator: { title: string; body: string; stopLabel: string } | null
  notification: { title: string; body: string } | null
  sharedText: string | null
  openedUrl: string | null
  openedSettings: 'app' | 'battery' | null
  isScreenKeptOn: boolean
}

export const simulator = createStore<SimulatorState>(() => ({
  language: navigator.language.startsWith('en') ? 'en' : 'ko',
  width: 390,
  textScale: 1,
  airplane: false,
  locked: false,
  inCall: false,
  clockOffsetMs: 0,
  freeBytes: 8e9,
  microphone: 'granted',
  camera: 'granted',
  notificationsAllowed: true,
  batteryRestricted: false,
  sound: 'microphone',
  atOnce: true,
  indicator: null,
  notification: null,
  sharedText: null,
  openedUrl: null,
  openedSettings: null,
  isScreenKeptOn: false,
}))

/** Each value has a key of its own, so that the page and the phone never overwrite each other. */
export function simulate(changes: Partial<SimulatorState>): void {
  for (const [name, value] of Object.entries(changes))
    localStorage.setItem(PREFIXES.simulator + name, JSON.stringify(value))
  simulator.setState(changes)
}

export function watch<Value>(
  select: (state: SimulatorState) => Value,
  listener: (value: Value) => void
): Unsubscribe {
  return simulator.subscribe((state, before) => {
    if (select(state) !== select(before)) listener(select(state))
  })
}

function load(key: string | null): void {
  const saved = key?.startsWith(PREFIXES.simulator) && localStorage.getItem(key)
  if (key && saved)
    simulator.setState({ [key.slice(PREFIXES.simulator.length)]: JSON.parse(saved) })
}

Object.keys(localStorage).forEach(load)
window.addEventListener('storage', ({ key }) => load(key))
