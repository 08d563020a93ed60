import type { ReactNode } from 'react'
import { useDocument } from '../../outbox/useDocument'
import { useSignatureImages } from '../../signing/api/images'
import { SignatureSheet } from '../../signing/components/SignatureSheet'
import type { OpenedSignature } from '../api'

/** The editor's sheet for one signature, opened from outside its document. */
export function FlaggedSheet({
  opened,
  onGone,
}: {
  opened: OpenedSignature
  onGone(): void
}): ReactNode {
  const { signature } = opened
  const document = useDocument(opened.document.id).data ?? opened.document
  const images = useSignatureImages({ id: document.id, signatures: [signature] })
  return (
    <SignatureSheet
      document={document}
      signature={document.signatures.find(({ id }) => id === signature.id) ?? signature}
      png={images[signature.id]}
      onGone={onGone}
    />
  )
}
