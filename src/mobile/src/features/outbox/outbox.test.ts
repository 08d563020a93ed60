import { openSession } from '@musarok/backend/features/accounts/sessions'
import { signOut } from '@musarok/domain/accounts/routes'
import { finalizeDocument, reopenDocument } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { describe, expect, onTestFinished, vi } from 'vitest'
import { draftByAi, edit, hazardRow } from '../../../../../test/support/documents'
import { newManager } from '../../../../../test/support/fixtures'
import { test } from '../../../../../test/support/outbox'
import { queueAudio, queuePhoto } from '../../../../../test/support/phone'
import { sign } from '../../../../../test/support/signing'
import { combine } from './kinds/changes'
import { reviewOf } from './review'

const EDIT = /^PUT \/documents\/.+/

const summary = (workSummary) => ({ fields: { workSummary } })
const editsSent = ({ link }) =>
  link.requests.filter(({ method, url }) => EDIT.test(`${method} ${url}`)).length

/** The next matching request gets no reply until the returned function is called. */
function holdReply(app, pattern) {
  let release
  app.link.failOnce(pattern, { holdUntil: new Promise((resolve) => (release = resolve)) })
  return release
}

async function finalizeElsewhere(member, id) {
  await sign(member, id)
  await member.call(finalizeDocument, { params: { id } })
}

