import { deleteDocument, listDocuments } from '@musarok/domain/documents/routes'
import fc from 'fast-check'
import { expect } from 'vitest'
import { newFilledDraft } from '../../../../../../test/support/documents'
import { test } from '../../../../../../test/support/outbox'
import { queueAudio } from '../../../../../../test/support/phone'
import { listKey } from './cache'
import { heldRows, withUnsentRows } from './rows'
import { newestFirst, withRow } from './summaries'

async function loadList({ session: { api, queryClient }, outbox }, query = {}) {
  const { pages } = await queryClient.fetchInfiniteQuery({
    queryKey: listKey(query),
    queryFn: () => api.call(listDocuments, { query }),
    initialPageParam: null,
  })
  await outbox.documents.keepRecent(pages[0].items)
}

function titlesOffline({ session, outbox: { documents }, items }, filter = {}) {
  const sources = { documents, items: items(), account: session.account() }
  return withUnsentRows(heldRows(documents, filter), filter, sources).map(({ title }) => title)
}

test('after a restart offline, recent documents open, and filters and search work', async ({
  app,
  member,
}) => {
  const fields = { topic: '화재 교육', remarks: '소화기 점검' }
  const training = await newFilledDraft(member, { type: 'training', date: '2026-11-02', fields })
  await newFilledDraft(member, { date: '2026-12-01', fields: { workName: '터파기' } })
  await loadList(app)
  app.setOnline(false)
  const own = app.outbox.createDocument({ siteId: member.siteId, type: 'tbm' })
  app.outbox.edit(own, { date: '2026-12-02', fields: { workName: '되메우기' } })

  app.restart()

  expect(app.outbox.view(training.id)).toEqual(training)
  expect(titlesOffline(app)).toEqual(['되메우기', '터파기', '화재 교육'])
  expect(titlesOffline(app, { type: 'tbm', month: '2026-12' })).toEqual(['되메우기', '터파기'])
  expect(titlesOffline(app, { search: '점검 소화기' })).toEqual(['화재 교육'])

  app.outbox.deleteDocument(training.id)
  expect(titlesOffline(app, { type: 'training' })).toEqual([])
})

test('a document that was just sent is in the saved list before that is fetched again', async ({
  app,
  member,
}) => {
  await loadList(app, { type: 'tbm' })
  const ids = ['tbm', 'training'].map((type) =>
    app.outbox.createDocument({ siteId: member.siteId, type })
  )
  await app.drained()

  const { pages } = app.session.queryClient.getQueryData(listKey({ type: 'tbm' }))
  expect(pages[0].items).toMatchObject([{ id: ids[0] }])
})

test('a document that was deleted elsewhere is listed for as long as it has unsent work', async ({
  app,
  id,
  member,
}) => {
  await member.call(deleteDocument, { params: { id } })
  queueAudio(app, id)
  await app.until(() => app.status(id).refusal && !app.outbox.view(id))
  expect(titlesOffline(app)).toHaveLength(1)

  app.outbox.discard(app.items()[0])
  expect(titlesOffline(app)).toEqual([])
})

test('a row put into loaded pages keeps them in order, with no repeat', () => {
  const row = fc.record({
    id: fc.constantFrom(...'abcdefgh'),
    date: fc.constantFrom('2027-01-01', '2027-01-02', '2027-01-03'),
    createdAt: fc.constantFrom('07:00', '08:00'),
  })
  fc.assert(
    fc.property(fc.uniqueArray(row, { selector: ({ id }) => id }), row, (rows, added) => {
      rows.sort(newestFirst)
      const pages = [
        { items: rows.slice(0, 3), nextCursor: 'more' },
        { items: rows.slice(3), nextCursor: null },
      ]
      const expected = [...rows.filter(({ id }) => id !== added.id), added].sort(newestFirst)
      expect(withRow(pages, added).flatMap(({ items }) => items)).toEqual(expected)
    })
  )
})
