import { LIMITS } from '@musarok/domain/limits'
import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { confirm, inform } from '../../../components/feedback'
import { errorText } from '../../../i18n/errorText'
import { i18n } from '../../../i18n/i18n'
import { useOutbox } from '../../outbox/hooks'
import { useFormat } from '../../session/hooks'
import { isRightlyTooShort } from '../handOver'
import { useRecorder, useRecorderState } from '../hooks'
import { alertText } from '../pocket'
import { closeProcessing, leaveRecorder } from '../stack'

function announceTooShort(): void {
  inform({
    title: errorText('recording_too_short'),
    message: i18n.t('recorder:tooShort', { seconds: LIMITS.recordingMinSeconds }),
  })
}

/** Tells how a recording ended, and leads on from it, whichever screen is in front. */
export function RecorderWatcher(): null {
  const navigation = useNavigation()
  const format = useFormat()
  const outbox = useOutbox()
  const recorder = useRecorder()
  const hasRecovered = useRecorderState((state) => state.recovered.length > 0)
  const refused = useStore(outbox.store, ({ items }) => items.find(isRightlyTooShort))

  useEffect(
    () =>
      recorder.store.subscribe(({ ending }, before) => {
        if (!ending || ending === before.ending) return
        navigation.dispatch(leaveRecorder(ending))
        if (ending.cause !== 'user') inform(alertText(ending.cause))
        if (ending.result === 'tooShort') announceTooShort()
      }),
    [navigation, recorder]
  )

  useEffect(() => {
    if (!refused) return
    outbox.discard(refused)
    navigation.dispatch(closeProcessing(refused.document.id))
    announceTooShort()
  }, [navigation, outbox, refused])

  useEffect(() => {
    if (!hasRecovered) return
    for (const { documentId, startedAt, seconds } of recorder.takeRecovered()) {
      const facts = { when: format.dateTime(startedAt), length: format.duration(seconds) }
      void confirm({
        title: i18n.t('recorder:recovered.title'),
        message: i18n.t('recorder:recovered.message', facts),
        confirmLabel: i18n.t('recorder:recovered.open'),
        cancelLabel: i18n.t('close'),
      }).then((opens) => opens && navigation.navigate('Processing', { documentId }))
    }
  }, [format, hasRecovered, navigation, recorder])

  return null
}
