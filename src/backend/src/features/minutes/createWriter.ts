import type { AccidentKind } from '@musarok/domain/minutes/accidentKinds'
import type { MinutesDraft } from '@musarok/domain/minutes/draft'
import type { MinutesSettings } from './settings'
import type { MinutesWriter } from './writer'

const CUES: [AccidentKind, RegExp][] = [
  ['fall', /떨어|추락|\bfall/i],
  ['struck', /낙하|맞[을아습]|struck/i],
  ['caught', /끼[이일임입]|협착|pinch|caught/i],
  ['electric', /감전|shock/i],
  ['collapse', /무너|붕괴|collapse/i],
  ['fire', /화재|\bfire/i],
  ['oxygen', /질식|oxygen/i],
]

export function createMinutesWriter(_settings: MinutesSettings): MinutesWriter {
  return {
    async write({ sentences }) {
      const draft: MinutesDraft = {
        lines: { workSummary: [], instructions: [], topic: [], instructor: [] },
        hazards: [],
      }
      sentences.forEach(({ text, doubtful }, index) => {
        const kind = CUES.find(([, cue]) => cue.test(text))?.[0]
        const last = draft.hazards.at(-1)
        if (kind)
          draft.hazards.push({
            hazard: text,
            countermeasure: '',
            kind,
            sentences: [index],
            doubtful,
          })
        else if (/오늘은|today/i.test(text))
          draft.lines.workSummary.push({ text, sentences: [index], doubtful })
        else if (last?.sentences[0] === index - 1) {
          last.countermeasure = text
          last.sentences.push(index)
        }
      })
      return draft
    },
  }
}
