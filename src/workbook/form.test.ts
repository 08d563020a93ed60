import { LIMITS } from '@musarok/domain/limits'
import fc from 'fast-check'
import { XMLValidator } from 'fast-xml-parser'
import sharp from 'sharp'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { crewNames, hazards, openWorkbook, printing } from '../../test/support/forms'
import { writeForm } from './form'
import { PAGE } from './layout/paper'

afterEach(() => vi.unstubAllEnvs())

async function print(options) {
  const { name, bytes } = await writeForm(printing(options))
  return { name, ...(await openWorkbook(bytes)) }
}

const photo = async (width, height) => ({
  image: await sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer(),
})

function pageHeights({ sheets, xml }, index = 0) {
  const breaks = [...xml(`xl/worksheets/sheet${index + 1}.xml`).matchAll(/<brk id="(\d+)"/g)].map(
    ([, row]) => Number(row)
  )
  const heights = [0]
  sheets[index].eachRow({ includeEmpty: true }, (row) => {
    expect(row.height).toBeLessThanOrEqual(409)
    heights[heights.length - 1] += row.height
    if (breaks.includes(row.number)) heights.push(0)
  })
  return heights
}

const TEXT_FIELDS = {
  tbm: [
    'workName',
    'leaderTeam',
    'leaderPosition',
    'leaderName',
    'dailyInspection',
    'closingMeeting',
  ],
  training: ['topic', 'instructor', 'instructorPosition', 'remarks'],
}

describe.each([
  ['tbm', 'ko'],
  ['tbm', 'en'],
  ['training', 'ko'],
  ['training', 'en'],
])('the %s form in %s', (type, language) => {
  test('shows every field, hazard, signer and suggestion on one page of A4', async () => {
    const names = [...TEXT_FIELDS[type], 'workSummary', 'instructions', 'place']
    const fields = Object.fromEntries(names.map((name, index) => [name, `값${index}`]))
    const form = await print({
      type,
      language,
      fields: { ...fields, workerOpinions: '물 부족' },
      hazards: hazards({ hazard: '개구부', countermeasure: '덮개 고정' }),
      signers: ['김민수', { name: '박성진', method: 'managerPhone', suggestion: '조명 보강' }],
    })

    expect(form.values).toEqual(
      expect.arrayContaining([
        ...Object.values(fields),
        ...['개구부', '덮개 고정', '김민수', '박성진', '물 부족\n조명 보강 (박성진)', 'QR\n07:06'],
        language === 'ko' ? '대면\n07:06' : 'Phone\n07:06',
      ])
    )
    expect(form.text).toContain('07:00 ~ 07:10')
    expect(form.images('png')).toHaveLength(2)
    expect(form.sheets).toMatchObject([{ pageSetup: { paperSize: 9, fitToHeight: 1 } }])
  })
})

test('only a ticked box is filled, and the headcount adds up', async () => {
  expect((await print({ hazards: hazards({ hazard: '개구부' }) })).text).not.toContain('■')
  expect((await print({ fields: { riskAssessed: 'no' } })).text).toContain('□ 예   ■ 아니오')
  const { text } = await print({
    type: 'training',
    enteredMinutes: 120,
    fields: { expectedHeadcount: '3' },
  })
  expect(text).toContain('대상자\n3명\n실시자\n1명\n미실시자\n2명')
  expect(text).toMatch(/07:00 ~\n교육시간\n120분\n.*\n■ 정기교육/)
})

test('no time is stated for an imported file, or for a recording of another day', async () => {
  const recordings = [{ ...printing().form.recordings[0], isImported: true }]
  expect((await print({ recordings })).values).toContain('2027년 1월 5일 (화)')
  expect((await print({ date: '2027-01-04' })).values).toContain('2027년 1월 4일 (월)')
})

test('a typed time stands in place of the recorded one', async () => {
  const { values } = await print({ fields: { timeOfDay: '13:00 ~ 15:00' } })
  expect(values).toContain('2027년 1월 5일 (화) 13:00 ~ 15:00')
})

test("users' text stays readable text", async () => {
  const signers = [
    '김민수',
    '王伟',
    'Nguyễn Văn Đức',
    'สมชาย',
    '=1+1',
    '007',
    '<b>&amp;',
    '_x0041_',
  ]
  const helmets = `a${'👷'.repeat(9000)}`
  const { values, text, xml } = await print({
    signers,
    fields: { place: 'A\uFFFE\uFFFF\u0000B', workSummary: helmets },
  })

  expect(values).toEqual(expect.arrayContaining([...signers, 'AB']))
  expect(text.match(/👷/gu)).toHaveLength(9000)
  expect(xml('xl/worksheets/sheet1.xml')).not.toContain('<f>')
  expect(XMLValidator.validate(xml('xl/sharedStrings.xml'))).toBe(true)
})

