import { wallTime } from '@musarok/domain/calendar'
import type { Signature } from '@musarok/domain/signing/signature'
import { JOB_TYPE_NAMES } from '@musarok/domain/workers/jobType'
import { box, COLUMNS, row, type Block, type Box } from '../layout/grid'
import { TEXTS } from '../texts/texts'
import { label } from './parts'
import { imageOf, type Printing } from './printing'

const ROW_HEIGHT = 30
const FEWEST_ROWS = 3
/** The rest of a signature's box says how and when it was made. */
const INK_SHARE = 0.72

/** The columns of one attendee. A form with no job type gives it none. */
const LAYOUTS = {
  tbm: { across: 3, jobType: 0, name: 3, signature: 4 },
  training: { across: 2, jobType: 3, name: 4, signature: 4 },
}

const times = <T>(length: number, make: (index: number) => T): T[] =>
  Array.from({ length }, (_, index) => make(index))

/** A signature of another day than the document's shows that day in place of its time. */
function howSigned({ form, language }: Printing, { method, signedAt }: Signature): string {
  const { date, time } = wallTime(signedAt, form.timeZone)
  return `${TEXTS[language].methods[method]}\n${date === form.date ? time : date.slice(5)}`
}

export function attendeeTable(printing: Printing): Block {
  const { form, finalization, language } = printing
  const { signatures } = form
  const t = TEXTS[language]
  const layout = LAYOUTS[form.type]
  const acrossPage = (boxesOf: (place: number) => Box[]) =>
    times(layout.across, boxesOf)
      .flat()
      .filter(({ span }) => span > 0)

  function attendee(index: number): Box[] {
    const signature = signatures[index]
    // Closes the list, so that nobody is added to a final form by pen.
    const isEnd = finalization !== null && index === signatures.length
    return [
      box(index < 999 ? 'faint' : 'aside', 1, signature && String(index + 1)),
      box('centred', layout.jobType, signature && JOB_TYPE_NAMES[signature.jobType][language]),
      isEnd ? box('faint', layout.name, t.endOfList) : box('centred', layout.name, signature?.name),
      {
        ...box('aside', layout.signature, signature && howSigned(printing, signature)),
        picture: signature && { bytes: imageOf(printing, signature.id), share: INK_SHARE },
      },
    ]
  }

  const labels = acrossPage(() => [
    label(t.serial, 1),
    label(t.jobType, layout.jobType),
    label(form.type === 'tbm' ? t.name : t.fullName, layout.name),
    label(t.signature, layout.signature),
  ])
  return {
    head: [
      row(box('band', COLUMNS, `${t.attendees} (${t.people(signatures.length)})`)),
      row(...labels),
    ],
    rows: times(Math.max(FEWEST_ROWS, Math.ceil(signatures.length / layout.across)), (line) => ({
      boxes: acrossPage((place) => attendee(line * layout.across + place)),
      height: ROW_HEIGHT,
    })),
    foot: [row(box('note', COLUMNS, t.methodsNote))],
  }
}