describe('the queue', () => {
  test('text typed offline is there after a kill', async ({ app, id, read }) => {
    app.setOnline(false)
    app.outbox.edit(id, summary('철근 배근'))

    app.restart()
    expect(app.outbox.view(id)).toMatchObject(summary('철근 배근'))
    await expect(app.outbox.flush(id)).rejects.toMatchObject({ code: 'unreachable' })

    app.setOnline(true)
    await app.outbox.flush(id)
    expect(await read(id)).toMatchObject(summary('철근 배근'))
  })

  test('queued audio and photos go after the cache is wiped, and no path is stored', async ({
    app,
    id,
    read,
  }) => {
    app.setOnline(false)
    queueAudio(app, id)
    const photoId = await queuePhoto(app, id)
    const { storage } = app.phone
    for (const key of storage.keys()) if (key.includes('.query.')) storage.delete(key)
    expect([...storage.values()].join()).not.toContain('file://')

    app.restart()
    app.setOnline(true)
    await app.reaches(id, 'sent')

    const sent = { photos: [{ id: photoId }], recordings: [{ state: 'sealed' }] }
    expect(await read(id)).toMatchObject(sent)
  })

  test("a refused item shows the server's reason and stays, and the next one goes", async ({
    app,
    id,
    read,
  }) => {
    await queuePhoto(app, id, Buffer.from('no image'))
    const second = await queuePhoto(app, id)
    await app.drained()
    app.restart()

    expect(app.status(id)).toMatchObject({ phase: 'refused', refusal: { code: 'not_an_image' } })
    expect((await read(id)).photos).toMatchObject([{ id: second }])
    expect(app.outbox.view(id).photos).toMatchObject([{ id: second }])
  })

  test("a request that hangs holds back neither the document's audio nor another document", async ({
    app,
    id,
    member,
  }) => {
    holdReply(app, EDIT)
    app.outbox.edit(id, summary('느린 요청'))
    await app.until(() => editsSent(app) === 1)

    queueAudio(app, id)
    await app.outbox.whenCreated(app.outbox.createDocument({ siteId: member.siteId, type: 'tbm' }))
    await expect.poll(() => app.items().some((item) => item.seal)).toBe(true)

    expect(app.status(id).phase).toBe('sending')
    await app.reaches(id, 'sent')
  })

  test("retries back off, and a captive portal's 200 counts as no answer", async ({ app, id }) => {
    const tries = []
    app.link.fault = () => tries.push(app.phone.now()) && 'portal'
    app.outbox.edit(id, summary('공용 와이파이'))

    await app.until(() => tries.length === 6)

    expect(tries[5] - tries[0]).toBeGreaterThan(0.75 * (1 + 2 + 4 + 8 + 16) * 1000)
    expect(app.status(id).phase).toBe('retrying')
  })

  test("a 401 erases nothing, and B on A's phone sees and sends none of A's work", async ({
    app,
    id,
    member,
    read,
  }) => {
    await app.signIn({ ...member, ...(await openSession(member.server.services, member.id)) })
    await app.session.api.call(signOut)
    app.outbox.documents.remember(await read(id))
    const { name } = queueAudio(app, id)
    app.outbox.edit(id, summary('A의 기록'))
    await app.until(() => !app.session)

    await app.signIn(await newManager(member, { siteId: member.siteId }))
    expect(app.items()).toEqual([])
    expect(app.outbox.view(id)).toBeUndefined()
    expect(app.phone.files.has(name)).toBe(true)
    expect((await read(id)).fields).toEqual({})

    await app.signIn(member)
    await app.outbox.flush(id)
    expect(await read(id)).toMatchObject({
      ...summary('A의 기록'),
      recordings: [{ state: 'sealed' }],
    })
  })

  test('stored items that cannot be read are left as they are, and the rest goes', async ({
    app,
    id,
    member,
  }) => {
    const strange = Object.entries({ torn: '{"version":1,"ki', newer: '{"version":2}' }).map(
      ([name, text]) => [`account.${member.id}.outbox.item.${name}`, text]
    )
    strange.forEach(([key, text]) => app.phone.storage.set(key, text))
    app.outbox.edit(id, summary('그대로'))

    app.restart()
    await app.outbox.flush(id)

    expect(app.outbox.store.getState().unreadable).toBe(2)
    expect([...app.phone.storage]).toEqual(expect.arrayContaining(strange))
  })

  test('on a full disk the user is warned, and the work is still sent', async ({
    app,
    id,
    read,
  }) => {
    const warnings = vi.spyOn(console, 'warn').mockReturnValue()
    onTestFinished(() => warnings.mockRestore())
    app.phone.freeBytes = 0
    app.outbox.edit(id, summary('공간 부족'))
    expect(app.outbox.store.getState().unsaved).toBe(true)

    await app.outbox.flush(id)

    expect(await read(id)).toMatchObject(summary('공간 부족'))
    expect(app.outbox.store.getState().unsaved).toBe(false)
  })

  test('a photo whose reply was lost can still be captioned or removed', async ({
    app,
    id,
    read,
  }) => {
    async function addUnanswered() {
      app.link.failOnce(/^POST \/photos/, 'loseReply')
      const photoId = await queuePhoto(app, id)
      await expect.poll(() => app.status(id).phase).toBe('retrying')
      return photoId
    }
    const kept = await addUnanswered()
    app.outbox.captionPhoto(id, kept, '개구부 덮개')
    await app.outbox.flush(id)
    app.outbox.removePhoto(id, await addUnanswered())
    await app.outbox.flush(id)

    expect((await read(id)).photos).toMatchObject([{ id: kept, caption: '개구부 덮개' }])
    app.setOnline(false)
    expect([...app.phone.files.keys()]).toEqual([await app.outbox.photoFile(kept)])
  })

  test('deleting a document that was never sent leaves nothing anywhere', async ({
    app,
    member,
    read,
  }) => {
    app.setOnline(false)
    const id = app.outbox.createDocument({ siteId: member.siteId, type: 'training' })
    queueAudio(app, id)
    app.outbox.deleteDocument(id)
    app.setOnline(true)
    await app.until(() => app.items().length === 0)

    expect(app.phone.files.size).toBe(0)
    await expect(read(id)).rejects.toMatchObject({ status: 404 })
  })

  test("when a deletion is refused, the document's audio still goes", async ({
    app,
    id,
    member,
    read,
  }) => {
    await finalizeElsewhere(member, id)
    queueAudio(app, id)
    app.outbox.deleteDocument(id)

    await app.until(() => app.items().some((item) => item.seal))

    expect(app.status(id).refusal.code).toBe('document_final')
    expect(await read(id)).toMatchObject({ status: 'final', recordings: [{ state: 'sealed' }] })
  })
})

