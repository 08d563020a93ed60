import { readFile } from 'node:fs/promises'
import { getDocument, listDocuments } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { getTranscript } from '@musarok/domain/processing/routes'
import { MEETING } from '../fakes/speech'
import {
  draftByAi,
  edit,
  hazardRow,
  newFilledDraft,
  newFinalDocument,
  plainImage,
} from '../support/documents'
import { newDraft, newSupervisor } from '../support/fixtures'
import { uploadRecording } from '../support/recordings'
import { sign } from '../support/signing'
import { expect, test } from './support/test'

/** The member's newest document, as the server holds it. */
async function saved(member) {
  const [newest] = (await member.call(listDocuments, { query: {} })).items
  return newest && member.call(getDocument, { params: newest })
}

test('check 5: Finalize is blocked until someone has signed', async ({ phone, server }) => {
  const member = await newSupervisor(server)
  const { id } = await newFilledDraft(member, { fields: { workSummary: 'Strip the formwork' } })
  await phone.open(member)
  await phone.button(/^Strip the formwork/).click()

  await phone.button('Finalize').click()

  await expect(phone.text('At least 1 signature is needed to finalize.')).toBeVisible()
  expect((await saved(member)).status).toBe('draft')
  await phone.answer('Cancel')

  await sign(member, id)
  await phone.field('Instructions').fill('Typed a moment before')
  await phone.button('Finalize').click()
  await expect(phone.text('This document is final')).toBeVisible()
  await expect(phone.page.getByRole('textbox')).toHaveCount(0)
  expect(await saved(member)).toMatchObject({
    status: 'final',
    fields: { instructions: 'Typed a moment before' },
  })

  await phone.button('Reopen').click()
  await expect(phone.text('Its hours are withdrawn')).toBeVisible()
  await phone.answer('Reopen')
  await phone.field('Instructions').fill('Changed later')
  await expect(phone.text('Changed after it was first finalized.')).toBeVisible()
  await phone.screenshot('editor-reopened')
})

test('a typed meeting is saved as it is typed, and an answer from the server leaves the caret alone', async ({
  phone,
  server,
}) => {
  const member = await newSupervisor(server)
  await phone.open(member)
  await expect(phone.text('No records yet — start your first meeting')).toBeVisible()
  await phone.screenshot('home-empty')
  await phone.button('More').click()
  await phone.answer('Type a meeting without recording')

  await phone.button(/^Date:/).click()
  await phone.pickDate('2027-01-02')
  await phone.button('Add a hazard').click()
  await phone.field('Hazard').fill('Fall through the lift shaft')
  await phone.button(/^Accident type:/).click()
  await phone.page.getByRole('radio', { name: 'Fall from height' }).click()
  await phone.page.getByRole('switch', { name: 'Key hazard' }).click()
  await phone.answer('Done')
  await expect(phone.text('No countermeasure')).toBeVisible()
  await phone.button(/^Checks before work/).click()
  await phone.page.getByRole('radio', { name: 'No' }).click()
  await phone.field('What was done instead').fill('Area closed')
  await expect
    .poll(() => saved(member))
    .toMatchObject({
      date: '2027-01-02',
      hazards: [{ kind: 'fall', isKey: true, actionTaken: 'no', actionNote: 'Area closed' }],
    })

  await edit(member, await saved(member), { fields: { instructions: 'From the office' } })
  await phone.field('Work summary').pressSequentially('the slab')
  await phone.page.keyboard.press('Home')
  await expect(phone.field('Instructions')).toHaveValue('From the office')
  await phone.page.keyboard.type('Pour ')

  await expect(phone.field('Work summary')).toHaveValue('Pour the slab')
  await expect.poll(() => saved(member)).toMatchObject({ fields: { workSummary: 'Pour the slab' } })
  await phone.screenshot('editor-typed', { height: 1700 })
})

test('a training starts with its topic, instructor and minutes', async ({ phone, server }) => {
  const member = await newSupervisor(server)
  await phone.open(member)
  await phone.button('New training').click()
  await phone.field('Topic').fill('Ladder safety')
  await phone.field('Instructor').fill('Han Jiwon')
  await phone.field('Duration').fill('1.5')
  await phone.button('Type it instead').click()
  await expect(phone.text('Enter whole minutes')).toBeVisible()
  await phone.screenshot('new-training')

  await phone.field('Duration').fill('90')
  await phone.button('Type it instead').click()

  await expect(phone.button('Add a recording')).toBeVisible()
  await expect
    .poll(() => saved(member))
    .toMatchObject({
      type: 'training',
      enteredMinutes: 90,
      fields: { topic: 'Ladder safety', instructor: 'Han Jiwon' },
    })
  await phone.screenshot('editor-training', { height: 1700 })
})

test('a long class is recorded in parts, and its minutes are their total', async ({
  phone,
  server,
}) => {
  const member = await newSupervisor(server)
  await phone.open(member)
  await phone.button('New training').click()
  await phone.field('Topic').fill('Ladder safety')

  for (const start of ['Start recording', 'Add a recording']) {
    await phone.button(start).click()
    await expect(phone.text(/59:\d\d left/)).toBeVisible()
    await phone.advance(50)
    await phone.button('Stop').click()
  }

  await expect(phone.text('Recording 2')).toBeVisible()
  await expect(phone.field('Duration')).toHaveValue('2')
  await expect(phone.field('Topic')).toHaveValue('Ladder safety')
  await phone.screenshot('editor-parts', { height: 2100 })
  await phone.button('Back').click()
  await expect(phone.text('Not held yet')).toBeVisible()
  await phone.screenshot('home-not-held')
})

