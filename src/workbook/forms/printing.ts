import type { Finalization, Form } from '@musarok/domain/documents/document'
import type { Language } from '@musarok/domain/language'

/** All that goes into one printed form. */
export interface Printing {
  form: Form
  /** `null` prints it as a draft. */
  finalization: Finalization | null
  language: Language
  /** The PNG of every signature and the JPEG of every photo, by their ids. */
  images: Record<string, Uint8Array>
}

/** A form is proof, so one with a gap is not written at all. */
export function imageOf({ images }: Printing, id: string): Uint8Array {
  const image = images[id]
  if (!image) throw new Error(`The image ${id} of the form is missing`)
  return image
}
