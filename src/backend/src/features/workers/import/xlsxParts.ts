import { crc32 } from 'node:zlib'
import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import { SaxesParser } from 'saxes'
import { fromBufferPromise, type Entry } from 'yauzl'

const MAX_ENTRIES = 5_000
const MAX_DEPTH = 50

export type Attributes = Record<string, string | undefined>

/** Names come without a namespace prefix, which Hancom Office writes and Excel does not. */
interface Visitor {
  open?(name: string, attributes: Attributes): void
  /** `text` is what the element holds itself. */
  close?(name: string, text: string, parent: string | undefined): void
}

export type ReadPart = (path: string, visitor: Visitor) => Promise<void>

export const localName = (name: string): string => name.slice(name.indexOf(':') + 1)

function parserFor(visitor: Visitor): SaxesParser<object> {
  const parser = new SaxesParser()
  const open: string[] = []
  let text = ''
  parser.on('opentag', (tag) => {
    const name = localName(tag.name)
    if (open.push(name) > MAX_DEPTH) throw new Refusal('roster_damaged')
    text = ''
    visitor.open?.(name, tag.attributes as Attributes)
  })
  parser.on('text', (more) => (text += more))
  parser.on('cdata', (more) => (text += more))
  parser.on('closetag', () => visitor.close?.(open.pop() ?? '', text, open.at(-1)))
  return parser
}

/**
 * Opens the zip of a workbook, whose XML parts are then read as streams. A part is refused by its
 * declared size before it is unpacked, and yauzl stops one that outgrows what it declared.
 */
export async function openParts(bytes: Buffer): Promise<ReadPart> {
  const zip = await fromBufferPromise(bytes)
  if (zip.entryCount > MAX_ENTRIES) throw new Refusal('roster_too_heavy')
  const entries = new Map<string, Entry>()
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName.toLowerCase(), entry)
  let unpacked = 0

  return async (path, visitor) => {
    const entry = entries.get(path.toLowerCase())
    if (!entry) throw new Refusal('roster_damaged')
    unpacked += entry.uncompressedSize
    if (unpacked > LIMITS.rosterUnpackedBytes) throw new Refusal('roster_too_heavy')

    const parser = parserFor(visitor)
    const decoder = new TextDecoder('utf-8', { fatal: true })
    let checksum = 0
    for await (const chunk of (await zip.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum)
      parser.write(decoder.decode(chunk, { stream: true }))
    }
    parser.close()
    if (checksum !== entry.crc32) throw new Refusal('roster_damaged')
  }
}
