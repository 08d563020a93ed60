import { listDocuments } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'
import {
  edit,
  hazardRow,
  newFilledDraft,
  newFinalDocument,
  seedDocuments,
} from '../../../../../test/support/documents'
import { newDraft, newManager, newSupervisor } from '../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../test/support/server'

const server = await startTestServer()
afterAll(() => server.close())

async function idsOf(member, query) {
  const { items } = await member.call(listDocuments, { query })
  return items.map(({ id }) => id)
}

test.each([undefined, '안전'])(
  'pages neither skip nor repeat while documents arrive (search: %s)',
  async (search) => {
    const supervisor = await newSupervisor(server)
    const { siteId } = await newManager(supervisor)
    await seedDocuments(supervisor, {
      count: 120,
      siteIds: [siteId, siteId, supervisor.siteId],
      transcripts: ['안전하게 합시다'],
    })

    const items = []
    let cursor
    do {
      const page = await supervisor.call(listDocuments, { query: { cursor, search } })
      items.push(...page.items)
      cursor = page.nextCursor
      await newDraft(supervisor, { date: '2099-01-01' })
    } while (cursor)

    const dates = items.map(({ date }) => date)
    expect(new Set(items.map(({ id }) => id)).size).toBe(120)
    expect(dates).toEqual([...dates].sort().reverse())
    expect(dates).toHaveLength(120)
  }
)

test('filters by type, site and month, within what the user may see', async () => {
  const supervisor = await newSupervisor(server)
  const manager = await newManager(supervisor)
  const meeting = await newFilledDraft(supervisor, { date: '2026-12-31' })
  const training = await newFinalDocument(manager, {
    type: 'training',
    date: '2027-01-01',
    fields: { topic: '추락 예방' },
    signers: ['김민수', '王伟'],
  })

  expect((await manager.call(listDocuments, { query: {} })).items).toMatchObject([
    { title: '추락 예방', siteName: '판교 현장', status: 'final', signatureCount: 2 },
  ])
  expect(await idsOf(supervisor, {})).toEqual([training.id, meeting.id])
  expect(await idsOf(supervisor, { type: 'tbm' })).toEqual([meeting.id])
  expect(await idsOf(supervisor, { month: '2026-12' })).toEqual([meeting.id])
  expect(await idsOf(supervisor, { siteId: manager.siteId })).toEqual([training.id])
  expect(await idsOf(supervisor, { search: '추락', month: '2026-12' })).toEqual([])
  expect(await idsOf(await newSupervisor(server), { search: '추락' })).toEqual([])
  await expect(idsOf(manager, { siteId: supervisor.siteId })).rejects.toMatchObject({ status: 404 })
  await expect(idsOf(manager, { cursor: 'x' })).rejects.toMatchObject({ status: 400 })
})

const searcher = await newSupervisor(server)
const searched = await newFilledDraft(searcher, {
  fields: {
    workSummary: "외부비계 해체\n공정률 50% A_1 Worker's scaffolding-inspection",
    riskAssessed: 'yes',
  },
  hazards: [hazardRow('개구부에서 추락', '안전 난간을 설치')],
})
await server.services.db
  .updateTable('documents')
  .set({ transcript: '오늘 아시바 바라시 합니다.' })
  .where('id', '=', searched.id)
  .execute()
await newFilledDraft(searcher, { fields: { workSummary: '장비 계획 500 AB1' } })

test.each([
  '비계',
  '추락',
  '락',
  '추락'.normalize('NFD'),
  ' 해체  개구부 ',
  '아시바 추락',
  '안전난간',
  '외부 비계',
  '%',
  '0%',
  '_',
  'ａ_1',
  "WORKER'S",
  'scaffolding-inspect',
])('search finds %j', async (search) => {
  expect(await idsOf(searcher, { search })).toEqual([searched.id])
})

test.each([
  '감전',
  '추락 감전',
  '5%',
  '추_',
  'yes',
  '\\',
  '!추락',
  "' | '추락",
  'scaffolding-inspector',
])('search does not find %j', async (search) => {
  expect(await idsOf(searcher, { search })).toEqual([])
})

test('any part of any typed text finds its document', async () => {
  const member = await newSupervisor(server)
  let draft = await newDraft(member)
  const character = fc.constantFrom(...'안전난간aZ09 \n%_\\\'"&|!():*<>＇É😀')

  await fc.assert(
    fc.asyncProperty(
      fc.array(character, { maxLength: 40, size: 'max' }),
      fc.nat(20),
      async (text, start) => {
        draft = await edit(member, draft, { fields: { place: text.join('') } })
        expect(await idsOf(member, { search: text.slice(start, start + 24).join('') })).toEqual([
          draft.id,
        ])
      }
    ),
    { numRuns: 40 }
  )
})

test('a form with more words than the index holds is still saved and found', async () => {
  const member = await newSupervisor(server)
  const syllables = fc.integer({ min: 0xac00, max: 0xd7a3 }).map(String.fromCharCode)
  const [place, remarks, topic] = fc.sample(
    fc.string({
      unit: fc.noBias(syllables),
      minLength: LIMITS.fieldLength,
      maxLength: LIMITS.fieldLength,
    }),
    3
  )

  const { id } = await newFilledDraft(member, { fields: { place, remarks, topic } })

  expect(await idsOf(member, { search: place.slice(100, 104) })).toEqual([id])
})
