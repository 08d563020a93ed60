import notifee from '@notifee/react-native'
import { Platform } from 'react-native'
import { openSettings, PERMISSIONS, request, type PermissionStatus } from 'react-native-permissions'
import type { PermissionAnswer, Permissions } from '../system'

const ANDROID = { microphone: PERMISSIONS.ANDROID.RECORD_AUDIO, camera: PERMISSIONS.ANDROID.CAMERA }
const IOS = { microphone: PERMISSIONS.IOS.MICROPHONE, camera: PERMISSIONS.IOS.CAMERA }

const ANSWERS: Record<PermissionStatus, PermissionAnswer> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
}

export const permissions: Permissions = {
  request: async (name) => ANSWERS[await request((Platform.OS === 'ios' ? IOS : ANDROID)[name])],
  openSettings: () => openSettings('application'),
  isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
}
