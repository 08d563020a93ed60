import { randomUUID } from 'node:crypto'
import {
  editDocument,
  finalizeDocument,
  getDocument,
  getEarlierWordings,
} from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { afterAll, describe, expect, test } from 'vitest'
import {
  draftByAi,
  edit,
  hazardRow,
  newFilledDraft,
  newFinalDocument,
} from '../../../../../test/support/documents'
import { newDraft, newManager, newSupervisor } from '../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../test/support/server'
import { sign } from '../../../../../test/support/signing'

const server = await startTestServer()
afterAll(() => server.close())
const supervisor = await newSupervisor(server)
const manager = await newManager(supervisor)
const read = ({ id }) => manager.call(getDocument, { params: { id } })

describe('edits', () => {
  test('different fields merge, whichever revision they were made on', async () => {
    const draft = await newDraft(manager)
    const hazards = [hazardRow('개구부 추락', '덮개 설치')]

    await Promise.all([
      edit(manager, draft, { fields: { workSummary: '비계 해체' } }),
      edit(supervisor, draft, { fields: { instructions: '10시 점검' }, date: '2027-01-04' }),
      edit(manager, draft, { hazards }),
    ])

    expect(await read(draft)).toMatchObject({
      revision: 3,
      date: '2027-01-04',
      hazards,
      fields: { workSummary: '비계 해체', instructions: '10시 점검' },
    })
  })

  test("the same field is refused whole, with the server's values", async () => {
    const draft = await newDraft(manager)
    const theirs = { fields: { place: '정문' }, hazards: [hazardRow('추락')] }
    await edit(supervisor, draft, theirs)
    const mine = { fields: { place: '후문', workName: '타설' }, hazards: [] }

    const refusal = await edit(manager, draft, mine).catch((error) => error)

    expect(refusal).toMatchObject({ status: 409, code: 'edit_conflict' })
    expect(refusal.details).toEqual({ revision: 1, theirs })
    expect((await read(draft)).fields).toEqual(theirs.fields)
    expect(await edit(manager, { ...draft, revision: 1 }, mine)).toMatchObject(mine)
  })

  test('two people who write the same do not conflict', async () => {
    const draft = await newDraft(manager)
    const sources = [{ recordingId: randomUUID(), start: 1, end: 2 }]
    const changes = { fields: { place: '정문' }, hazards: [hazardRow('추락', '', { sources })] }
    await edit(supervisor, draft, changes)

    expect(await edit(manager, draft, changes)).toMatchObject({ revision: 1 })
  })

  test('a repeat changes nothing, also after a later edit and after Finalize', async () => {
    const { id } = await newDraft(manager)
    const body = { editId: randomUUID(), baseRevision: 0, changes: { fields: { place: '정문' } } }
    const repeat = () => manager.call(editDocument, { params: { id }, body })
    await edit(manager, await repeat(), { fields: { place: '후문' } })

    expect(await repeat()).toMatchObject({ revision: 2, fields: { place: '후문' } })
    await sign(manager, id)
    await manager.call(finalizeDocument, { params: { id } })
    expect(await repeat()).toMatchObject({ status: 'final', fields: { place: '후문' } })
  })

  test('a document moves only to a site that the user works on', async () => {
    const draft = await newDraft(manager)
    const move = { siteId: supervisor.siteId }

    await expect(edit(manager, draft, move)).rejects.toMatchObject({ status: 404 })
    expect(await edit(supervisor, draft, move)).toMatchObject({ siteName: '성수동 현장' })
    await expect(read(draft)).rejects.toMatchObject({ status: 404 })
  })

  test('text is stored without NUL, and text past the limit is refused', async () => {
    const draft = await newFilledDraft(manager, { fields: { place: '정\u0000문' } })

    expect(draft.fields.place).toBe('정문')
    await expect(
      edit(manager, draft, { fields: { place: '가'.repeat(LIMITS.fieldLength + 1) } })
    ).rejects.toMatchObject({ code: 'too_long' })
  })
})

