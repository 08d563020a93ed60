import { DOCUMENT_TYPE_NAMES } from '@musarok/domain/documents/content'
import { factLine } from '@musarok/domain/text'
import { fileName } from './fileName'
import { footer } from './forms/marks'
import { meetingBlocks } from './forms/meeting'
import { photoPages } from './forms/photos'
import type { Printing } from './forms/printing'
import { trainingBlocks } from './forms/training'
import { drawPages } from './layout/draw'
import { COLUMN_WIDTH, COLUMNS } from './layout/grid'
import { paginate } from './layout/paginate'
import { addPaper } from './layout/paper'
import { dateText, TEXTS } from './texts/texts'
import { writeWorkbook, type WorkbookFile } from './workbook'

const BLOCKS = { tbm: meetingBlocks, training: trainingBlocks }

/** The date leads, so that a folder of forms sorts by it. */
function formName({ form, finalization, language }: Printing): string {
  const t = TEXTS[language]
  const parts = [form.date, DOCUMENT_TYPE_NAMES[form.type][language], form.siteName]
  if (form.number !== null) parts.push(t.number(form.number))
  if (!finalization) parts.push(t.draft)
  else if (finalization.edition > 1) parts.push(t.revision(finalization.edition))
  return fileName(...parts)
}

/** The meeting minutes or the training log, and the photo sheet if there are photos. */
export function writeForm(printing: Printing): Promise<WorkbookFile> {
  const { form, finalization, language } = printing
  const t = TEXTS[language]
  const title = DOCUMENT_TYPE_NAMES[form.type][language]
  const paper = {
    columns: Array<number>(COLUMNS).fill(COLUMN_WIDTH),
    header: factLine(!finalization && t.draft, form.siteName, dateText(form.date, language)),
    footer: footer(printing),
  }

  return writeWorkbook(formName(printing), (workbook) => {
    const sheets = [
      { name: title, pages: paginate(BLOCKS[form.type](printing)) },
      { name: t.photos, pages: photoPages(printing) },
    ]
    return sheets
      .filter(({ pages }) => pages.length > 0)
      .flatMap(({ name, pages }) => drawPages(addPaper(workbook, { ...paper, name }), pages))
  })
}
