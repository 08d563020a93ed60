import { openWorkbook } from '../support/forms'
import { hasSpeechModel } from '../support/speechModel'
import { signUpByEmail } from './support/accounts'
import { signByQr } from './support/signPage'
import { expect, test } from './support/test'

// The first run downloads the model, and a busy machine recognises slowly.
const PATIENCE_MS = 20 * 60_000

test.use({ language: 'ko', serverOptions: { realSpeech: true } })

test('a spoken meeting becomes signed minutes in Excel', async ({ phone, server, newBrowser }) => {
  test.setTimeout(PATIENCE_MS)
  test.skip(!(await hasSpeechModel()), 'The speech model cannot be downloaded')

  await phone.open(undefined, { sound: 'tbm-manhole-01', atOnce: true })
  await signUpByEmail(phone, server)
  await phone.field('회사 이름').fill('한빛건설')
  await phone.field(/현장/).fill('은행 사거리')
  await phone.button('회사 등록').click()

  await phone.button('TBM 시작').click()
  await expect(phone.page.getByRole('timer')).not.toHaveText(/^00:/)
  await phone.screenshot('recorder-ko')
  await phone.button(/서명 QR/).click()
  await signByQr(phone, await newBrowser(), { name: '김민수' })
  await expect(phone.text('김민수')).toBeVisible()
  await phone.screenshot('bar-ko')
  await phone.button('녹음 종료').click()
  await phone.screenshot('processing-ko')

  await expect(phone.button('확정')).toBeVisible({ timeout: PATIENCE_MS / 4 })
  const draft = await server.services.db.selectFrom('documents').selectAll().executeTakeFirst()
  const suffocation = draft.hazards.find(({ hazard }) => /산소|질식/.test(hazard))
  expect(draft.problem).toBeNull()
  expect(draft.fields.workSummary).toMatch(/맨홀|조사/)
  expect(suffocation).toBeDefined()
  expect(draft.hazards.map((row) => row.countermeasure).join()).toMatch(/측정|마스크/)
  const lines = [draft.fields.workSummary.split('\n')[0], suffocation.hazard]
  for (const line of lines) await expect(phone.text(line).first()).toBeVisible()

  await phone.button('확정').click()
  await expect(phone.text('확정된 문서입니다')).toBeVisible()
  const { name, bytes } = await phone.sharedFile(() => phone.button('내보내기').click())
  const workbook = await openWorkbook(bytes)
  expect(name).toMatch(/\.xlsx$/)
  for (const line of [...lines, '은행 사거리', '김민수']) expect(workbook.text).toContain(line)
  expect(workbook.images('png')).toHaveLength(1)
})
