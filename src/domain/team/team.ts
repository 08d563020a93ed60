import { z } from 'zod'
import { roleSchema } from '../accounts/account'
import { idSchema } from '../api/schemas'
import { instantSchema } from '../calendar'
import { documentStatusSchema } from '../documents/document'
import { hasFreeSeat, seatsSchema } from '../subscription/seats'

export const inviteSchema = z.object({ id: idSchema, url: z.string(), expiresAt: instantSchema })
export type Invite = z.infer<typeof inviteSchema>

export const invitePreviewSchema = z.object({
  organizationName: z.string(),
  siteName: z.string(),
  expiresAt: instantSchema,
})
export type InvitePreview = z.infer<typeof invitePreviewSchema>

const teamSiteSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Always an active member. */
  managerId: idSchema.nullable(),
  invite: inviteSchema.nullable(),
  todaysMeeting: z.object({ id: idSchema, status: documentStatusSchema }).nullable(),
  /** Recordings of which the end is still on a phone. */
  unsealedRecordings: z.number(),
})
export type TeamSite = z.infer<typeof teamSiteSchema>

const teamMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  role: roleSchema,
  active: z.boolean(),
})
export type TeamMember = z.infer<typeof teamMemberSchema>

export const teamSchema = seatsSchema.extend({
  sites: z.array(teamSiteSchema),
  members: z.array(teamMemberSchema),
})
export type Team = z.infer<typeof teamSchema>

export function activeManagers({ members }: Team): TeamMember[] {
  return members.filter(({ role, active }) => active && role === 'manager')
}

export function managerOf({ members }: Team, site: TeamSite): TeamMember | undefined {
  return members.find(({ id }) => id === site.managerId)
}

export function sitesOf({ sites }: Team, member: TeamMember): TeamSite[] {
  return sites.filter(({ managerId }) => managerId === member.id)
}

/** A replaced manager is deactivated and leaves their seat to the new one. A supervisor stays. */
export function leavesWhenReplaced(manager: Pick<TeamMember, 'role'> | undefined): boolean {
  return manager?.role === 'manager'
}

export function hasSeatForInvite(team: Team, site: TeamSite): boolean {
  return leavesWhenReplaced(managerOf(team, site)) || hasFreeSeat(team)
}
