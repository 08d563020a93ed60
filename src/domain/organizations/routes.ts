import { z } from 'zod'
import { accountSchema } from '../accounts/account'
import { defineRoute } from '../api/route'
import { idSchema } from '../api/schemas'
import { nameSchema } from '../text'
import { timeZoneSchema } from './timeZones'

export const createOrganization = defineRoute({
  method: 'POST',
  path: '/orgs',
  summary: 'Create an organisation with its first site, and start its trial',
  access: 'account',
  body: z.object({ id: idSchema, name: nameSchema, siteName: nameSchema }),
  response: accountSchema,
})

export const updateOrganization = defineRoute({
  method: 'PATCH',
  path: '/orgs/mine',
  summary: "Change the organisation's name or time zone",
  access: 'supervisor',
  body: z.object({ name: nameSchema, timeZone: timeZoneSchema }).partial(),
  response: accountSchema,
})

export const listSuccessors = defineRoute({
  method: 'GET',
  path: '/orgs/mine/successors',
  summary: 'The active managers, one of whom can take over as supervisor',
  access: 'supervisor',
  response: z.array(z.object({ id: idSchema, name: z.string(), siteNames: z.array(z.string()) })),
})

export const handOverRole = defineRoute({
  method: 'PUT',
  path: '/orgs/mine/supervisor',
  summary: 'Make a manager the supervisor. The caller becomes a manager',
  access: 'supervisor',
  worksWhenExpired: true,
  body: z.object({ userId: idSchema }),
  response: accountSchema,
})
