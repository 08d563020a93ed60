import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import type { RosterPreview } from '@musarok/domain/workers/roster'
import { previewRoster } from '@musarok/domain/workers/routes'
import { useMutation } from '@tanstack/react-query'
import { toastError } from '../../../components/feedback'
import { useDevice } from '../../../device/context'
import type { PickedFile } from '../../../device/files'
import { useApi } from '../../session/hooks'

interface RosterFile {
  title: string | undefined
  preview: RosterPreview | undefined
  error: unknown
  isReading: boolean
  choose(): void
  forget(): void
}

/** Picks a file and has the server read it. The phone's copy goes as soon as that is done. */
export function useRosterFile(siteId: string): RosterFile {
  const api = useApi()
  const { filePicker, files } = useDevice()
  const { mutate, variables, data, error, isPending, reset } = useMutation({
    mutationFn(file: PickedFile) {
      if (file.bytes > LIMITS.rosterBytes)
        throw new Refusal('too_large', { megabytes: LIMITS.rosterBytes / 2 ** 20 })
      return files.withFormPart(file, (part) =>
        api.upload(previewRoster, { form: { siteId }, part })
      )
    },
    onSettled: (_preview, _error, file) => files.remove(file.name),
  })

  return {
    title: variables?.title,
    preview: data,
    error,
    isReading: isPending,
    choose: () => void filePicker.pick('roster').then((file) => file && mutate(file), toastError),
    forget: reset,
  }
}
