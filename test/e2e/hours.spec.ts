import { addDays, halfYearOf, localDate } from '@musarok/domain/calendar'
import { LIMITS } from '@musarok/domain/limits'
import { newFinalDocument } from '../support/documents'
import { newManager, newSupervisor } from '../support/fixtures'
import { openWorkbook } from '../support/forms'
import { newFinalTraining } from '../support/hours'
import { newWorker, xlsxOf } from '../support/workers'
import { expect, test } from './support/test'

test('check 7: a non-office worker who signed a final 120-minute training shows 2/12 h and 17%', async ({
  phone,
  server,
}) => {
  const member = await newSupervisor(server)
  await newFinalTraining(member, 120, { fields: { topic: 'Working at height' } })
  await newFinalDocument(member, { enteredMinutes: 30 })
  await phone.open(member)
  await expect(phone.button(/^Recorded hours/)).toContainText('0 of 1 complete')
  await phone.screenshot('home-hours', { height: 1100 })

  await phone.button('Hours').click()
  const row = phone.button(/^김민수/)
  for (const text of ['2/12 h', '17%', '10 h to go', 'Meetings 30 min'])
    await expect(row.getByText(text, { exact: true })).toBeVisible()
  await phone.screenshot('hours')

  const { bytes } = await phone.sharedFile(() => phone.button('Export').click())
  expect((await openWorkbook(bytes)).values).toEqual(
    expect.arrayContaining(['김민수', 'Working at height'])
  )

  await phone.button('Meeting time').click()
  await phone.screenshot('meeting-time')
  await phone.page.getByRole('switch').click()
  await phone.answer('Yes, count them')
  await expect(phone.page.getByRole('switch')).toBeChecked()
  await phone.answer('Close')
  await expect(row).toContainText('2.5/12 h')

  await row.click()
  await phone.button(/^Working at height/).click()
  await phone.button('Reopen').click()
  await phone.answer('Reopen')
  await expect(phone.button('Finalize')).toBeVisible()
  await phone.button('Back').click()
  await expect(phone.text('No training in this half-year')).toBeVisible()
  await phone.button('Back').click()
  await expect(row).toContainText('0.5/12 h')
})

test('a roster is previewed and imported, once, and a CP949 file is refused', async ({
  phone,
  server,
}) => {
  const roster = await xlsxOf({
    명단: [
      ['성수동 현장 근로자 명부'],
      [],
      ['번호', '성  명', '직 종', '소속'],
      [1, '이은주', '사 무 직', '한빛건설'],
      [2, '김민수', '비사무직', '대성토건'],
      [3, '김민수', '비사무직', '삼우철강'],
      [4, 'Nguyễn Văn Đức'],
      [null, '합계', 4],
    ],
  })
  const choose = (name, buffer) =>
    phone.pickFiles(() => phone.button('Choose file').click(), {
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })

  await phone.open(await newSupervisor(server))
  await phone.button('Roster').click()
  await expect(phone.text('Nobody is on the roster yet')).toBeVisible()
  await phone.button('Import').click()
  await choose('명단.csv', Buffer.from('bcbab8ed0ab1e8b9cebcf6', 'hex'))
  await expect(phone.page.getByRole('alert')).toContainText('CSV UTF-8')
  await phone.screenshot('import-refused')

  await choose('명단.xlsx', roster)
  await expect(phone.text('Line 8: no worker’s name (“합계”)')).toBeVisible()
  await phone.screenshot('import-preview', { height: 1100 })
  await phone.page.getByRole('radio', { name: 'Office', exact: true }).click()
  await phone.button('Add 4 workers').click()
  await expect(phone.button(/^Nguyễn Văn Đức Office/)).toBeVisible()
  await phone.screenshot('roster')

  await phone.button('Import').click()
  await choose('명단.xlsx', roster)
  await expect(phone.text('Nobody new to add')).toBeVisible()
  await phone.button('Done').click()
  await expect(phone.button(/Never signed/)).toHaveCount(4)
  await phone.page.getByPlaceholder('Find a worker').fill('삼우')
  await expect(phone.button(/Never signed/)).toHaveText([/^김민수.*삼우철강/])
  expect(await phone.files()).toEqual([])
})