test.each(['Asia/Seoul', 'America/Los_Angeles'])(
  'a phone in %s prints the same date',
  async (zone) => {
    vi.stubEnv('TZ', zone)
    const { name, text } = await print({ date: '2027-01-01' })
    expect(text).toContain('2027년 1월 1일 (금)')
    expect(name).toMatch(/^2027-01-01_/)
  }
)

test('the margins name the revision, and stay within what Excel opens', async () => {
  const { sheets } = await print({
    language: 'en',
    siteName: '&'.repeat(LIMITS.nameLength),
    aiDrafted: true,
    changedAfterFinal: true,
  })
  const { oddHeader, oddFooter } = sheets[0].headerFooter

  expect(oddHeader).toContain('&&'.repeat(LIMITS.nameLength))
  for (const mark of [
    'No. 128',
    'Revision 1',
    '7c1e94b0a35f',
    'AI drafted',
    'Changed after',
    '&P / &N',
  ])
    expect(oddFooter).toContain(mark)
  expect(Math.max(oddHeader.length, oddFooter.length)).toBeLessThanOrEqual(255)
})

test('a draft says so in its name, on its face and in its footer', async () => {
  const { name, text, sheets } = await print({
    finalization: null,
    number: null,
    siteName: 'A동/B동',
  })
  expect(name).toBe('2027-01-05_TBM 회의록_A동-B동_초안.xlsx')
  expect(text).toContain('확정되지 않은 문서')
  expect(sheets[0].headerFooter.oddFooter).toMatch(/"초안&R/)
})

test('15 lines of a hazard get the height of 15 lines', async () => {
  const hazard = Array.from({ length: 15 }, (_, line) => `위험 ${line}`).join('\n')
  const { cells, sheets } = await print({ hazards: hazards({ hazard }) })
  const { row, font } = cells.find(({ value }) => value === hazard)
  expect(sheets[0].getRow(row).height).toBeGreaterThan(15 * font.size * 1.4)
})

test('text of any length is printed whole, on pages that fit', async () => {
  const lengths = fc.integer({ min: 3000, max: LIMITS.fieldLength / 2 })
  await fc.assert(
    fc.asyncProperty(
      lengths,
      fc.constantFrom('', ' ', '\n'),
      fc.constantFrom('workSummary', 'instructions', 'place'),
      async (length, gap, field) => {
        const form = await print({ fields: { [field]: `뷁${gap}`.repeat(length) } })
        expect(form.text.match(/뷁/g)).toHaveLength(length)
        expect(Math.max(...pageHeights(form))).toBeLessThanOrEqual(PAGE.height * 1.01)
      }
    ),
    { numRuns: 8 }
  )
})

test('200 signers each have their own signature beside their name, under a head on every page', async () => {
  const given = printing({ signers: crewNames(200) })
  const form = await openWorkbook((await writeForm(given)).bytes)
  const [sheet] = form.sheets

  const drawn = sheet
    .getImages()
    .map(({ imageId, range: { tl } }) => [
      sheet.getCell(tl.nativeRow + 1, tl.nativeCol).value,
      sheet.workbook.getImage(imageId).buffer.toString('base64'),
    ])
  expect(drawn).toEqual(
    given.form.signatures.map(({ id, name }) => [
      name,
      Buffer.from(given.images[id]).toString('base64'),
    ])
  )
  expect(form.values.filter((value) => value === '참석자 확인 (200명)')).toHaveLength(
    pageHeights(form).length
  )
})

test('photos keep their proportions, two to a page, in frames that a phone can preview', async () => {
  const form = await print({
    photos: await Promise.all([photo(160, 120), photo(90, 160), photo(160, 20)]),
  })

  const ratios = form.sheets[1].getImages().map(({ range: { ext } }) => ext.width / ext.height)
  expect(ratios).toEqual([4 / 3, 9 / 16, 8].map((ratio) => expect.closeTo(ratio)))
  expect(pageHeights(form, 1)).toHaveLength(2)
  const sizes = (tag) =>
    [...form.xml('xl/drawings/drawing2.xml').matchAll(new RegExp(`<${tag} cx="(\\d+)"`, 'g'))].map(
      ([, width]) => Number(width)
    )
  expect(sizes('a:ext')).toEqual(sizes('xdr:ext').map((width) => expect.closeTo(width, -1)))
})

test('a form with a missing image is not written', async () => {
  await expect(writeForm({ ...printing(), images: {} })).rejects.toThrow('is missing')
})
