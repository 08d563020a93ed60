import { DRAFTED_FIELDS, type DraftHazard, type MinutesDraft } from '@musarok/domain/minutes/draft'
import { withoutRepeats } from '../repeats'
import { MinutesError, type MinutesRequest, type MinutesWriter } from '../writer'
import { ask, type Endpoint } from './endpoint'
import { type Answer, messagesFor } from './prompt'
import { supportedLine } from './support'

/** About ten minutes of speech, which with its answer fits a context of 8,000 tokens. */
const PART_LENGTH = { ko: 3_000, en: 9_000 }
/** Each part also shows this many sentences before it, so a countermeasure finds its hazard. */
const OVERLAP = 4

/** Asks for a part, and for its halves in turn when it is too much for the model. */
async function answersFor(
  endpoint: Endpoint,
  request: MinutesRequest,
  start: number,
  end: number
): Promise<Answer[]> {
  const answer = await ask(
    endpoint,
    messagesFor(request, Math.max(0, start - OVERLAP), end),
    request.signal
  )
  if (answer) return [answer]
  if (end - start <= OVERLAP) {
    throw new MinutesError(
      'minutes_bad_answer',
      'The language model ran out of room even for a few sentences'
    )
  }
  const middle = Math.floor((start + end) / 2)
  return [
    ...(await answersFor(endpoint, request, start, middle)),
    ...(await answersFor(endpoint, request, middle, end)),
  ]
}

function checkedHazard(
  { sentences, hazard, countermeasure, kind }: Answer['hazards'][number],
  request: MinutesRequest
): DraftHazard[] {
  const stated = supportedLine(hazard, sentences, request, false)
  if (!stated) return []
  const answered = supportedLine(countermeasure, sentences, request, true)
  const doubtful = stated.doubtful || (answered?.doubtful ?? countermeasure !== '')
  return [
    {
      hazard: stated.text,
      countermeasure: answered?.text ?? '',
      kind,
      sentences: stated.sentences,
      doubtful,
    },
  ]
}

function checkedDraft(answers: Answer[], request: MinutesRequest): MinutesDraft {
  const lines: MinutesDraft['lines'] = {
    workSummary: [],
    instructions: [],
    topic: [],
    instructor: [],
  }
  for (const field of DRAFTED_FIELDS) {
    const checked = answers
      .flatMap((answer) => answer[field])
      .flatMap(
        ({ text, sentences }) =>
          supportedLine(text, sentences, request, field === 'instructions') ?? []
      )
    const single = field === 'topic' || field === 'instructor'
    lines[field] = single ? checked.slice(0, request.type === 'training' ? 1 : 0) : checked
  }
  const hazards = answers
    .flatMap((answer) => answer.hazards)
    .flatMap((row) => checkedHazard(row, request))
  const offered = answers.some((answer) => Object.values(answer).flat().length > 0)
  if (offered && [...hazards, ...Object.values(lines).flat()].length === 0) {
    throw new MinutesError(
      'minutes_bad_answer',
      'Nothing that the language model wrote is in the transcript'
    )
  }
  return withoutRepeats({ lines, hazards }, request.language)
}

/** A writer that asks a language model, and keeps only what the transcript bears out. */
export function createChatWriter(endpoint: Endpoint): MinutesWriter {
  return {
    prepare: () => Promise.resolve(),

    async write(request) {
      const answers: Answer[] = []
      let [start, length] = [0, 0]
      for (const [index, { text }] of request.sentences.entries()) {
        length += text.length
        if (length < PART_LENGTH[request.language] && index < request.sentences.length - 1) continue
        answers.push(...(await answersFor(endpoint, request, start, index + 1)))
        start = index + 1
        length = 0
      }
      return checkedDraft(answers, request)
    },
  }
}