test.describe('in Korean', () => {
  test.use({ language: 'ko' })

  test('namesakes are settled and merged, and a worker is added, edited and marked as left', async ({
    phone,
    server,
  }) => {
    const member = await newSupervisor(server)
    await newWorker(await newManager(member), '박성진')
    await newWorker(member, '김민수', { employer: '대성토건' })
    await newWorker(member, '김민수', { employer: '삼우철강' })
    await newFinalTraining(member, 360)
    async function fromMenu(item) {
      await phone.button('더 보기').click()
      await phone.answer(item)
    }

    await phone.open(member)
    await phone.button('교육시간').click()
    await expect(phone.button(/^확인할 서명 1건/)).toBeVisible()
    await phone.screenshot('hours-flagged')
    await phone.button(/^확인할 서명 1건/).click()
    await expect(phone.button(/^김민수 동명이인/)).toBeVisible()
    await phone.screenshot('flagged')
    await phone.button(/^김민수 동명이인/).click()
    await phone.answer('근로자 고르기')
    await phone.answer(/삼우철강/)
    await expect(phone.text('확인할 서명이 없습니다')).toBeVisible()
    await phone.button('뒤로').click()
    await expect(phone.button(/삼우철강/)).toContainText('6/12시간')

    await phone.button(/대성토건/).click()
    await fromMenu(/^근로자 합치기/)
    await expect(phone.button(/삼우철강/)).toBeVisible()
    await phone.screenshot('merge')
    await phone.answer(/삼우철강/)
    await phone.answer('합치기')
    await expect(phone.text('6/12시간')).toBeVisible()

    await fromMenu(/^정보 수정/)
    await phone.page.getByRole('radio', { name: '사무직', exact: true }).click()
    await phone.screenshot('edit-worker')
    await phone.answer('저장')
    await expect(phone.text('6/6시간')).toBeVisible()

    await fromMenu(/^퇴사 처리/)
    await expect(phone.button('퇴사 취소')).toBeVisible()
    await phone.screenshot('worker-left')
    await phone.button('퇴사 취소').click()
    await expect(phone.button('퇴사 취소')).toBeHidden()
    await phone.button('뒤로').click()
    await expect(phone.text('2명 중 1명 완료')).toBeVisible()

    await phone.button('근로자 명단').click()
    await phone.button('근로자 추가').click()
    await phone.field('이름').fill('박 성진')
    await phone.answer('추가')
    await expect(phone.text('같은 사람인가요?')).toBeVisible()
    await phone.screenshot('same-person')
    await phone.answer(/^박성진/)
    await expect(phone.button(/^박성진.*성수동 현장, 판교 현장/)).toBeVisible()
  })

  test("a manager sees a past half-year's hours from another site, also when expired and offline", async ({
    phone,
    server,
  }) => {
    const supervisor = await newSupervisor(server)
    const manager = await newManager(supervisor)
    const date = addDays(halfYearOf(localDate(server.clock.now(), 'Asia/Seoul')).start, -1)
    await newFinalTraining(supervisor, 90, { date, fields: { topic: '밀폐공간 작업' } })
    await newFinalTraining(manager, 629, { date, fields: { topic: '추락 예방' } })
    server.clock.advance(LIMITS.trialSeconds + 1)

    await phone.open(manager)
    await phone.button('교육시간').click()
    await phone.button(/^반기/).click()
    const half = `${date.slice(0, 4)}년 ${date.endsWith('06-30') ? '상' : '하'}반기`
    await phone.page.getByRole('radio', { name: half }).click()
    await phone.button(/^김민수 11.9\/12시간 99%/).click()
    await expect(phone.button(/^추락 예방/)).toBeVisible()
    await phone.set({ airplane: true })
    await expect(phone.text('다른 현장의 교육')).toBeVisible()
    await expect(phone.button(/다른 현장의 교육|밀폐공간|더 보기/)).toHaveCount(0)
    await phone.screenshot('worker-offline')
  })
})
