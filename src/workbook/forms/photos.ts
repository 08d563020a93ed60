import { wallTime } from '@musarok/domain/calendar'
import { box, COLUMNS, row } from '../layout/grid'
import { heightOfRows, setRow, type Page } from '../layout/paginate'
import { PAGE } from '../layout/paper'
import { dateText, TEXTS } from '../texts/texts'
import { BESIDE_LABEL, label } from './parts'
import { imageOf, type Printing } from './printing'

const PER_PAGE = 2

/** Each photo takes what its caption leaves of half a page. */
export function photoPages(printing: Printing): Page[] {
  const { form, language } = printing
  const t = TEXTS[language]
  const head = [
    row(box('title', COLUMNS, t.photos)),
    row(label(t.site), box('text', BESIDE_LABEL, form.siteName)),
  ].map(setRow)
  const room = (PAGE.height - heightOfRows(head)) / PER_PAGE

  const photos = form.photos.map(({ id, caption, takenAt }, index) => {
    const { date, time } = wallTime(takenAt, form.timeZone)
    const legend = setRow(
      row(
        label(`${t.photo} ${index + 1}`),
        box('text', 11, caption),
        label(t.takenAt, 3),
        box('centred', 6, `${dateText(date, language)} ${time}`)
      )
    )
    const frame = {
      ...box('centred', COLUMNS),
      picture: { bytes: imageOf(printing, id), share: 1 },
    }
    return [setRow({ boxes: [frame], height: room - legend.height }), legend]
  })
  return Array.from({ length: Math.ceil(photos.length / PER_PAGE) }, (_, page) => [
    ...head,
    ...photos.slice(page * PER_PAGE, (page + 1) * PER_PAGE).flat(),
  ])
}
