import { storable } from '@musarok/domain/text'

/** In characters. Two parts of four-byte characters would pass a file system's 255 bytes. */
const PART_LENGTH = 40
const FORBIDDEN = /[\\/:*?"<>|]/g
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i

function cleaned(part: string): string {
  const plain = storable(part).replace(INVISIBLE, '').replace(FORBIDDEN, '-').replace(/\s+/g, ' ')
  return [...plain]
    .slice(0, PART_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '')
}

/** A name for a file or a folder. At most one of the parts may be users' text. */
export function fileName(...parts: string[]): string {
  return parts.map(cleaned).filter(Boolean).join('_').replace(WINDOWS_DEVICE, '$1_') || '_'
}
