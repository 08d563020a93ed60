import { z } from 'zod'
import type { RouteInput } from '../api/route'
import { matchKey } from '../text'
import type { Account } from './account'
import { passwordSchema } from './credentials'
import type { deleteAccount } from './routes'

export type DeletionConfirmation = RouteInput<typeof deleteAccount>['body']

/** A supervisor agrees to losing the organisation by typing its name. */
export function namesOrganization(typed: string, organization: { name: string }): boolean {
  return matchKey(typed) === matchKey(organization.name)
}

/** What this account must type. A field that it is not asked for is left out of the request. */
export function deletionFormSchema({
  hasPassword,
  membership,
}: Account): z.ZodType<DeletionConfirmation, Required<DeletionConfirmation>> {
  const unasked = z.string().transform(() => undefined)
  return z.object({
    organizationName:
      membership?.role === 'supervisor'
        ? z
            .string()
            .refine(
              (typed) => namesOrganization(typed, membership.organization),
              'organization_name_differs'
            )
        : unasked,
    password: hasPassword ? passwordSchema : unasked,
  })
}
