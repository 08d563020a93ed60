import type { Form } from '@musarok/domain/documents/document'
import { LIMITS } from '@musarok/domain/limits'
import { drawSignature } from '@musarok/domain/signing/draw'
import { getSignatureImages } from '@musarok/domain/signing/routes'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { fromByteArray } from 'base64-js'
import { startOutbox } from '../../outbox/outbox'
import { useSession } from '../../session/hooks'
import type { Session } from '../../session/session'

/** Base64 PNG by signature id. */
type SignatureImages = Record<string, string>
type Signed = Pick<Form, 'id' | 'signatures'>

const imagesKey = (documentId: string): string[] => ['signatureImages', documentId]

/** What the phone holds. A signature that was made on it is drawn here, once. */
function heldImages(session: Session, documentId: string): SignatureImages {
  const { queryClient } = session
  const held = { ...queryClient.getQueryData<SignatureImages>(imagesKey(documentId)) }
  const undrawn = session
    .service(startOutbox)
    .unsentSignatures(documentId)
    .filter(({ id }) => !held[id])
  for (const { id, strokes } of undrawn) held[id] = fromByteArray(drawSignature(strokes))
  if (undrawn.length > 0) queryClient.setQueryData(imagesKey(documentId), held)
  return held
}

/** The images of a form's signatures. It needs the network only if one is not on the phone yet. */
export async function signatureImagesOf(session: Session, form: Signed): Promise<SignatureImages> {
  const held = heldImages(session, form.id)
  const missing = form.signatures.map(({ id }) => id).filter((id) => !held[id])
  if (missing.length === 0) return held
  const only = missing.length <= LIMITS.pageSize ? missing.join(',') : undefined
  const fetched = await session.api.call(getSignatureImages, {
    params: { id: form.id },
    query: { only },
  })
  const images = { ...held, ...fetched }
  session.queryClient.setQueryData(imagesKey(form.id), images)
  return images
}

/** As many as can be had. Showing them also keeps them for an export with no signal. */
export function useSignatureImages({ id, signatures }: Signed): SignatureImages {
  const session = useSession()
  const load = (): Promise<SignatureImages> =>
    signatureImagesOf(session, { id, signatures }).catch(() => heldImages(session, id))
  const { data } = useQuery({
    queryKey: ['shownSignatureImages', id, signatures],
    queryFn: load,
    placeholderData: keepPreviousData,
    meta: { persist: false },
    gcTime: 0,
  })
  return data ?? {}
}
