import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import { rosterRowSchema } from '@musarok/domain/workers/roster'
import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import Papa from 'papaparse'
import { describe, expect, test } from 'vitest'
import { xlsxOf } from '../../../../../../test/support/workers'
import { readRosterFile } from './readFile'

const SHEET = 'xl/worksheets/sheet1.xml'
const HEADER = ['성명', '직종', '소속']
const LINES = [
  ['김민수', '사무직', '대성'],
  ['이영호', '비사무직', '대성'],
]
const CLEAN = [
  { name: '김민수', jobType: 'office', employer: '대성' },
  { name: '이영호', jobType: 'nonOffice', employer: '대성' },
]

const read = async (file) => readRosterFile(Buffer.from(await file))
const rowsOf = async (file) => (await read(file)).rows

/** A clean workbook whose sheet has been rewritten. */
async function withSheet(change: (xml: string) => string) {
  const parts = unzipSync(await xlsxOf({ 명단: [HEADER, ...LINES] }))
  return Buffer.from(
    zipSync({ ...parts, [SHEET]: strToU8(change(strFromU8(parts[SHEET]))) }, { level: 1 })
  )
}

describe('reads like a clean file', () => {
  test.each(
    Object.entries({
      'a title, a byte order mark and empty rows':
        '\ufeff근로자 명부\r\n\r\n성명,직종,소속\r\n,,\r\n김민수,사무직,대성\n이영호,비사무직,대성\r\n',
      'semicolons under a title with commas':
        '명부, 1월, 성수동\n이름;직종;업체명\n김민수;사무직;대성\n이영호;비사무직;대성',
      'tabs and spaced words':
        '성  명\t직 종\t소 속\n김민수\t사 무 직\t대성\n 이영호 \t비\u3000사무직\t대성',
      English: 'Company, Full Name, Job type\n대성, "김민수", OFFICE\n대성, "이영호", non-office',
      'trades beside the job type':
        '성명(필수),직종,구분,소속\n김민수,공무,사무직,대성\n이영호,철근공,현장직,〃',
      'a yes-or-no column':
        '성명,성명(영문),직종,사무직 여부,소속\n김민수,Kim,공무,O,대성\n이영호,Lee,목수,X,대성',
      "an author's name in the title":
        '작성자,성명,오태식\n현장,성수동,\n성명,직종,소속\n김민수,사무직,대성\n이영호,비사무직,대성',
      'a header on each page':
        '성명,직종,소속\n김민수,사무직,대성\n소속,성명,직종\n대성,이영호,비사무직',
      'two tables side by side':
        'No,성명,직종,소속,No,성명,직종,소속\n1,김민수,사무직,대성,3,이영호,비사무직,대성\n2,,,,4,,,',
    })
  )('%s', async (_, file) => {
    expect(await rowsOf(file)).toEqual(CLEAN)
  })

  test('totals and notes, which are reported', async () => {
    const notes = [
      '소 계',
      '합계: 2명',
      '총 2명',
      '2',
      '- 이하 여백 -',
      '※ 퇴사자 제외',
      '2027년 1월 4일',
    ]
    const { rows, skipped } = await read([HEADER, ...LINES, ...notes, ',비사무직,'].join('\n'))
    expect(rows).toEqual(CLEAN)
    expect(skipped.map(({ text }) => text)).toEqual([...notes, '비사무직'])
    expect(skipped[0]).toMatchObject({ line: 4, reason: 'noName' })
  })

  test('a marked name is no note when its line gives a job type', async () => {
    expect(await rowsOf('성명,직종\n*김민수,사무직\n*표시는 반장')).toMatchObject([
      { name: '*김민수' },
    ])
  })

  test('rich text, formulas, links and merged cells', async () => {
    const rows = [
      ['근로자 명부'],
      HEADER,
      [],
      [{ richText: [{ text: '김' }, { text: '민수', font: { bold: true } }] }, '사무직', '대성'],
      [null, null, null, '010-0000-0000'],
      [
        { text: '이영호', hyperlink: 'mailto:lee@example.com' },
        { formula: '"비"&B4', result: '비사무직' },
      ],
      ['철근 작업반'],
      [{ formula: 'COUNTA(A4:A6)', result: 2 }],
    ]
    const file = xlsxOf({ 명단: rows }, ({ worksheets: [sheet] }) => {
      for (const range of ['A1:C1', 'A2:A3', 'A4:A5', 'C4:C6', 'A7:C7']) sheet.mergeCells(range)
    })
    expect(await rowsOf(file)).toEqual(CLEAN)
  })

  test('prefixed XML with a validated column, and no cell addresses', async () => {
    const validation = '<dataValidations><dataValidation sqref="A1:XFD1048576"/></dataValidations>'
    const file = withSheet((xml) =>
      xml
        .replace('</sheetData>', `$&${validation}`)
        .replace(/ r="\w+"/g, '')
        .replace(/<(\/?)(?=\w)/g, '<$1x:')
    )
    expect(await rowsOf(file)).toEqual(CLEAN)
  })

  test('several sheets, where a repeat is one person and namesakes on a sheet are two', async () => {
    const sheets = {
      표지: [['근로자 명부']],
      '1월': [HEADER, LINES[0]],
      '2월': [HEADER, ...LINES, LINES[1]],
      숨김: [HEADER, ['박성진']],
    }
    const { rows, skipped } = await read(
      xlsxOf(sheets, ({ worksheets }) => (worksheets[3].state = 'hidden'))
    )
    expect(rows).toEqual([...CLEAN, CLEAN[1]])
    expect(skipped).toMatchObject([
      { sheet: '표지', reason: 'noHeader' },
      { sheet: '2월', line: 2, text: '김민수', reason: 'repeated' },
    ])
  })

  test('a log beside the roster, with a line for each worker and day', async () => {
    const log = ['1/4', '1/5'].flatMap((day) => CLEAN.map(({ name }) => [name, day]))
    expect(
      await rowsOf(xlsxOf({ 명단: [HEADER, ...LINES], 내역: [['성명', '일자'], ...log] }))
    ).toEqual(CLEAN)
  })

  test('any roster, in any layout, as CSV and as .xlsx', async () => {
    const name = fc.oneof(
      fc.stringMatching(/^[김이박계소][가-깋]{1,3}$/),
      fc.constantFrom(
        'Nguyễn Văn Đức',
        '王伟',
        'สมชาย',
        'Kim, Min-su',
        'Jo "JJ" O\'Neil',
        '=A1+B1',
        '김민수2'
      )
    )
    const worker = fc.record({
      name,
      jobType: fc.constantFrom('office', 'nonOffice', null),
      employer: fc.constantFrom('', '(주)대성', 'A;B|C & <D>'),
    })
    const layout = fc.record({
      columns: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      gap: fc.constantFrom('', ' ', '\u00a0', '\u3000', '\n'),
      title: fc.subarray([['근로자 명부'], [], ['현장: 성수동; 1월']]),
      between: fc.subarray([[], ['', ' ']]),
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n'),
      quotes: fc.boolean(),
    })
    await fc.assert(
      fc.asyncProperty(fc.array(worker, { minLength: 1 }), layout, async (workers, style) => {
        const spaced = (word = '') => [...word].join(style.gap)
        const lineOf = (...cells) => style.columns.map((column) => cells[column])
        const words = { office: '사무직', nonOffice: '비사무직' }
        const table = [
          ...style.title,
          lineOf(...['번호', ...HEADER].map(spaced)),
          ...workers.flatMap((each, n) => [
            lineOf(n + 1, each.name, spaced(words[each.jobType]), each.employer),
            ...style.between,
          ]),
          lineOf('', spaced('합계'), `${workers.length}명`, ''),
        ]
        expect(await rowsOf(Papa.unparse(table, { ...style, columns: undefined }))).toEqual(workers)
        expect(await rowsOf(xlsxOf({ 명단: table }))).toEqual(workers)
      }),
      { numRuns: 40 }
    )
  })
})

