import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import { useNavigation } from '@react-navigation/native'
import { toastError } from '../../components/feedback'
import { useDevice } from '../../device/context'
import type { PickedFile } from '../../device/files'
import { useOutbox } from '../outbox/hooks'
import { usePlan, type AudioTarget } from './usePlan'

/** Sends an audio file as a recording. Resolves to true once Processing is open. */
export function useImportAudio(): (target: AudioTarget) => Promise<boolean> {
  const navigation = useNavigation()
  const { filePicker, files } = useDevice()
  const outbox = useOutbox()
  const planFor = usePlan()

  async function pickAudio(): Promise<PickedFile | undefined> {
    const file = await filePicker.pick('audio')
    if (!file || (file.bytes > 0 && file.bytes <= LIMITS.recordingBytes)) return file
    await files.remove(file.name)
    if (file.bytes === 0) throw new Refusal('audio_empty')
    throw new Refusal('too_large', { megabytes: LIMITS.recordingBytes / 2 ** 20 })
  }

  return async (target) => {
    const plan = await planFor(target)
    const file = plan && (await pickAudio().catch(toastError))
    if (!plan || !file) return false

    const { type, siteId, language, changes } = plan
    const documentId = plan.documentId ?? outbox.createDocument({ type, siteId })
    if (changes) outbox.edit(documentId, changes)
    const id = outbox.recordings.begin(documentId, language, 'file')
    outbox.recordings.addSegment(id, file)
    // Only the server can tell how long it is.
    outbox.recordings.finish(id, 0)
    navigation.navigate('Processing', { documentId })
    return true
  }
}
