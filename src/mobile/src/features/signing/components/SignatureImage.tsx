import { SIGNATURE_IMAGE } from '@musarok/domain/signing/draw'
import type { ReactNode } from 'react'
import { Image } from 'react-native'

interface Props {
  /** Base64, or `undefined` while the phone does not hold it. */
  png: string | undefined
  width: number
  /** Without one, screen readers pass over it. */
  label?: string
}

export function SignatureImage({ png, width, label }: Props): ReactNode {
  if (!png) return null
  const height = (width * SIGNATURE_IMAGE.height) / SIGNATURE_IMAGE.width
  return (
    <Image
      source={{ uri: `data:image/png;base64,${png}` }}
      accessible={!!label}
      aria-label={label}
      style={{ width, height, alignSelf: 'center' }}
    />
  )
}
