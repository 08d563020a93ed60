import {
  COURSE_NAMES,
  courseSchema,
  DEFAULT_COURSE,
  hasText,
} from '@musarok/domain/documents/content'
import { countedMinutes } from '@musarok/domain/documents/document'
import { FIELD_NAMES } from '@musarok/domain/documents/fieldNames'
import { box, row, type Block, type Row } from '../layout/grid'
import { localDate } from '@musarok/domain/calendar'
import { dateText, TEXTS } from '../texts/texts'
import { attendeeTable } from './attendees'
import {
  BESIDE_LABEL,
  dateAndTime,
  fieldRow,
  hazardTable,
  heading,
  label,
  opinionsRow,
  tickBox,
} from './parts'
import type { Printing } from './printing'

const CONTENT_HEIGHT = 90
const OPEN_ROW = 30

function courseRow({ form, language }: Printing): Row {
  const chosen = form.fields.course ?? DEFAULT_COURSE
  const choices = courseSchema.options.map((course) =>
    tickBox(course === chosen, COURSE_NAMES[course][language])
  )
  return row(label(FIELD_NAMES.course[language]), box('text', BESIDE_LABEL, choices.join('    ')))
}

function headcountRow({ form, language }: Printing): Row {
  const t = TEXTS[language]
  const due = form.fields.expectedHeadcount
  const attended = form.signatures.length
  return row(
    label(t.headcount),
    label(t.due, 3),
    box('centred', 3, due && t.people(Number(due))),
    label(t.attended, 3),
    box('centred', 4, t.people(attended)),
    label(t.absent, 3),
    box('centred', 4, due && t.people(Math.max(0, Number(due) - attended)))
  )
}

/** After the labour ministry's example of a safety and health training log. */
export function trainingBlocks(printing: Printing): Block[] {
  const { form, language } = printing
  const { fields } = form
  const t = TEXTS[language]
  const pair = (name: string, text = '', secondName: string, secondText = '') =>
    row(label(name), box('text', 9, text), label(secondName), box('text', 7, secondText))
  const writtenOn = dateText(localDate(form.createdAt, form.timeZone), language)
  const minutes = t.minutes(countedMinutes(form))

  return [
    heading(printing),
    {
      rows: [
        pair(t.writtenOn, writtenOn, t.author, form.authorName),
        pair(t.site, form.siteName, t.trainingPlace, fields.place),
        pair(t.trainingTime, dateAndTime(printing), FIELD_NAMES.enteredMinutes[language], minutes),
        courseRow(printing),
        headcountRow(printing),
        row(
          label(FIELD_NAMES.instructor[language]),
          label(t.fullName, 3),
          box('text', 6, fields.instructor),
          label(t.jobTitle),
          box('text', 7, fields.instructorPosition)
        ),
        fieldRow(printing, 'topic'),
        fieldRow(printing, 'workSummary', CONTENT_HEIGHT),
      ],
    },
    hazardTable(printing, form.hazards.filter(hasText), 0),
    {
      rows: [
        fieldRow(printing, 'instructions', OPEN_ROW),
        opinionsRow(printing, OPEN_ROW),
        fieldRow(printing, 'remarks', OPEN_ROW),
      ],
    },
    attendeeTable(printing),
  ]
}
