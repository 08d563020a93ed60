import type { Role } from '@musarok/domain/accounts/account'
import type { Language } from '@musarok/domain/language'
import type { SubscriptionStatus } from '@musarok/domain/subscription/status'
import type { Generated, Selectable } from 'kysely'

export type CodePurpose = 'signUp' | 'reset'
export type OrganizationRow = Selectable<AccountTables['organizations']>

export interface AccountTables {
  organizations: {
    id: string
    name: string
    timeZone: string
    seatsPaid: number
    seatsPending: number | null
    /** As last stored. `statusAt` gives the one that holds now. */
    subStatus: SubscriptionStatus
    trialEndsAt: Date
    nextBillingAt: Date | null
    accessEndsAt: Date
    countsMeetingTime: Generated<boolean>
    createdAt: Date
  }
  users: {
    id: Generated<string>
    orgId: string | null
    role: Generated<Role>
    name: string
    email: string | null
    authSubject: string
    passwordHash: string | null
    language: Language
    active: Generated<boolean>
    createdAt: Date
  }
  sessions: { tokenHash: string; userId: string; usedAt: Date }
  mailedCodes: {
    email: string
    purpose: CodePurpose
    codeHash: string
    tries: Generated<number>
    expiresAt: Date
  }
  kakaoTickets: {
    ticketHash: string
    secretHash: string
    kakaoId: string
    name: string | null
    email: string | null
    expiresAt: Date
  }
  sites: {
    id: Generated<string>
    orgId: string
    name: string
    managerId: string | null
    spokenLanguage: Generated<Language>
    createdAt: Date
  }
}