describe('edits', () => {
  test('keystrokes are saved one by one, and sent together', async ({ app, id, read }) => {
    for (const text of ['ㅂ', '비', '비계']) {
      app.outbox.edit(id, summary(text))
      expect([...app.phone.storage.values()].join()).toContain(`"${text}"`)
    }
    await app.outbox.flush(id)

    expect(editsSent(app)).toBe(1)
    expect(await read(id)).toMatchObject(summary('비계'))
  })

  test('typing on after an edit whose reply was lost is no conflict', async ({ app, id, read }) => {
    holdReply(app, EDIT)
    app.outbox.edit(id, summary('비계\r\n'.normalize('NFD')))
    await app.until(async () => (await read(id)).fields.workSummary)
    app.outbox.edit(id, summary('비계\n해체'))

    app.restart()
    await app.outbox.flush(id)

    expect(await read(id)).toMatchObject(summary('비계\n해체'))
  })

  test('the AI filling a field that is being typed in is no conflict', async ({
    app,
    id,
    member,
    read,
  }) => {
    app.outbox.edit(id, summary('직접 쓴 내용'))
    const said = (text) => [{ text, sentences: [], doubtful: false }]
    await draftByAi(member, id, {
      workSummary: said('AI가 쓴 내용'),
      instructions: said('안전모 착용'),
    })

    await app.outbox.flush(id)

    const fields = { workSummary: '직접 쓴 내용', instructions: '안전모 착용' }
    expect(await read(id)).toMatchObject({ fields })
    expect(app.outbox.view(id)).toMatchObject({ fields })
  })

  test("a hazard that is being typed joins the AI's, and replaces none of them", async ({
    app,
    id,
    member,
    read,
  }) => {
    const blank = hazardRow('')
    app.outbox.edit(id, { hazards: [blank] })
    await app.outbox.flush(id)
    app.setOnline(false)
    app.outbox.edit(id, { hazards: [{ ...blank, hazard: '협' }] })
    await app.until(() => app.items()[0].unanswered)
    app.outbox.edit(id, { hazards: [{ ...blank, hazard: '협착' }] })
    await draftByAi(member, id, {
      hazards: [{ ...hazardRow('추락'), sentences: [0] }],
      sentences: [{ recordingId: id, start: 0, end: 2 }],
    })
    const drafted = (await read(id)).hazards.at(-1)

    app.setOnline(true)
    await app.drained()

    expect(app.status(id).phase).toBe('sent')
    expect((await read(id)).hazards).toMatchObject([
      { id: blank.id, hazard: '협착' },
      { id: drafted.id, hazard: '추락' },
    ])
  })

  test('a slow poll does not undo an edit that overtook it', async ({ app, id }) => {
    const release = holdReply(app, /^GET \/documents/)
    const poll = app.outbox.documents.refresh(id)
    await expect.poll(() => app.link.requests.at(-1).method).toBe('GET')
    app.outbox.edit(id, summary('새 내용'))
    await app.outbox.flush(id)

    release()
    await poll

    expect(app.outbox.view(id)).toMatchObject(summary('새 내용'))
  })

  test('a clash keeps both texts until the user chooses, and other fields merge', async ({
    app,
    id,
    member,
    read,
  }) => {
    const [shared, ours, theirs] = ['추락', '낙하', '감전'].map((name) => hazardRow(name))
    app.outbox.edit(id, { fields: { workSummary: '내 글', place: '2층' }, hazards: [shared, ours] })
    await edit(member, await read(id), { ...summary('남의 글'), hazards: [shared, theirs] })
    await app.drained()
    app.outbox.edit(id, summary('내 글 계속'))

    expect((await read(id)).fields).toEqual({ workSummary: '남의 글', place: '2층' })
    expect(app.outbox.view(id)).toMatchObject(summary('내 글 계속'))
    await expect(app.outbox.flush(id)).rejects.toMatchObject({ code: 'edit_conflict' })

    for (const { edit, theirs } of reviewOf(app.items()).conflicts) {
      app.outbox.overrule(
        edit,
        combine(edit.field, { theirs, mine: edit.change }, () => ours.id)
      )
    }
    await app.outbox.flush(id)
    const both = { ...summary('남의 글\n내 글 계속'), hazards: [shared, theirs, ours] }
    expect(await read(id)).toMatchObject(both)
  })

  test('text that is too long is kept, and goes once it is shortened', async ({
    app,
    id,
    read,
  }) => {
    const tooLong = summary('가'.repeat(LIMITS.fieldLength + 1))
    app.outbox.edit(id, tooLong)
    await expect(app.outbox.flush(id)).rejects.toMatchObject({ code: 'too_long' })
    app.restart()
    expect(app.outbox.view(id)).toMatchObject(tooLong)

    app.outbox.edit(id, summary('가'))
    await app.outbox.flush(id)
    expect(await read(id)).toMatchObject(summary('가'))
  })

  test('text for a document that became final stays out of the form, and goes after Reopen', async ({
    app,
    id,
    member,
    read,
  }) => {
    await finalizeElsewhere(member, id)
    app.outbox.edit(id, summary('늦은 수정'))
    await expect(app.outbox.flush(id)).rejects.toMatchObject({ code: 'document_final' })
    await expect.poll(() => app.outbox.view(id).status).toBe('final')
    expect(app.outbox.view(id).fields).toEqual({})

    await member.call(reopenDocument, { params: { id } })
    app.outbox.retry(id)
    await app.outbox.flush(id)
    expect(await read(id)).toMatchObject(summary('늦은 수정'))
  })
})
