import { execFile } from 'node:child_process'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { expect, onTestFinished, test } from 'vitest'
import { silence } from '../../../../test/support/sounds'
import { toWav } from '../speech/audio/wav'

const minutes = (args: string[], env = {}) =>
  promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', join(import.meta.dirname, 'minutes.ts'), ...args],
    { env: { ...process.env, ...env } }
  )

test('prints a line for each file, and a bad file does not stop the rest', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'minutes-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  await writeFile(join(folder, 'broken.m4a'), 'no audio')
  await writeFile(join(folder, 'silent.wav'), toWav(silence(3)))
  await writeFile(
    join(folder, 'said.TXT'),
    '오늘은 외부 비계 해체 작업을 합니다. 비계 위에서 추락할 위험이 있습니다. 안전대를 꼭 체결하세요.'
  )

  const { stdout } = await minutes(
    ['--terms', '비계, 안전대', 'broken.m4a', 'missing.wav', 'silent.wav', 'said.TXT'],
    { INIT_CWD: folder }
  )
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
  ).toMatchObject([
    { file: 'broken.m4a', error: expect.stringContaining('no audio') },
    { file: 'missing.wav', error: expect.stringContaining('no such file') },
    {
      file: 'silent.wav',
      transcript: '',
      fields: { workSummary: '', instructions: '', topic: '', instructor: '' },
      hazards: [],
    },
    {
      file: 'said.TXT',
      hazards: [{ kind: 'fall', countermeasure: expect.stringContaining('안전대') }],
    },
  ])
})

test('explains its use when an option is wrong', async () => {
  await expect(minutes(['--language', 'fr', 'a.wav'])).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringContaining('Usage:'),
  })
})
