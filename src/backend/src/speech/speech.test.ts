import { mkdtempSync } from 'node:fs'
import { readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, describe, expect, test } from 'vitest'
import { encode, samplesOf } from '../../../../test/support/audio'
import { amplify, hiss, machines, sampleMeeting, silence } from '../../../../test/support/sounds'
import { hasSpeechModel } from '../../../../test/support/speechModel'
import { inTurn, SAMPLE_RATE, samplesIn } from './audio/samples'
import { toWav } from './audio/wav'
import { speechSettingsSchema } from './settings'
import { createSpeech, type TranscribeRequest } from './speech'

describe.runIf(await hasSpeechModel())('on the real model', { timeout: 180_000 }, async () => {
  const folder = mkdtempSync(join(tmpdir(), 'speech-'))
  const speech = createSpeech(speechSettingsSchema.parse({ SPEECH_THREADS: 2, ...process.env }))
  const english = sampleMeeting('tbm-en-roofing-01')

  afterAll(async () => {
    await speech.close()
    await rm(folder, { recursive: true })
  })

  async function hear(content: Uint8Array, request: Partial<TranscribeRequest> = {}) {
    const file = join(folder, 'recording')
    await writeFile(file, content)
    const stretches = []
    const whole = { file, language: 'ko' as const, from: 0, complete: true, terms: [], ...request }
    for await (const stretch of speech.transcribe(whole)) stretches.push(stretch)
    const sentences = stretches.flatMap((stretch) => stretch.sentences)
    return {
      sentences,
      to: stretches.at(-1)?.to,
      text: sentences.map(({ text }) => text).join(' '),
    }
  }

  test.each([{ terms: [] }, { terms: ['안전모', '턱끈', '개구부'] }])(
    'hears nothing in silence, hiss and machines, with the terms $terms',
    async ({ terms }) => {
      const noise = toWav(inTurn(silence(10), hiss(10, 0.002), machines(9)))
      expect(await hear(noise, { terms })).toMatchObject({ text: '', to: 29 })
    }
  )

  test('takes the hinted terms that are said, echoes no others, and keeps its punctuation', async () => {
    const korean = await samplesOf(sampleMeeting('tbm-welding-01'))
    const { text, sentences } = await hear(toWav(samplesIn(korean, { start: 15, end: 25 })), {
      terms: ['소화배관', '보온재', '타워크레인', '거푸집'],
    })
    expect(text).toContain('보온재')
    expect(text).not.toMatch(/타워크레인|거푸집/)
    expect(sentences.map((sentence) => /[.?]$/.test(sentence.text))).toEqual([true, true])
  })

  test('hears a growing, torn recording, and the rest of it at the end', async () => {
    const recording = await readFile(
      await encode(english, join(folder, 'whole'), '-t 32 -ar 16000 -f adts')
    )
    const live = await hear(recording.subarray(0, -1001), { language: 'en', complete: false })
    const rest = await hear(recording, { language: 'en', from: live.to })

    expect(live.to).toBeLessThan(30)
    expect(rest.to).toBeCloseTo(32, 0)
    expect(live.text).toContain('compressor')
    expect(`${live.text} ${rest.text}`.match(/garage|headache|shingles|harness/g)).toEqual([
      'garage',
      'headache',
      'shingles',
      'harness',
    ])
    expect(rest.sentences[0].start).toBeGreaterThanOrEqual(live.sentences.at(-1)!.end)
  })

  test('finds what is said, also quietly, at minutes 1, 30 and 59 of 3,601 seconds', async () => {
    const sentence = samplesIn(await samplesOf(english), { start: 26, end: 29.3 })
    const hour = new Float32Array(3601 * SAMPLE_RATE)
    for (const [minute, decibels] of [
      [1, 0],
      [30, -35],
      [59, 0],
    ])
      hour.set(amplify(sentence, decibels), minute * 60 * SAMPLE_RATE)
    const { sentences, to } = await hear(toWav(hour), { language: 'en' })
    const hazards = sentences.filter(({ text }) => text.includes('you can fall'))
    expect(hazards.map(({ start }) => Math.round(start / 5) * 5)).toEqual([60, 1800, 3540])
    expect(to).toBe(3601)
  })
})
