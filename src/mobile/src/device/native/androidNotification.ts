import { COLORS } from '@musarok/domain/brand'
import { AndroidVisibility, type NotificationAndroid } from '@notifee/react-native'
import { Platform } from 'react-native'

/** What all our notifications share: the mark, a place on the lock screen, a tap that opens the app. */
export const ANDROID_NOTIFICATION: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: COLORS.accent,
  visibility: AndroidVisibility.PUBLIC,
  pressAction: { id: 'default' },
}

/** Android reads a notification's text as HTML, and a site's name may be in it. */
export function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text
}
