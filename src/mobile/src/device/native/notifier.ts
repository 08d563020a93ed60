import type { Language, Translated } from '@musarok/domain/language'
import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native'
import { Vibration } from 'react-native'
import type { Notifier } from '../system'
import { ANDROID_NOTIFICATION, asPlainText } from './androidNotification'

const CHANNEL_NAME: Translated = { ko: '중요 알림', en: 'Alerts' }
const VIBRATION_MS = [0, 600, 300, 600]

export function createNotifier(language: Language): Notifier {
  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission()
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    },

    async show(title, body) {
      Vibration.vibrate(VIBRATION_MS)
      const { authorizationStatus } = await notifee.getNotificationSettings()
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return

      const channelId = await notifee.createChannel({
        id: 'alerts',
        name: CHANNEL_NAME[language],
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })
      await notifee.displayNotification({
        title: asPlainText(title),
        body: asPlainText(body),
        android: { ...ANDROID_NOTIFICATION, channelId },
        ios: { sound: 'default' },
      })
    },
  }
}