describe('refuses', () => {
  const refusalOf = (file) => read(file).then(expect.unreachable, (error) => error)

  test.each([
    ['CP949', Buffer.from('bcbab8ed0ab1e8b9cebcf6', 'hex'), 'roster_not_utf8'],
    ['UTF-16', Buffer.from('\ufeff성명\n김민수', 'utf16le'), 'roster_not_utf8'],
    ['an old .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'roster_old_format'],
    ['a web page called .xls', '<html><table><tr><td>성명', 'roster_old_format'],
    ['a zip of something else', zipSync({ 'a.txt': strToU8('성명') }), 'roster_damaged'],
    ['an empty file', '', 'roster_no_header'],
    ['names with no header', '김민수,사무직', 'roster_no_header'],
    ['a header alone', '성명,직종\n', 'roster_empty'],
    [
      'a second column of names',
      '성명,직종,관계,성명\n김민수,사무직,처,이미경',
      'roster_names_unclear',
      1,
    ],
    ['a name in two columns', '성,이름\n김,민수', 'roster_names_unclear', 1],
    [
      'an unknown job type',
      '명부\n성명,직종\n김민수,사무직\n이영호,관리직',
      'roster_job_type_unknown',
      4,
    ],
    ['an open quotation mark', '성명\n"김민수\n이영호', 'roster_line_broken', 2],
    ['a stray comma', 'Name,Company\nKim, Minsu,Daesung', 'roster_line_broken', 2],
    ['markup in a name', '성명\n<b>김민수</b>', 'roster_cell_garbled', 2],
    ['lost characters', '성명\n김민수\n???', 'roster_cell_garbled', 3],
    ['text that was garbled earlier', 'Name\n±è¹Î¼ö', 'roster_cell_garbled', 2],
    ['a long name', `성명\n${'가'.repeat(LIMITS.nameLength + 1)}`, 'roster_cell_too_long', 2],
    [
      'too many workers',
      `성명\n${'김민수\n'.repeat(LIMITS.rosterWorkers + 1)}`,
      'roster_too_long',
      5_002,
    ],
    ['a million lines', `성명\n${'김\n'.repeat(1e6)}`, 'roster_too_long', 20_001],
    ['a million cells', `성명\n${','.repeat(1e6)}`, 'roster_too_heavy'],
  ])('%s', async (_, file, code, line = undefined) => {
    const refusal = await refusalOf(file)
    expect([refusal.code, refusal.details?.line]).toEqual([code, line])
  })

  test.each([{ error: '#REF!' }, { formula: 'Z9' }])(
    'a formula that gives no name: %o',
    async (cell) => {
      const { message } = await refusalOf(xlsxOf({ 표지: [], 명단: [HEADER, [cell]] }))
      expect(message).toMatch(/^\[명단\] Line 2: “#.*” is garbled, or is a formula with no result/)
    }
  )

  test('a zip bomb, whether or not it tells its size, and a merge of the whole sheet', async () => {
    const bomb = await withSheet((xml) => xml + ' '.repeat(LIMITS.rosterUnpackedBytes))
    expect((await refusalOf(bomb)).code).toBe('roster_too_heavy')

    // In the zip's directory, the size stands 22 bytes before the name.
    bomb.writeUInt32LE(5_000, bomb.lastIndexOf(SHEET) - 22)
    expect((await refusalOf(bomb)).code).toBe('roster_damaged')

    const merged = withSheet((xml) =>
      xml.replace('</sheetData>', '$&<mergeCell ref="A1:XFD1048576"/>')
    )
    expect((await refusalOf(merged)).code).toBe('roster_too_heavy')
  })

  test('a damaged workbook, unless it still gives the same workers', async () => {
    const file = await xlsxOf({ 명단: [HEADER, ...LINES] })
    await fc.assert(
      fc.asyncProperty(
        fc.nat(file.length - 1),
        fc.nat(255),
        fc.boolean(),
        async (at, byte, isCut) => {
          const damaged = isCut ? file.subarray(0, at) : Buffer.from(file).fill(byte, at, at + 1)
          const result = await rowsOf(damaged).catch((error) => error)
          if (!(result instanceof Refusal)) expect(result).toEqual(CLEAN)
        }
      )
    )
  })

  test('any text, unless it gives rows that can be stored as they are', async () => {
    const piece = fc.oneof(
      fc.constantFrom(',', '\n', '"', ' ', '사무직', '\u3164'),
      fc.string({ unit: 'binary', maxLength: 3 })
    )
    await fc.assert(
      fc.asyncProperty(fc.array(piece), async (pieces) => {
        const result = await rowsOf(`성명,소속\n${pieces.join('')}`).catch((error) => error)
        if (!(result instanceof Refusal))
          expect(rosterRowSchema.array().parse(result)).toEqual(result)
      }),
      { numRuns: 1_000 }
    )
  })
})
