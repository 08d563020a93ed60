import { LIMITS } from '@musarok/domain/limits'
import type { Device } from '../../device/device'
import { i18n } from '../../i18n/i18n'
import { isNearLimit, secondsLeft, type RecorderState } from './state'

// What the recorder tells someone who is not looking at the app.

type Alert = 'nearLimit' | 'limit' | 'call' | 'callOver' | 'hearsNothing' | 'spaceLow' | 'diskFull'

const MINUTES = {
  limit: LIMITS.recordingMaxSeconds / 60,
  warning: LIMITS.recordingWarningSeconds / 60,
}

export function alertText(alert: Alert): { title: string; message: string } {
  return {
    title: i18n.t(`recorder:alerts.${alert}.title`, MINUTES),
    message: i18n.t(`recorder:alerts.${alert}.message`, MINUTES),
  }
}

/** A notification that fails must not disturb the recording. */
function notify({ notifier }: Device, alert: Alert): void {
  const { title, message } = alertText(alert)
  notifier.show(title, message).catch(console.warn)
}

const CONDITIONS: [Alert, (state: RecorderState) => boolean][] = [
  ['nearLimit', isNearLimit],
  ['limit', (state) => state.ending?.cause === 'limit'],
  // Posted as the call begins: once it is over, a locked iPhone may not run the app at all.
  ['call', (state) => state.pauseReason === 'call'],
  ['callOver', (state) => state.pauseReason === 'callOver'],
  ['hearsNothing', (state) => state.hearsNothing],
  ['spaceLow', (state) => state.isSpaceLow],
  ['diskFull', (state) => state.ending?.cause === 'diskFull'],
]

const minutesLeft = (state: RecorderState): number => Math.ceil(secondsLeft(state) / 60)

export function showIndicator({ recordingIndicator }: Device, state: RecorderState): Promise<void> {
  const t = i18n.getFixedT(null, 'recorder')
  const stopLabel = t('stop')
  if (state.ending)
    return recordingIndicator.show({ title: t('stopped'), body: t('sending'), stopLabel })
  const body = t('minutesLeft', { minutes: minutesLeft(state) })
  return recordingIndicator.show({
    title: t(state.pauseReason ? 'paused' : 'recording'),
    body,
    stopLabel,
  })
}

/** Posts each alert as its condition begins, and keeps the indicator's text current. */
export function reportChange(device: Device, state: RecorderState, before: RecorderState): void {
  for (const [alert, holds] of CONDITIONS) {
    if (holds(state) && !holds(before)) notify(device, alert)
  }
  const isShown = state.recording && state.phase !== 'stopping'
  const isOutdated =
    state.pauseReason !== before.pauseReason || minutesLeft(state) !== minutesLeft(before)
  if (isShown && isOutdated) showIndicator(device, state).catch(console.warn)
}
