import { hasText, type HazardRow, type Tick } from '@musarok/domain/documents/content'
import { FIELD_NAMES } from '@musarok/domain/documents/fieldNames'
import { box, COLUMNS, row, type Block, type Row } from '../layout/grid'
import type { Texts } from '../texts/ko'
import { TEXTS } from '../texts/texts'
import { attendeeTable } from './attendees'
import { dateAndTime, fieldRow, hazardTable, heading, label, opinionsRow, tickBox } from './parts'
import type { Printing } from './printing'

const FEWEST_HAZARDS = 3
/** Leaves room for a line by pen. */
const OPEN_ROW = 26

function yesOrNo(t: Texts, tick: Tick = ''): string {
  return `${tickBox(tick === 'yes', t.yes)}   ${tickBox(tick === 'no', t.no)}`
}

function keyHazardRows(t: Texts, hazards: HazardRow[]): Row[] {
  const title = label(t.keyHazard)
  const numbered = (side: 'hazard' | 'countermeasure') =>
    hazards.flatMap((pair, index) => (pair.isKey ? `${index + 1}. ${pair[side]}` : [])).join('\n')
  return [
    row(title, label(t.chosen, 2), box('text', 18, numbered('hazard'))),
    row(title, label(t.keyCountermeasure, 2), box('text', 18, numbered('countermeasure'))),
  ]
}

function leaderRow(t: Texts, { form: { fields } }: Printing): Row {
  return {
    height: OPEN_ROW,
    boxes: [
      label(t.leader),
      label(t.team, 2),
      box('centred', 4, fields.leaderTeam),
      label(t.position, 2),
      box('centred', 4, fields.leaderPosition),
      label(t.fullName, 2),
      box('centred', 3, fields.leaderName),
      box('faint', 3, t.signHere),
    ],
  }
}

function checkTable(t: Texts, hazards: HazardRow[]): Block {
  return {
    head: [
      row(box('band', COLUMNS, t.checks)),
      row(label(t.hazard, 12), label(t.actionTaken), label(t.actionNote, 8)),
    ],
    rows: Array.from({ length: Math.max(FEWEST_HAZARDS, hazards.length) }, (_, index) => {
      const pair = hazards[index]
      return row(
        label(String(index + 1), 1),
        box('text', 11, pair?.hazard),
        box('centred', 4, yesOrNo(t, pair?.actionTaken)),
        box('text', 8, pair?.actionNote)
      )
    }),
  }
}

/** After KOSHA's example of toolbox meeting minutes. */
export function meetingBlocks(printing: Printing): Block[] {
  const { form, language } = printing
  const t = TEXTS[language]
  const hazards = form.hazards.filter(hasText)
  return [
    heading(printing),
    {
      rows: [
        row(
          label(t.site),
          box('text', 7, form.siteName),
          label(t.meetingTime),
          box('text', 9, dateAndTime(printing))
        ),
        fieldRow(printing, 'workName'),
        fieldRow(printing, 'workSummary', OPEN_ROW),
        row(
          label(t.meetingPlace),
          box('text', 7, form.fields.place),
          label(FIELD_NAMES.riskAssessed[language], 7),
          box('centred', 6, yesOrNo(t, form.fields.riskAssessed))
        ),
      ],
    },
    hazardTable(printing, hazards, FEWEST_HAZARDS),
    { rows: [...keyHazardRows(t, hazards), leaderRow(t, printing)] },
    checkTable(t, hazards),
    {
      rows: [
        fieldRow(printing, 'instructions', OPEN_ROW),
        opinionsRow(printing, OPEN_ROW),
        fieldRow(printing, 'dailyInspection', OPEN_ROW),
        fieldRow(printing, 'closingMeeting', OPEN_ROW),
      ],
    },
    attendeeTable(printing),
  ]
}
