import { EventEmitter } from 'node:events'
import { vi } from 'vitest'

/** React Native, and the native halves of Notifee and NetInfo, whose own JavaScript runs on top. */
export function fakeSystem(os, turboModules) {
  const events = new EventEmitter()
  const headlessTasks = new Map()
  const runTask = (name, data) => headlessTasks.get(`app.notifee.${name}`)()(data)

  function addListener(name, listener) {
    events.on(name, listener)
    return { remove: () => events.off(name, listener) }
  }

  const AppState = { currentState: 'active', addEventListener: addListener }
  const system = {
    events,
    microphone: 'granted',
    allowsNotifications: true,
    notifications: [] as object[],
    service: undefined as { notification; task } | undefined,
    hasCrashed: false,
    vibrate: vi.fn(),

    setAppState(state) {
      AppState.currentState = state
      events.emit('change', state)
    },
    async pressAction(id) {
      const event = { type: 2, detail: { pressAction: { id } } }
      if (AppState.currentState === 'active') events.emit('app.notifee.notification-event', event)
      else await runTask('notification-event', event)
    },
  }

  const settings = async () => ({ authorizationStatus: system.allowsNotifications ? 1 : 0 })
  const NativeModules = {
    ...turboModules,
    RNCNetInfo: { configure() {}, getCurrentState: async () => ({ isConnected: true }) },
    NotifeeApiModule: {
      createChannel: async () => {},
      requestPermission: settings,
      getNotificationSettings: settings,
      isBatteryOptimizationEnabled: async () => true,
      stopForegroundService: async () => (system.service = undefined),
      async displayNotification(notification) {
        // It is built on a thread pool, so a later call can overtake it.
        await new Promise(setImmediate)
        if (!notification.android?.asForegroundService)
          return system.notifications.push(notification)
        const mayStart = AppState.currentState === 'active' && system.microphone === 'granted'
        if (!system.service && !mayStart) system.hasCrashed = true
        const task =
          system.service?.task ?? runTask('foreground-service-headless-task', { notification })
        system.service = { notification, task }
      },
    },
  }

  const find = (name) => NativeModules[name] ?? null
  const reactNative = {
    AppState,
    NativeModules,
    Platform: { OS: os },
    TurboModuleRegistry: { get: find, getEnforcing: find },
    AppRegistry: { registerHeadlessTask: (name, task) => headlessTasks.set(name, task) },
    Linking: { addEventListener: addListener },
    Vibration: { vibrate: system.vibrate },
    NativeEventEmitter: class {
      addListener = addListener
    },
  }
  return Object.assign(system, { reactNative })
}
