import { Refusal } from '@musarok/domain/api/errors'
import { DOCUMENT_TYPE_NAMES } from '@musarok/domain/documents/content'
import type { Device } from '../../device/device'
import type { SharedFile } from '../../device/files'
import { currentLanguage } from '../../i18n/i18n'
import { filesOf, type Item } from './items'

/** Offers the items' audio and photos in the share sheet. */
export async function shareFiles({ files, sharing }: Device, items: Item[]): Promise<void> {
  const all = items.flatMap((item) => filesOf(item).map((file) => ({ ...file, ...item.document })))
  const shared: SharedFile[] = []
  for (const [index, { name, mimeType, type, date }] of all.entries()) {
    if (!(await files.size(name))) continue
    const part = all.length > 1 ? ` (${index + 1})` : ''
    const extension = /\.\w+$/.exec(name)?.[0] ?? ''
    const title = `${DOCUMENT_TYPE_NAMES[type][currentLanguage()]} ${date}${part}${extension}`
    shared.push({ name, mimeType, title })
  }
  if (shared.length === 0) throw new Refusal('file_missing')
  await sharing.files(shared)
}
