import type { Language, Translated } from '@musarok/domain/language'
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
} from '@notifee/react-native'
import { Platform } from 'react-native'
import { check, PERMISSIONS, RESULTS } from 'react-native-permissions'
import type { RecordingIndicator } from '../audio'
import { ANDROID_NOTIFICATION, asPlainText } from './androidNotification'
import { createListeners } from './listeners'
import { lifecycle } from './system'

const RECORDING = 'recording'
const STOP = 'stop'
const CHANNEL_NAME: Translated = { ko: '녹음 상태', en: 'Recording' }

/** iOS shows its own microphone sign, and the audio background mode keeps the app running. */
const SYSTEM_INDICATOR: RecordingIndicator = {
  show: () => Promise.resolve(),
  hide: () => Promise.resolve(),
  onStopPressed: () => () => {},
}

/** Call it while the entry file loads, as it registers Android's background tasks. */
export function createRecordingIndicator(language: Language): RecordingIndicator {
  if (Platform.OS !== 'android') return SYSTEM_INDICATOR

  const stopPresses = createListeners()
  /** The service lives until its task ends. */
  let service: { task: Promise<void>; endTask: () => void } | undefined
  let queue: Promise<unknown> = Promise.resolve()

  /** An update that overtook `hide` would start the service again. */
  function inTurn(step: () => Promise<void>): Promise<void> {
    const done = queue.then(step)
    queue = done.catch(() => {})
    return done
  }

  function onEvent({ type, detail }: Event): void {
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === STOP) stopPresses.emit()
  }

  async function prepareService(): Promise<void> {
    await notifee.createChannel({
      id: RECORDING,
      name: CHANNEL_NAME[language],
      // Anything lower is left off the lock screen, and Stop with it.
      importance: AndroidImportance.DEFAULT,
      vibration: false,
    })
    // Starting a microphone service without either is a crash that JavaScript cannot catch.
    const permission = await check(PERMISSIONS.ANDROID.RECORD_AUDIO)
    if (permission !== RESULTS.GRANTED || !lifecycle.isActive()) {
      throw new Error('Recording starts only with the microphone permission and the app in front')
    }
    let endTask = () => {}
    const task = new Promise<void>((resolve) => (endTask = resolve))
    service = { task, endTask }
  }

  notifee.registerForegroundService(async () => service?.task)
  notifee.onForegroundEvent(onEvent)
  notifee.onBackgroundEvent((event) => Promise.resolve(onEvent(event)))

  return {
    onStopPressed: stopPresses.add,

    show: ({ title, body, stopLabel }) =>
      inTurn(async () => {
        const isStarting = !service
        if (isStarting) await prepareService()
        try {
          await notifee.displayNotification({
            id: RECORDING,
            title: asPlainText(title),
            body: asPlainText(body),
            android: {
              ...ANDROID_NOTIFICATION,
              channelId: RECORDING,
              asForegroundService: true,
              foregroundServiceTypes: [
                AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
              ],
              ongoing: true,
              autoCancel: false,
              onlyAlertOnce: true,
              actions: [{ title: stopLabel, pressAction: { id: STOP } }],
            },
          })
        } catch (error) {
          if (isStarting) service = undefined
          throw error
        }
      }),

    hide: () =>
      inTurn(async () => {
        if (!service) return
        service.endTask()
        service = undefined
        await notifee.stopForegroundService()
      }),
  }
}
