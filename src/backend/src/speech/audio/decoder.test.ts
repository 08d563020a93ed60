import { mkdtempSync } from 'node:fs'
import { readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, describe, expect, test } from 'vitest'
import { encode } from '../../../../../test/support/audio'
import { sampleMeeting } from '../../../../../test/support/sounds'
import { createDecoder } from './decoder'
import { SAMPLE_RATE, secondsOf } from './samples'

const folder = mkdtempSync(join(tmpdir(), 'decoder-'))
const decoder = createDecoder()
const meeting = sampleMeeting('tbm-welding-01')

afterAll(async () => {
  await decoder.close()
  await rm(folder, { recursive: true })
})

async function save(name: string, content: string | Uint8Array) {
  await writeFile(join(folder, name), content)
  return join(folder, name)
}

/** The second of `whole`, within a tenth of `near`, at which `part` fits best. */
function placeOf(part: Float32Array, whole: Float32Array, near: number) {
  const head = part.subarray(0, 4000)
  let best = { distance: Infinity, at: 0 }
  for (let at = (near * 10 - 1) * 1600; at < (near * 10 + 1) * 1600; at += 2) {
    const distance = head.reduce((sum, value, index) => sum + (value - whole[at + index]) ** 2, 0)
    if (distance < best.distance) best = { distance, at }
  }
  return best.at / SAMPLE_RATE
}

describe.each([
  ['ADTS', '-t 8 -ar 16000 -b:a 32k -f adts'],
  ['WebM', '-t 8 -c:a copy -live 1 -f webm'],
])('%s, as a recorder writes it', async (name, options) => {
  const file = await encode(meeting, join(folder, name), options)
  const bytes = await readFile(file)

  test('resumes at the second that it is asked for', async () => {
    const whole = await decoder.decode(file, 0, 60)
    const part = await decoder.decode(file, 6, 1)
    expect(secondsOf(part)).toBeCloseTo(1, 1)
    expect(Math.abs(placeOf(part, whole, 6) - 6)).toBeLessThan(0.02)
    expect(await decoder.measure(file)).toBeCloseTo(secondsOf(whole), 1)
  })

  test('gives what a torn file holds, and nothing past its end', async () => {
    const torn = await save(`torn-${name}`, bytes.subarray(0, bytes.length / 2 + 7))
    expect(Math.abs(secondsOf(await decoder.decode(torn, 0, 60)) - 4)).toBeLessThan(1)
    expect(await decoder.decode(torn, 7, 60)).toHaveLength(0)
  })
})

test('reads on after a damaged stretch', async () => {
  const bytes = await readFile(join(folder, 'ADTS'))
  const damaged = await save('damaged', bytes.fill(0, 10_000, 12_000))
  expect(await decoder.measure(damaged)).toBeGreaterThan(7)
})

test('measures a recording of 3,601 seconds, and stops where it is told to', async () => {
  const file = await encode(
    meeting,
    join(folder, 'long'),
    '-af atrim=0:1,aresample=1000,apad -t 3601 -f flac'
  )
  expect(await decoder.measure(file)).toBeCloseTo(3601, 1)
  expect(await decoder.measure(file, 100)).toBe(100)
  expect(secondsOf(await decoder.decode(file, 3590, 60))).toBeCloseTo(11, 1)
})

test('makes clips that can be joined', async () => {
  const clips = [
    await decoder.clip(meeting, { start: 10, end: 12 }),
    await decoder.clip(meeting, { start: 40, end: 43 }),
  ]
  expect(await decoder.measure(await save('joined', Buffer.concat(clips)))).toBeCloseTo(5, 0)
})

test.each([
  ['an empty file', ''],
  ['text', '오늘은 비계 해체 작업입니다.\n'.repeat(200)],
  ['a playlist', "ffconcat version 1.0\nfile 'input'\n"],
])('refuses %s as not audio', async (name, content) => {
  await expect(decoder.measure(await save(name, content))).rejects.toMatchObject({
    code: 'not_audio',
  })
})
