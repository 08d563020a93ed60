import { readFile } from 'node:fs/promises'
import { finalizeDocument, reopenDocument } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { attachPhoto, edit, hazardRow, newFilledDraft } from '../support/documents'
import { newManager, newSupervisor, PASSWORD } from '../support/fixtures'
import { filesIn, openWorkbook } from '../support/forms'
import { sign } from '../support/signing'
import { expect, test } from './support/test'
import { inspectPage } from './support/website'

const MEETING = {
  fields: { workSummary: 'Dismantle the east scaffold', instructions: 'Break at ten' },
  hazards: [hazardRow('Fall from the third lift', 'Clip on before stepping out')],
}

async function finalMeeting(member) {
  const { id } = await newFilledDraft(member, MEETING)
  for (const name of ['김민수', 'Nguyễn Văn Đức']) await sign(member, id, { name })
  for (const caption of ['Briefing', 'Harness check']) await attachPhoto(member, id, { caption })
  return member.call(finalizeDocument, { params: { id } })
}

test('check 6: a final meeting with two photos leaves as an .xlsx with its fields and signers', async ({
  phone,
  server,
}) => {
  const member = await newSupervisor(server)
  await finalMeeting(member)
  await phone.open(member)
  await phone.button(/^Dismantle the east scaffold/).click()

  const { name, bytes } = await phone.sharedFile(() => phone.button('Export').click())

  expect(name).toMatch(/_Toolbox meeting minutes_성수동 현장_No\. 1\.xlsx$/)
  const { text, images } = await openWorkbook(bytes)
  const { hazard, countermeasure } = MEETING.hazards[0]
  for (const said of [
    ...Object.values(MEETING.fields),
    hazard,
    countermeasure,
    '김민수',
    'Nguyễn Văn Đức',
    'Harness check',
  ])
    expect(text).toContain(said)
  expect(images('jpeg')).toHaveLength(2)
  expect(images('png')).toHaveLength(2)
})

test('with no signal, a final meeting and a draft with unsent text still export', async ({
  phone,
  server,
}) => {
  const member = await newSupervisor(server)
  await newFilledDraft(member, { date: '2026-03-02', fields: { workSummary: 'Pour the slab' } })
  await finalMeeting(member)
  await phone.open(member)
  // Two photos and the snapshot, which are fetched though the document is never opened.
  await expect.poll(() => phone.files()).toHaveLength(3)
  await phone.button(/^Pour the slab/).click()
  await expect(phone.field('Work summary')).toBeVisible()
  await phone.set({ airplane: true })
  await phone.kill()

  const final = await phone.sharedFile(() => phone.button('Export').click())
  const { images } = await openWorkbook(final.bytes)
  expect([images('jpeg').length, images('png').length]).toEqual([2, 2])

  await phone.button(/^Pour the slab/).click()
  await phone.field('Work summary').fill('Pour the basement slab')
  await phone.button('More').click()
  const draft = await phone.sharedFile(() => phone.answer('Export'))
  expect((await openWorkbook(draft.bytes)).text).toMatch(/DRAFT[^]*Pour the basement slab/)
})

test('the history says who changed what, and exports each revision', async ({ phone, server }) => {
  const supervisor = await newSupervisor(server)
  const manager = await newManager(supervisor, { siteId: supervisor.siteId })
  const params = { id: (await finalMeeting(manager)).id }
  await edit(supervisor, await supervisor.call(reopenDocument, { params }), {
    fields: { instructions: 'Break at eleven' },
  })
  await supervisor.call(finalizeDocument, { params })
  await phone.open(supervisor)
  await phone.button(/^Dismantle the east scaffold/).click()
  await phone.button('More').click()
  await phone.answer('History')

  await expect(phone.text('Finalized as revision 2')).toBeVisible()
  await expect(phone.page.locator('body')).toContainText(
    /Edited한지원 · .*?InstructionsReopened한지원 · .*?Finalized as revision 1오태식/
  )
  await phone.screenshot('history', { height: 1000 })
  const textOf = async (label) =>
    (await openWorkbook((await phone.sharedFile(() => phone.button(label).click())).bytes)).text
  expect(await textOf('Export revision 2')).toMatch(
    /Changed after it was first final[^]*Break at eleven/
  )
  expect(await textOf('Export revision 1')).toMatch(/Revision 1\n[^]*Break at ten/)
})

test.describe('in Korean', () => {
  test.use({ language: 'ko' })

  test('after the trial, one tap gives the inspection pack, and everything can be exported', async ({
    phone,
    server,
  }) => {
    server.clock.set('2027-03-02T00:00:00Z')
    const member = await newSupervisor(server)
    await newManager(member)
    await finalMeeting(member)
    await newFilledDraft(member, MEETING)
    server.clock.advance(LIMITS.trialSeconds + 1)
    await phone.open(member)

    await phone.button('점검 자료').click()
    await phone.page.getByRole('radio', { name: '반기별' }).click()
    const pack = await phone.sharedFile(() => phone.button('점검 자료 만들기').click())
    expect(pack.name).toBe('점검자료_성수동 현장_2027년 상반기.zip')
    expect(filesIn(pack.bytes)).toHaveProperty([
      'TBM 회의록/2027-03-02_TBM 회의록_성수동 현장_제1호.xlsx',
    ])
    await expect(phone.text('확정하지 않은 문서 1건은 빠졌습니다.')).toBeVisible()
    await phone.screenshot('inspection-pack', { height: 1100 })

    await phone.button('뒤로').click()
    await phone.button('더 보기').click()
    await phone.answer(/정보/)
    await phone.button(/^전체 자료 내보내기/).click()
    await phone.button('전체 자료 만들기').click()
    const everything = await phone.sharedFile(() => phone.button(/^저장·공유/).click())
    expect(filesIn(everything.bytes)).toHaveProperty(['records/documents.json'])
    await phone.screenshot('full-export')
  })
})

test('the website offers everything before the organisation is deleted', async ({
  page,
  server,
}) => {
  const member = await newSupervisor(server)
  await page.goto('/delete-account')
  await page.getByLabel('E-mail').fill(member.email)
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()

  await page.getByRole('button', { name: 'Export everything' }).click()
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Download/ }).click(),
  ])

  expect(download.suggestedFilename()).toMatch(/^All records_한빛건설_.*\.zip$/)
  expect(filesIn(await readFile(await download.path()))).toHaveProperty(['records/sites.json'])
  await inspectPage(page, 'web-export')
})