describe("the AI's result", () => {
  const source = { recordingId: randomUUID(), start: 3, end: 7 }
  const line = (text) => [{ text, sentences: [0], doubtful: true }]
  const result = (work) => ({
    sentences: [{ ...source, text: '오늘 아시바 바라시 합니다.', doubtful: true }],
    workSummary: line(work),
    instructions: line('10시 점검'),
    hazards: [
      {
        hazard: '비계에서 추락',
        countermeasure: '',
        kind: 'fall',
        sentences: [0],
        doubtful: false,
      },
    ],
  })

  test('fills only what no person has typed, and says where it was said', async () => {
    const draft = await newFilledDraft(manager, { fields: { instructions: '내가 쓴 글' } })

    await draftByAi(manager, draft.id, result('비계 해체'))

    expect(await read(draft)).toMatchObject({
      aiDrafted: true,
      fields: { workSummary: '비계 해체', instructions: '내가 쓴 글' },
      hazards: [{ hazard: '비계에서 추락', sources: [source], actionTaken: '', isKey: false }],
      evidence: [{ field: 'workSummary', text: '비계 해체', sources: [source], doubtful: true }],
    })
  })

  test('refills its own fields, and leaves those that a person has cleared', async () => {
    const draft = await newDraft(manager)
    await draftByAi(manager, draft.id, result('비계 해체'))
    await edit(manager, await read(draft), { fields: { instructions: '' }, hazards: [] })

    await draftByAi(manager, draft.id, result('비계 해체, 자재 반출'))

    expect(await read(draft)).toMatchObject({
      fields: { workSummary: '비계 해체, 자재 반출', instructions: '' },
      hazards: [],
    })
  })

  test('adds spoken hazards beside typed ones, and never undoes what a person did to a row', async () => {
    const sentences = [0, 5, 10].map((start) => ({ ...source, start, end: start + 5, text: '…' }))
    const typed = hazardRow('개구부 추락')
    const { id } = await newFilledDraft(manager, { hazards: [typed] })
    async function hear(...rows) {
      const hazards = rows.map(([hazard, kind, at]) => ({
        ...hazardRow(hazard, '', { kind }),
        sentences: [at],
      }))
      await draftByAi(manager, id, { sentences, hazards })
      return read({ id })
    }

    const first = await hear(['감전', 'electric', 0], ['화재', 'fire', 0], ['끼임', 'caught', 1])
    expect(first.hazards).toMatchObject([
      typed,
      { hazard: '감전' },
      { hazard: '화재' },
      { hazard: '끼임' },
    ])
    const [, , fire, caught] = first.hazards
    const changed = { ...caught, countermeasure: '덮개 설치' }
    await edit(manager, first, { hazards: [typed, fire, changed] })

    const reworded = [
      ['전선 감전', 'electric', 0],
      ['용접 화재', 'fire', 0],
      ['롤러 끼임', 'caught', 1],
      ['자재 낙하', 'struck', 2],
    ]
    const second = await hear(...reworded)
    expect(second.hazards).toMatchObject([
      typed,
      { hazard: '용접 화재' },
      changed,
      { hazard: '자재 낙하' },
    ])
    expect(await hear(...reworded)).toEqual(second)
  })

  test('is not held back by an empty row, and a second time changes nothing', async () => {
    const draft = await newFilledDraft(manager, { hazards: [hazardRow('')] })
    await draftByAi(manager, draft.id, result('비계 해체'))
    const drafted = await read(draft)

    await draftByAi(manager, draft.id, result('비계 해체'))

    expect(drafted.hazards).toMatchObject([{ hazard: '비계에서 추락' }])
    expect(await read(draft)).toEqual(drafted)
  })

  test('gives way to text typed meanwhile, but its hazards are not replaced unseen', async () => {
    const draft = await newDraft(manager)
    await draftByAi(manager, draft.id, result('비계 해체'))
    const typed = { fields: { workSummary: '내가 쓴 글' } }

    expect(await edit(manager, draft, typed)).toMatchObject(typed)
    await expect(edit(manager, draft, { hazards: [hazardRow('감전')] })).rejects.toMatchObject({
      code: 'edit_conflict',
    })
  })

  test('never reaches a final document', async () => {
    const final = await newFinalDocument(manager)
    await draftByAi(manager, final.id, result('비계 해체'))
    expect(await read(final)).toEqual(final)
  })
})

test("a hazard is offered in this site's latest final wording, until it has that wording", async () => {
  const hazard = '비계 해체 중 추락'
  await newFinalDocument(manager, { date: '2027-01-04', hazards: [hazardRow(hazard, '조심')] })
  await newFinalDocument(manager, {
    date: '2027-01-05',
    hazards: [hazardRow(hazard, '안전대 체결')],
  })
  await newFinalDocument(supervisor, {
    date: '2027-01-06',
    hazards: [hazardRow(hazard, '다른 현장')],
  })
  await newFilledDraft(manager, { date: '2027-01-06', hazards: [hazardRow(hazard, '확정 전')] })
  const row = hazardRow('비계 해체 중 추락 위험')
  const draft = await newFilledDraft(manager, {
    hazards: [row, hazardRow('용접 불티 화재', '', { kind: 'fire' })],
  })
  const offered = async () => (await manager.call(getEarlierWordings, { params: draft })).items

  expect(await offered()).toEqual([
    { hazardId: row.id, hazard, countermeasure: '안전대 체결', date: '2027-01-05' },
  ])
  await edit(manager, draft, { hazards: [{ ...row, hazard, countermeasure: '안전대 체결' }] })
  expect(await offered()).toEqual([])
})
