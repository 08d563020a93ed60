import { Refusal } from '@musarok/domain/api/errors'
import type { Device } from '../../device/device'

const MEGABYTE = 1024 * 1024
const PREFIX = 'export-'

interface Export {
  title: string
  mimeType: string
  bytes: number
  /** Puts the content into `Files` under that name. */
  write(name: string): Promise<void>
}

/** The share sheet takes a copy, so the file needs its room twice, and ours goes afterwards. */
export async function shareExport(
  device: Device,
  { write, bytes, ...file }: Export
): Promise<void> {
  const missing = 2 * bytes - (await device.files.freeBytes())
  if (missing > 0)
    throw new Refusal('export_needs_space', { megabytes: Math.ceil(missing / MEGABYTE) })

  const name = `${PREFIX}${device.randomId()}`
  try {
    await write(name)
    await device.sharing.files([{ ...file, name }])
  } finally {
    await device.files.remove(name)
  }
}

/** What a run left behind that was killed while its share sheet was open. */
export async function removeLeftovers({ files }: Device): Promise<void> {
  const names = (await files.list()).filter((name) => name.startsWith(PREFIX))
  await Promise.all(names.map((name) => files.remove(name)))
}
