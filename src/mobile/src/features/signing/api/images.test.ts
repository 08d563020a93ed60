import { getSignatureImages } from '@musarok/domain/signing/routes'
import { expect } from 'vitest'
import { test } from '../../../../../../test/support/outbox'
import { sign, submission } from '../../../../../../test/support/signing'
import { signatureImagesOf } from './images'

test('offline, the phone has the same images that the server later gives', async ({
  app,
  member,
  id,
}) => {
  const images = () => signatureImagesOf(app.session, app.outbox.view(id))
  await sign(member, id)
  await app.outbox.documents.refresh(id)
  await images()

  app.setOnline(false)
  app.outbox.addSignature(id, submission({ name: '王伟', signedAt: new Date().toISOString() }))
  app.restart()
  const offline = await images()
  expect(Object.keys(offline)).toHaveLength(2)

  app.setOnline(true)
  await app.drained()
  expect(await member.call(getSignatureImages, { params: { id }, query: {} })).toEqual(offline)
})
