import fc from 'fast-check'
import { expect, test } from 'vitest'
import { babble, hiss, mix, silence } from '../../../../test/support/sounds'
import { inTurn, samplesIn, secondsOf } from './audio/samples'
import type { Utterance, Word } from './recogniser'
import { transcribe, type TranscribeRequest } from './transcribe'

/** The words of `text`, spread evenly from `start` to `end`. */
function spread(text: string, start: number, end: number): Word[] {
  const texts = text.trim().split(' ')
  const each = (end - start) / texts.length
  return texts.map((word, index) => ({
    text: word,
    start: start + index * each,
    end: start + (index + 1) * each,
    logProbability: -0.1,
  }))
}

type Answer = (seconds: number, call: number) => Word[]
const oneSentence: Answer = (seconds) => spread('안전대 거세요.', 0, seconds)

async function run(
  audio: Float32Array,
  answer = oneSentence,
  request: Partial<TranscribeRequest> = {}
) {
  const asked: Utterance[] = []
  const decoded: number[] = []
  const decoder = {
    async decode(_file: string, from: number, seconds: number) {
      decoded.push(seconds)
      return samplesIn(audio, { start: from, end: from + seconds })
    },
  }
  const recogniser = {
    recognise: async (utterance: Utterance) =>
      answer(secondsOf(utterance.samples), asked.push(utterance)),
  }
  const stretches = []
  const whole = {
    file: '',
    language: 'ko' as const,
    from: 0,
    complete: true,
    terms: [],
    ...request,
  }
  for await (const stretch of transcribe(decoder, recogniser, whole)) stretches.push(stretch)
  const sentences = stretches.flatMap((stretch) => stretch.sentences)
  return { asked, decoded, stretches, sentences, texts: sentences.map(({ text }) => text) }
}

test('stretches cover any recording without a gap, however it arrives, and all speech is heard once', async () => {
  const tenths = (max: number) => fc.integer({ min: 5, max }).map((count) => count / 10)
  const turns = fc.array(fc.tuple(tenths(350), tenths(200)), { minLength: 1, maxLength: 3 })
  await fc.assert(
    fc.asyncProperty(turns, fc.integer({ min: 0, max: 100 }), async (parts, arrived) => {
      const audio = inTurn(...parts.flatMap(([talk, pause]) => [babble(talk), silence(pause)]))
      const live = await run(audio.subarray(0, (audio.length * arrived) / 100), oneSentence, {
        complete: false,
      })
      const rest = await run(audio, oneSentence, { from: live.stretches.at(-1)?.to ?? 0 })

      let reached = 0
      for (const { from, to, sentences } of [...live.stretches, ...rest.stretches]) {
        expect(from).toBe(reached)
        expect(to).toBeGreaterThan(from)
        expect(
          sentences.every(({ start, end }) => from <= start && start <= end && end <= to)
        ).toBe(true)
        reached = to
      }
      expect(reached).toBeCloseTo(secondsOf(audio), 1)

      const windows = [...live.asked, ...rest.asked].map(({ samples }) => secondsOf(samples))
      const surplus = windows.reduce((a, b) => a + b) - parts.reduce((sum, [talk]) => sum + talk, 0)
      expect(Math.max(...windows)).toBeLessThan(30)
      expect(surplus).toBeGreaterThan(-0.1)
      expect(surplus).toBeLessThanOrEqual(parts.length * 1.2)
    }),
    { numRuns: 6 }
  )
})

test('leaves the tail of a growing file, but not what a long pause has closed', async () => {
  expect((await run(babble(12), oneSentence, { complete: false })).stretches).toEqual([])
  expect(
    (await run(inTurn(babble(12), silence(7)), oneSentence, { complete: false })).texts
  ).toHaveLength(1)
})

test('skips long pauses, a piece at a time, and keeps the true times', async () => {
  const { sentences, decoded } = await run(
    inTurn(silence(20), babble(4), silence(170), babble(3), silence(2))
  )
  expect(sentences.map(({ start, end }) => [Math.round(start), Math.round(end)])).toEqual([
    [20, 24],
    [194, 197],
  ])
  expect(Math.max(...decoded)).toBeLessThan(180)
})

test('does not trouble the model with silence or steady noise', async () => {
  const { asked, stretches } = await run(inTurn(silence(10), hiss(30, 0.3)))
  expect(asked).toEqual([])
  expect(stretches).toEqual([{ from: 0, to: 40, sentences: [] }])
})

test('hears a faint voice beside a loud one, and a voice in noise as loud as itself', async () => {
  const faint = await run(inTurn(babble(5, 0.5), silence(1), babble(5, 0.005)))
  const noisy = await run(mix(babble(10), hiss(10, 0.1)))
  expect(secondsOf(faint.asked[0].samples)).toBeGreaterThan(10)
  expect(secondsOf(noisy.asked[0].samples)).toBe(10)
})

test('collapses a sentence repeated 200 times, and tries that stretch again without the hint', async () => {
  const looping: Answer = (seconds, call) =>
    call === 1
      ? [
          ...spread('비계를 해체합니다.', 0, 4),
          ...spread('안전모 쓰세요. '.repeat(200), 4, seconds),
        ]
      : spread('난간에 기대지 마세요.', 0, seconds)
  const { texts, asked } = await run(babble(20), looping, { terms: ['안전모'] })
  expect(texts).toEqual(['비계를 해체합니다.', '안전모 쓰세요.', '난간에 기대지 마세요.'])
  expect(asked.map(({ terms }) => terms)).toEqual([['안전모'], []])
  expect(secondsOf(asked[1].samples)).toBeCloseTo(16, 0)
})

test('gives a sentence once when the second try loops on it too', async () => {
  const { texts } = await run(babble(20), (seconds) =>
    spread('안전모 쓰세요. '.repeat(200), 0, seconds)
  )
  expect(texts).toEqual(['안전모 쓰세요.'])
})

test('keeps a slogan that is shouted three times', async () => {
  const { texts } = await run(babble(4), (seconds) => spread('안전 좋아, 좋아, 좋아!', 0, seconds))
  expect(texts).toEqual(['안전 좋아, 좋아, 좋아!'])
})

test('tries the rest of a window that the recogniser ended early', async () => {
  const early: Answer = (seconds, call) =>
    call === 1 ? spread('시작하겠습니다.', 0, 3) : spread('개구부 덮으세요.', 1, seconds)
  const { sentences } = await run(babble(15), early)
  expect(sentences).toMatchObject([
    { text: '시작하겠습니다.' },
    { text: '개구부 덮으세요.', start: 4, end: 15 },
  ])
})

test('never parts a prohibition from its verb at the edge of a window', async () => {
  const cut: Answer = (seconds, call) =>
    call === 1
      ? [...spread('오늘은 도장입니다.', 0, 19), ...spread('난간을 밟고 올라서지', 19, seconds)]
      : spread('난간을 밟고 올라서지 마세요.', 0, seconds)
  const { texts, stretches } = await run(babble(35), cut)
  expect(texts).toEqual(['오늘은 도장입니다.', '난간을 밟고 올라서지 마세요.'])
  expect(stretches[1].from).toBe(19)
})
