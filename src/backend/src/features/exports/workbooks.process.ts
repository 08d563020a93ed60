import type { Language } from '@musarok/domain/language'
import { writeContents } from '@musarok/workbook/contents'
import { writeForm } from '@musarok/workbook/form'
import { writeHours } from '@musarok/workbook/hours'
import { serveParent } from '../../platform/child'
import type { WorkbookOrder } from './packing'

serveParent(({ language, ...order }: WorkbookOrder & { language: Language }) => {
  if ('hours' in order) return writeHours(order.hours, language)
  if ('contents' in order) return writeContents(order.contents, language)
  return writeForm({ ...order, language })
})
