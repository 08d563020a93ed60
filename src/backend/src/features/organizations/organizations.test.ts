import { randomUUID } from 'node:crypto'
import { getAccount } from '@musarok/domain/accounts/routes'
import { getDocument } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { createOrganization, updateOrganization } from '@musarok/domain/organizations/routes'
import { OFFERED_TIME_ZONES, timeZoneSchema } from '@musarok/domain/organizations/timeZones'
import { afterAll, afterEach, expect, test } from 'vitest'
import { newDraft, newSupervisor, newUser } from '../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../test/support/server'

const server = await startTestServer()
afterEach(() => server.clock.reset())
afterAll(() => server.close())

test('creating an organisation starts its trial, and a repeat changes nothing', async () => {
  const user = await newUser(server)
  const body = { id: randomUUID(), name: ' 한빛  건설 ', siteName: 'A동' }

  const account = await user.call(createOrganization, { body })

  expect(account.membership).toMatchObject({
    role: 'supervisor',
    organization: { name: '한빛 건설', subStatus: 'trial' },
    sites: [{ name: 'A동' }],
  })
  expect(await user.call(createOrganization, { body })).toEqual(account)
})

test("a blank name is refused in the user's language", async () => {
  const user = await newUser(server)
  const body = { id: randomUUID(), name: '\u3164', siteName: 'A동' }

  await expect(
    user.call(createOrganization, { body, headers: { 'accept-language': 'ko-KR' } })
  ).rejects.toMatchObject({
    status: 400,
    code: 'name_blank',
    message: expect.stringContaining('이름'),
  })
})

test('records become read-only when the trial ends', async () => {
  const supervisor = await newSupervisor(server)
  const { id } = await newDraft(supervisor)

  server.clock.advance(LIMITS.trialSeconds)

  expect((await supervisor.call(getAccount)).membership.organization.subStatus).toBe('expired')
  await expect(newDraft(supervisor)).rejects.toMatchObject({ code: 'subscription_expired' })
  expect(await supervisor.call(getDocument, { params: { id } })).toMatchObject({ id, number: 1 })
})

test('the supervisor changes the name and the time zone', async () => {
  const supervisor = await newSupervisor(server)
  const body = { name: '한빛이앤씨', timeZone: 'Asia/Kolkata' }
  expect(
    (await supervisor.call(updateOrganization, { body })).membership.organization
  ).toMatchObject(body)

  for (const timeZone of ['+09:00', 'KST', 'Asia/Pangyo', 'Asia/SEOUL']) {
    await expect(supervisor.call(updateOrganization, { body: { timeZone } })).rejects.toMatchObject(
      { code: 'time_zone_unknown' }
    )
  }
})

test('every time zone that the app offers is a valid one', () => {
  const zones = Object.keys(OFFERED_TIME_ZONES)
  expect(zones.filter((zone) => timeZoneSchema.safeParse(zone).success)).toEqual(zones)
})