test('photos are added, captioned and removed offline, and arrive later', async ({
  phone,
  server,
}) => {
  const member = await newSupervisor(server)
  await newFilledDraft(member, { fields: { workSummary: 'Roofing' } })
  const buffer = await plainImage().jpeg().toBuffer()
  const files = Array.from({ length: 11 }, (_, n) => ({
    name: `${n}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }))
  await phone.open(member, { camera: 'blocked' })
  await phone.button(/^Roofing/).click()
  await phone.button('Camera').click()
  await phone.answer('Open settings')
  await expect.poll(async () => (await phone.state()).openedSettings).toBeTruthy()
  await phone.set({ airplane: true })

  await phone.pickFiles(() => phone.button('Gallery').click(), files)
  await expect(phone.text('10/10')).toBeVisible()
  await expect(phone.button('Gallery')).toBeHidden()
  await phone.button('Photo 1').click()
  await phone.field('Caption').fill('Edge protection')
  await phone.screenshot('photo-viewer')
  await phone.answer('Next photo')
  await phone.answer('Remove')
  await expect(phone.text('Remove this photo?')).toBeVisible()
  await phone.answer('Remove')
  await phone.answer('Done')
  await phone.screenshot('photo-strip')
  await phone.button('Finalize').click()
  await expect(phone.text('Finalizing needs a connection.')).toBeVisible()
  await phone.set({ airplane: false })

  await expect
    .poll(async () => (await saved(member)).photos.map(({ caption }) => caption))
    .toEqual(['Edge protection', ...Array(8).fill('')])
})

test('once the trial has ended a draft can only be read', async ({ phone, server }) => {
  const member = await newSupervisor(server)
  await newFilledDraft(member, {
    fields: { workSummary: 'Roofing' },
    hazards: [hazardRow('Fragile skylights', 'Cover them')],
  })
  server.clock.advance(LIMITS.trialSeconds)
  await phone.open(member)

  await phone.button(/^Roofing/).click()

  await expect(phone.text('Fragile skylights')).toBeVisible()
  await expect(phone.text('Read-only')).toBeVisible()
  await expect(phone.page.getByRole('textbox').or(phone.button('Finalize'))).toHaveCount(0)
  await phone.screenshot('editor-expired')
})

test.describe('in Korean', () => {
  test.use({ language: 'ko' })

  test("the AI's draft is checked against what was said", async ({ phone, server }) => {
    const member = await newSupervisor(server)
    const earlier = hazardRow('비계 해체 중 추락', '안전대 체결, 작업발판 고정 확인')
    await newFinalDocument(member, { date: '2026-12-28', hazards: [earlier] })
    const { id } = await newDraft(member)
    await sign(member, id)
    await uploadRecording(member, id, await readFile('dev/samples/tbm-scaffold-01.ogg'))
    await expect.poll(() => saved(member), { timeout: 60_000 }).toMatchObject({ status: 'draft' })
    const from = (sentence, doubtful = false) => ({ sentences: [sentence], doubtful })
    await draftByAi(member, id, {
      ...(await member.call(getTranscript, { params: { id } })),
      workSummary: [
        { text: '3층 외부 비계 해체', ...from(0, true) },
        { text: '자제 반출', ...from(0, true) },
      ],
      hazards: [
        { hazard: '비계 해체 중 추락 위험', countermeasure: '', kind: 'fall', ...from(1) },
        {
          hazard: '해체 자재 낙하',
          countermeasure: '하부 출입 통제',
          kind: 'struck',
          ...from(1, true),
        },
      ],
    })
    await phone.open(member)
    await phone.button('회의록 확인하기').click()
    await expect(phone.text('확인할 곳 4')).toBeVisible()
    await phone.screenshot('editor-ai', { height: 1800 })

    await phone.button(/^자제 반출/).click()
    await expect(phone.text(MEETING.ko[0])).toBeVisible()
    const clip = phone.page.waitForResponse(/\/audio\?/)
    await phone.answer('00:00부터 듣기')
    expect((await clip).status()).toBe(200)
    await expect(phone.button('00:00부터 듣기')).toBeVisible()
    await phone.field('적힌 내용').fill('자재 반출')
    await phone.screenshot('line-sheet')
    await phone.answer('완료')

    await phone.button(/이 문구 쓰기/).click()
    await phone.button(/해체 자재 낙하/).click()
    await phone.screenshot('hazard-sheet')
    await phone.answer('맞습니다')
    await phone.button(/^3층 외부 비계 해체/).click()
    await phone.answer('맞습니다')
    await expect(phone.text('확인할 곳')).toBeHidden()

    await phone.button(/^말한 내용 전체/).click()
    await phone.button(new RegExp(MEETING.ko[2])).click()
    await phone.screenshot('put-into')
    await phone.answer('전달사항')
    await phone.screenshot('transcript')
    await phone.button('뒤로').click()
    await expect(phone.field('전달사항')).toHaveValue(MEETING.ko[2])
    await phone.button('확정').click()

    await expect(phone.text('확정된 문서입니다')).toBeVisible()
    expect(await saved(member)).toMatchObject({
      fields: { workSummary: '3층 외부 비계 해체\n자재 반출', instructions: MEETING.ko[2] },
      hazards: [
        { hazard: earlier.hazard, countermeasure: earlier.countermeasure },
        { doubtful: false },
      ],
    })
    expect(await phone.files()).not.toContainEqual(expect.stringContaining('.mp3'))
    await phone.screenshot('editor-final', { height: 1400 })
  })
})
