import type { Finalization, Form, SafetyDocument } from '@musarok/domain/documents/document'
import { getSignedEdition, signedEditionSchema } from '@musarok/domain/exports/routes'
import { toByteArray } from 'base64-js'
import { strFromU8 } from 'fflate'
import { startKeptFiles } from '../../session/keptFiles'
import type { Session } from '../../session/session'
import { signatureImagesOf } from '../../signing/api/images'

export interface SignedForm {
  form: Form
  finalization: Finalization | null
  /** Base64 PNG by signature id. */
  signatureImages: Record<string, string>
}

/** A finalized revision. It needs the network only the first time. */
export async function gatherEdition(
  session: Session,
  id: string,
  edition: number
): Promise<SignedForm> {
  const name = await session.service(startKeptFiles).fetch(getSignedEdition, { id, edition })
  const json = strFromU8(toByteArray(await session.device.files.readBase64(name)))
  return signedEditionSchema.parse(JSON.parse(json))
}

/** A draft comes with its unsent changes. A final document comes from its snapshot. */
export async function gatherDocument(
  session: Session,
  document: SafetyDocument
): Promise<SignedForm> {
  const finalization = document.status === 'final' ? document.finalization : null
  const asHeld = async () => ({
    form: document,
    finalization,
    signatureImages: await signatureImagesOf(session, document),
  })
  // The signal may have gone right after Finalize, whose answer holds the same form.
  return finalization
    ? gatherEdition(session, document.id, finalization.edition).catch(asHeld)
    : asHeld()
}
