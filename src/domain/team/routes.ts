import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParams, idSchema } from '../api/schemas'
import { nameSchema } from '../text'
import { invitePreviewSchema, inviteSchema, teamSchema } from './team'

export const getTeam = defineRoute({
  method: 'GET',
  path: '/team',
  summary: "The seats, the members, and each site's manager, open invite and meeting of today",
  access: 'supervisor',
  response: teamSchema,
})

export const addSite = defineRoute({
  method: 'POST',
  path: '/sites',
  summary: 'Add a site',
  access: 'supervisor',
  body: z.object({ id: idSchema, name: nameSchema }),
})

export const renameSite = defineRoute({
  method: 'PATCH',
  path: '/sites/:id',
  summary: 'Rename a site',
  access: 'supervisor',
  params: idParams,
  body: z.object({ name: nameSchema }),
})

export const assignSite = defineRoute({
  method: 'PUT',
  path: '/sites/:id/manager',
  summary: 'Give a site to an active member, or to nobody. Its former manager stays active',
  access: 'supervisor',
  params: idParams,
  body: z.object({ userId: idSchema.nullable() }),
})

export const deactivateMember = defineRoute({
  method: 'POST',
  path: '/members/:id/deactivation',
  summary: "End a manager's access, which frees their seat and their sites",
  access: 'supervisor',
  worksWhenExpired: true,
  params: idParams,
})

export const reactivateMember = defineRoute({
  method: 'POST',
  path: '/members/:id/reactivation',
  summary: 'Give a deactivated manager a seat again',
  access: 'supervisor',
  params: idParams,
})

export const createInvite = defineRoute({
  method: 'POST',
  path: '/invites',
  summary: 'Invite a manager to a site. Its earlier invite stops working',
  access: 'supervisor',
  body: z.object({
    id: idSchema,
    siteId: idSchema,
    /** Must name the site's manager, so that nobody is replaced unseen. */
    replaceUserId: idSchema.nullable().default(null),
  }),
  response: inviteSchema,
})

export const withdrawInvite = defineRoute({
  method: 'DELETE',
  path: '/invites/:id',
  summary: 'Withdraw an open invite',
  access: 'supervisor',
  params: idParams,
})

export const previewInvite = defineRoute({
  method: 'GET',
  path: '/invites/by-token/:token',
  summary: 'What an open invite is for. It consumes nothing',
  access: 'public',
  params: z.object({ token: z.string() }),
  response: invitePreviewSchema,
})
