import { createHash, randomUUID } from 'node:crypto'
import type { Device } from '../../src/mobile/src/device/device'
import { createRecordingNotifier } from './notifier'

function createSignal<Value>() {
  const listeners = new Set<(value: Value) => void>()
  return {
    on(listener: (value: Value) => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
    clear: () => listeners.clear(),
  }
}

/**
 * A phone in Node. Its disk outlives the app: `launch` gives the `Device` of one run, and after
 * `kill` that run can no longer touch anything. Time moves only in `advance`.
 */
export function createFakePhone(serverUrl: string, { startAt = Date.now() } = {}) {
  const signals = {
    network: createSignal<boolean>(),
    lifecycle: createSignal<boolean>(),
    tick: createSignal<{ positionMs: number; levelDb: number }>(),
    interruption: createSignal<'began' | 'ended'>(),
    stopPressed: createSignal<void>(),
  }
  const timers = new Set<{ at: number; run(): void }>()
  let now = startAt
  let run = { isAlive: false }
  let segment: { name: string; startedAt: number } | undefined

  const phone = {
    files: new Map<string, Buffer>(),
    storage: new Map<string, string>(),
    secrets: new Map<string, string>(),
    /** Every file that the microphone wrote, as it was left, also after the app has deleted it. */
    recorded: new Map<string, Buffer>(),
    shared: [] as ({ title: string; content: Buffer } | string)[],
    notifier: createRecordingNotifier(),
    indicator: undefined as { title: string; body: string } | undefined,

    isOnline: true,
    /** While it is false, as with the screen off, no timer fires. */
    isActive: true,
    isInCall: false,
    /** At 0 the microphone writes nothing, and storage refuses writes. */
    freeBytes: 2 ** 33,
    permission: 'granted' as 'granted' | 'denied' | 'blocked',
    levelDb: -25,
    /** The bytes that the microphone writes in that time. */
    sound: (milliseconds: number): Buffer => Buffer.alloc(milliseconds * 6, `${now},`),
    /** What closing does to a recorded file. */
    onClose: (content: Buffer): Buffer => content,
    afterWrite: (): unknown => undefined,

    now: () => now,

    /** Moves time on. In each step the microphone writes and ticks, and due timers fire. */
    advance(milliseconds: number, stepMs = 250) {
      for (let left = milliseconds; left > 0; left -= stepMs) {
        const step = Math.min(left, stepMs)
        now += step
        if (segment && !phone.isInCall) {
          const { name, startedAt } = segment
          if (phone.freeBytes > 0) record(name, Buffer.concat([read(name), phone.sound(step)]))
          signals.tick.emit({ positionMs: now - startedAt, levelDb: phone.levelDb })
        }
        for (const timer of [...timers]) {
          if (phone.isActive && timer.at <= now && timers.delete(timer)) timer.run()
        }
      }
    },
    setOnline: (isOnline: boolean) => signals.network.emit((phone.isOnline = isOnline)),
    setActive: (isActive: boolean) => signals.lifecycle.emit((phone.isActive = isActive)),
    setInCall(isInCall: boolean) {
      phone.isInCall = isInCall
      signals.interruption.emit(isInCall ? 'began' : 'ended')
    },
    pressIndicatorStop: () => signals.stopPressed.emit(),

    kill() {
      run.isAlive = false
      segment = phone.indicator = undefined
      timers.clear()
      Object.values(signals).forEach((signal) => signal.clear())
    },

    launch(): Device {
      phone.kill()
      const own = (run = { isAlive: true })
      const parts = Object.entries(createParts()).map(([name, part]) => [name, mortal(part, own)])
      return {
        serverUrl,
        appVersion: 'test',
        systemLanguage: 'en',
        randomId: randomUUID,
        ...Object.fromEntries(parts),
      }
    },
  }

  function read(name: string): Buffer {
    const content = phone.files.get(name)
    if (!content) throw new Error(`No such file: ${name}`)
    return content
  }

  function record(name: string, content: Buffer) {
    phone.files.set(name, content)
    phone.recorded.set(name, content)
  }

  const createParts = (): Partial<Device> => ({
    clock: {
      now: () => now,
      after(milliseconds, run) {
        const timer = { at: now + milliseconds, run }
        timers.add(timer)
        return () => void timers.delete(timer)
      },
    },
    lifecycle: { isActive: () => phone.isActive, onChange: signals.lifecycle.on },
    network: { isOnline: () => phone.isOnline, onChange: signals.network.on },
    storage: {
      get: (key) => phone.storage.get(key),
      set(key, value) {
        if (phone.freeBytes === 0) throw new Error('No space left on the device')
        phone.storage.set(key, value)
        phone.afterWrite()
      },
      remove: (key) => void phone.storage.delete(key),
      keys: () => [...phone.storage.keys()],
    },
    secrets: {
      get: async (key) => phone.secrets.get(key),
      set: async (key, value) => void phone.secrets.set(key, value),
      remove: async (key) => void phone.secrets.delete(key),
    },
    files: {
      list: async () => [...phone.files.keys()],
      size: async (name) => phone.files.get(name)?.length,
      sha256: async (name) => createHash('sha256').update(read(name)).digest('hex'),
      readBase64: async (name) => read(name).toString('base64'),
      writeBase64: async (name, text) => void phone.files.set(name, Buffer.from(text, 'base64')),
      async download({ url, headers, name }) {
        const response = phone.isOnline && (await fetch(url, { headers }))
        if (!response || response.status !== 200) throw new Error('The download failed')
        phone.files.set(name, Buffer.from(await response.arrayBuffer()))
      },
      remove: async (name) => void phone.files.delete(name),
      freeBytes: async () => phone.freeBytes,
      uri: async (name) => `file:///${name}`,
      withFormPart: async ({ name, mimeType, range }, send) =>
        send(new File([read(name).subarray(range?.start, range?.end)], name, { type: mimeType })),
    },
    recorder: {
      format: { extension: 'aac', mimeType: 'audio/aac' },
      async start(name) {
        if (phone.isInCall) throw new Error('A call has the microphone')
        segment = { name, startedAt: now }
        record(name, Buffer.alloc(0))
      },
      async stop() {
        if (segment) record(segment.name, phone.onClose(read(segment.name)))
        segment = undefined
      },
      onTick: signals.tick.on,
      onInterruption: signals.interruption.on,
    },
    recordingIndicator: {
      show: async (content) => void (phone.indicator = content),
      hide: async () => void (phone.indicator = undefined),
      onStopPressed: signals.stopPressed.on,
    },
    player: { play: async () => {}, stop: async () => {}, onProgress: () => () => {} },
    permissions: {
      request: async () => phone.permission,
      openSettings: async () => {},
      isBatteryRestricted: async () => false,
      openBatterySettings: async () => {},
    },
    notifier: phone.notifier,
    sharing: {
      files: async (files) =>
        files.forEach(({ name, title }) => phone.shared.push({ title, content: read(name) })),
      text: async (message) => void phone.shared.push(message),
    },
  })

  return phone
}

const READS = ['get', 'keys', 'now', 'isActive', 'isOnline']

/** Once its run is over, a part changes nothing, and what is awaited of it never comes. */
function mortal(part: object, run: { isAlive: boolean }) {
  const entries = Object.entries(part).map(([name, member]) => {
    if (typeof member !== 'function' || READS.includes(name)) return [name, member]
    const afterDeath =
      member.constructor.name === 'AsyncFunction' ? new Promise(() => {}) : () => {}
    return [name, (...values) => (run.isAlive ? member(...values) : afterDeath)]
  })
  return Object.fromEntries(entries)
}
