import { getAccount, signIn, signOut } from '@musarok/domain/accounts/routes'
import { getPhotoImage } from '@musarok/domain/documents/photoRoutes'
import { afterAll, expect, test, vi } from 'vitest'
import { createFakePhone } from '../../../../../test/fakes/device'
import { attachPhoto } from '../../../../../test/support/documents'
import { newDraft, newSupervisor } from '../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../test/support/server'
import { startKeptFiles } from './keptFiles'
import { createSessionStore } from './store'

const server = await startTestServer()
afterAll(() => server.close())

function launch(device, services = []) {
  const store = createSessionStore(device, services)
  const { actions } = store.getState()
  return {
    ...actions,
    state: store.getState,
    session: () => store.getState().current?.session,
    signInAs: async (user) =>
      actions.signIn({ token: user.token, account: await user.call(getAccount) }),
  }
}

async function signedInPhone(services = []) {
  const user = await newSupervisor(server)
  const phone = createFakePhone(server.url)
  const app = launch(phone.launch(), services)
  await app.signInAs(user)
  return { user, phone, app }
}

const change = (user, columns) =>
  server.services.db.updateTable('users').set(columns).where('id', '=', user.id).execute()

test('the app opens on the stored account, and then refreshes it', async () => {
  const { user, phone } = await signedInPhone()
  await change(user, { name: '한지수' })

  const app = launch(phone.launch())
  expect(app.session().account().name).toBe(user.name)
  await expect.poll(() => app.session().account().name).toBe('한지수')
})

test('a keychain that cannot be read signs nobody out', async () => {
  const { user, phone } = await signedInPhone()
  const device = phone.launch()
  const get = vi.spyOn(device.secrets, 'get').mockRejectedValue(new Error('Locked'))
  const app = launch(device)
  await expect(app.session().api.call(getAccount)).rejects.toMatchObject({ code: 'unreachable' })

  get.mockRestore()
  expect(await app.session().api.call(getAccount)).toMatchObject({ id: user.id })
})

test('a token left by a former install is ignored', async () => {
  const { phone } = await signedInPhone()
  phone.storage.clear()
  expect(launch(phone.launch()).session()).toBeUndefined()
})

test('losing access signs out with the reason, and keeps unsent work', async () => {
  const stopped = []
  const service = (name) => () => ({ stop: () => void stopped.push(name) })
  const { user, phone, app } = await signedInPhone([service('outbox'), service('recorder')])
  app.session().storage.set('queue', 'unsent')
  app.session().queryClient.setQueryData(['hours'], 120)

  await change(user, { active: false })
  await app.refreshAccount()

  expect(app.state()).toMatchObject({ current: undefined, signOutReason: 'account_inactive' })
  await expect.poll(() => phone.secrets.size).toBe(0)
  expect(stopped).toEqual(['recorder', 'outbox'])
  expect([...phone.storage.values()]).toEqual(['unsent'])
})

test('a wrong password is refused in the chosen language, and ends no session', async () => {
  const { user, app } = await signedInPhone()
  app.chooseLanguage('ko')
  const attempt = app.session().api.call(signIn, { body: { email: user.email, password: 'wrong' } })
  await expect(attempt).rejects.toThrow('비밀번호')
  expect(app.session()).toBeDefined()
})

test("the next account sees nothing of the last, and survives the last one's 401", async () => {
  const { user, app } = await signedInPhone()
  const former = app.session()
  former.storage.set('queue', 'unsent')
  former.queryClient.setQueryData(['hours'], 120)
  await user.call(signOut)

  const next = await newSupervisor(server)
  await app.signInAs(next)
  await expect(former.api.call(getAccount)).rejects.toMatchObject({ code: 'signed_out' })

  expect(app.session().account().id).toBe(next.id)
  expect(app.session().storage.keys()).toEqual([])
  expect(app.session().queryClient.getQueryData(['hours'])).toBeUndefined()
})

test('signing out right after a launch ends the session on the server too', async () => {
  const { user, phone } = await signedInPhone()
  await launch(phone.launch()).signOut()
  await expect.poll(async () => (await user.send(getAccount)).status).toBe(401)
})

test('an image is fetched once, is there offline, and goes at sign-out', async () => {
  const { user, phone, app } = await signedInPhone()
  const { photos } = await attachPhoto(user, (await newDraft(user)).id)
  const fetchIn = ({ session }) =>
    session().service(startKeptFiles).fetch(getPhotoImage, { id: photos[0].id })

  const [name] = await Promise.all([fetchIn(app), fetchIn(app)])
  expect([...phone.files.keys()]).toEqual([name])

  phone.setOnline(false)
  const reopened = launch(phone.launch())
  expect(await fetchIn(reopened)).toBe(name)

  await reopened.signOut()
  expect(phone.files.size).toBe(0)
})
