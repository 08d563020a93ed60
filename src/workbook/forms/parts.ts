import { wallTime } from '@musarok/domain/calendar'
import {
  DOCUMENT_TYPE_NAMES,
  type FieldName,
  type HazardRow,
} from '@musarok/domain/documents/content'
import type { Form } from '@musarok/domain/documents/document'
import { fieldName } from '@musarok/domain/documents/fieldNames'
import { ACCIDENT_KIND_NAMES } from '@musarok/domain/minutes/accidentKinds'
import { factLine } from '@musarok/domain/text'
import { box, COLUMNS, row, type Block, type Box, type Row } from '../layout/grid'
import { dateText, TEXTS } from '../texts/texts'
import { identity } from './marks'
import type { Printing } from './printing'

/** One of the form's six columns. */
export const LABEL = COLUMNS / 6
export const BESIDE_LABEL = COLUMNS - LABEL

export const label = (text: string, span = LABEL): Box => box('label', span, text)

/** With a space that keeps the box beside its word. */
export const tickBox = (isTicked: boolean, text: string): string =>
  `${isTicked ? '■' : '□'}\u00a0${text}`

/** The title beside the approval box. What the footer says stands here too, for screens. */
export function heading(printing: Printing): Block {
  const { form, finalization, language } = printing
  const t = TEXTS[language]
  const title = box('title', 14, DOCUMENT_TYPE_NAMES[form.type][language])
  const approval = box(language === 'ko' ? 'label' : 'sideways', 1, t.approval)
  const beside = (boxes: Box[], height: number): Row => ({
    boxes: [title, approval, ...boxes],
    height,
    isFixed: true,
  })
  const marks = factLine(
    identity(printing),
    form.changedAfterFinal && t.changedAfterFinal,
    form.aiDrafted && t.aiMark
  )
  return {
    rows: [
      beside(
        t.approvers.map((role) => label(role, 3)),
        18
      ),
      beside(
        t.approvers.map(() => box('centred', 3)),
        44
      ),
      row(box('note', 8, form.organizationName), box('noteRight', 16, marks)),
      ...(finalization ? [] : [row(box('alert', COLUMNS, t.draftAlert))]),
    ],
  }
}

/** A flat field across the page, under the name that the editor gives it. */
export function fieldRow({ form, language }: Printing, name: FieldName, height?: number): Row {
  const text = box('text', BESIDE_LABEL, form.fields[name])
  return { boxes: [label(fieldName(form.type, name)[language]), text], height }
}

/** What the manager noted, then what attendees wrote when they signed. */
export function opinionsRow({ form, language }: Printing, height: number): Row {
  const suggestions = form.signatures
    .filter(({ suggestion }) => suggestion !== '')
    .map(({ name, suggestion }) => `${suggestion} (${name})`)
  const text = [form.fields.workerOpinions?.trim() ?? '', ...suggestions].join('\n')
  const name = fieldName(form.type, 'workerOpinions')[language]
  return { boxes: [label(name), box('text', BESIDE_LABEL, text)], height }
}

/** The times that were really recorded, if any. A typed length leaves the end open. */
function hoursOf({ date, recordings, recordedSeconds, enteredMinutes, timeZone }: Form): string {
  const [first] = recordings
  const last = recordings.at(-1)
  if (!first || !last || recordings.some(({ isImported }) => isImported)) return ''
  const { date: recordedOn, time: start } = wallTime(first.startedAt, timeZone)
  if (recordedOn !== date) return ''
  const isAsRecorded = [null, Math.round(recordedSeconds / 60)].includes(enteredMinutes)
  if (!isAsRecorded || last.durationSec === null) return `${start} ~`
  const end = Date.parse(last.startedAt) + last.durationSec * 1000
  return `${start} ~ ${wallTime(end, timeZone).time}`
}

export function dateAndTime({ form, language }: Printing): string {
  const time = form.fields.timeOfDay?.trim() || hoursOf(form).replaceAll(' ', '\u00a0')
  return `${dateText(form.date, language)} ${time}`
}

/** Numbered pairs, and blank rows up to `atLeast`. */
export function hazardTable({ language }: Printing, hazards: HazardRow[], atLeast: number): Block {
  const t = TEXTS[language]

  function withKind({ hazard, kind }: HazardRow): string {
    const kindName = ACCIDENT_KIND_NAMES[kind][language]
    return kind === 'other' || hazard.includes(kindName) ? hazard : `${hazard.trim()} [${kindName}]`
  }

  return {
    head: [row(box('band', 12, t.hazard), box('band', 12, t.countermeasure))],
    rows: Array.from({ length: Math.max(atLeast, hazards.length) }, (_, index) => {
      const pair = hazards[index]
      return row(
        label(String(index + 1), 1),
        box('text', 11, pair && withKind(pair)),
        box('text', 12, pair?.countermeasure)
      )
    }),
  }
}
