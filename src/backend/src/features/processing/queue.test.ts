import { expect, test } from 'vitest'
import { scriptedAudio } from '../../../../../test/fakes/speech'
import { newDraft, newSupervisor } from '../../../../../test/support/fixtures'
import { processingSuite } from '../../../../../test/support/processingSuite'
import { newRecording } from '../../../../../test/support/recordings'

const suite = processingSuite()
const { speech } = suite
const progressOf = async (id: string, member?) => (await suite.read(id, member)).processing

/** Holds the recogniser at the window in which this is said. */
function holdAt(text: string) {
  const gate = suite.gate()
  speech.onWindow = ({ texts }) => texts.includes(text) && gate.wait()
  return gate
}

test('a stopped meeting interrupts a running one, which then goes on', async () => {
  const gate = holdAt('running')
  const { id } = await newDraft(suite.member)
  await newRecording(suite.member, id).send(scriptedAudio(40, { 1: 'running' }))
  await gate.reached()

  expect((await suite.process(scriptedAudio(20, { 1: 'stopped' }))).transcript).toBe('stopped')
  gate.open()
  await expect
    .poll(() => speech.heard.flatMap(({ texts }) => texts))
    .toEqual(['stopped', 'running'])
})

test("another organisation's long recording holds up neither a running nor a stopped meeting", async () => {
  const gate = suite.gate()
  speech.onWindow = ({ texts, complete }) => complete && texts.includes('long') && gate.wait()
  // With no model, a piece starts no work, so all of it is left at the seal.
  speech.modelState = { status: 'unavailable', reason: 'Not yet' }
  await suite.upload(scriptedAudio(25 * 60, { 1: 'long' }), await newSupervisor(suite.server))
  await gate.reached()
  speech.modelState = { status: 'ready' }

  const audio = scriptedAudio(40, { 1: 'morning' })
  const { id } = await newDraft(suite.member)
  const recording = newRecording(suite.member, id)
  await recording.send(audio)
  await expect.poll(() => speech.heard).toMatchObject([{ texts: ['morning'] }])
  await recording.seal([audio])
  expect((await suite.processed(id)).transcript).toBe('morning')
})

test("an organisation's first recording goes ahead of another's many, and each knows its place", async () => {
  speech.modelState = { status: 'unavailable', reason: 'Not yet' }
  const gate = holdAt('first')
  const busy = await newSupervisor(suite.server)
  const first = await suite.upload(scriptedAudio(120, { 100: 'first' }), busy)
  await gate.reached()
  const second = await suite.upload(scriptedAudio(60, { 1: 'second' }), busy)
  const third = await suite.upload(scriptedAudio(60, { 1: 'third' }), busy)
  const other = await suite.upload(scriptedAudio(80, { 1: 'other' }))

  const secondsLeft = expect.any(Number)
  expect(await progressOf(first, busy)).toMatchObject({
    stage: 'transcribing',
    progress: 0.75,
    secondsLeft,
  })
  expect(await progressOf(other)).toMatchObject({ stage: 'queued', queuePosition: 1, secondsLeft })
  expect((await progressOf(second, busy)).queuePosition).toBe(2)
  expect((await progressOf(third, busy)).queuePosition).toBe(3)

  gate.open()
  await suite.processed(other)
  expect(speech.heard.flatMap(({ texts }) => texts).slice(0, 2)).toEqual(['first', 'other'])
})

test("while the model downloads, every waiting document shows the download's progress", async () => {
  const gate = suite.gate()
  speech.onPrepare = gate.wait
  speech.modelState = { status: 'downloading', bytes: 250, total: 1000 }
  const ids = [await suite.upload(scriptedAudio(20)), await suite.upload(scriptedAudio(20))]
  for (const id of ids)
    await expect
      .poll(() => progressOf(id))
      .toMatchObject({ stage: 'preparingModel', progress: 0.25 })

  gate.open()
  for (const id of ids) expect((await suite.processed(id)).status).toBe('draft')
})
