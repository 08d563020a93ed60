import { writeForm } from '@musarok/workbook/form'
import { WORKBOOK_TYPE } from '@musarok/workbook/workbook'
import { fromByteArray, toByteArray } from 'base64-js'
import { currentLanguage } from '../../../i18n/i18n'
import { startOutbox } from '../../outbox/outbox'
import type { Session } from '../../session/session'
import { shareExport } from '../share'
import type { SignedForm } from './gather'

/** Writes the form as .xlsx in the app's language, and offers it in the share sheet. */
export async function shareForm(session: Session, signed: SignedForm): Promise<void> {
  const { form, finalization, signatureImages } = signed
  const { files } = session.device
  const outbox = session.service(startOutbox)

  const photos = await Promise.all(
    form.photos.map(
      async ({ id }) => [id, await files.readBase64(await outbox.photoFile(id))] as const
    )
  )
  const images = Object.fromEntries(
    [...Object.entries(signatureImages), ...photos].map(([id, image]) => [id, toByteArray(image)])
  )
  const { name, bytes } = await writeForm({
    form,
    finalization,
    images,
    language: currentLanguage(),
  })
  await shareExport(session.device, {
    title: name,
    mimeType: WORKBOOK_TYPE,
    bytes: bytes.length,
    write: (file) => files.writeBase64(file, fromByteArray(bytes)),
  })
}
