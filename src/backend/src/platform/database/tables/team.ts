import type { Generated, Selectable } from 'kysely'

export type InviteRow = Selectable<TeamTables['invites']>

export interface TeamTables {
  invites: {
    id: string
    orgId: string
    siteId: string
    token: string
    replaceUserId: string | null
    /** As last stored. An open one has also expired once `expiresAt` has passed. */
    status: Generated<'open' | 'used' | 'expired'>
    usedBy: string | null
    expiresAt: Date
  }
}
