import { z } from 'zod'
import { accountSchema } from '../accounts/account'
import { defineRoute } from '../api/route'
import { idSchema } from '../api/schemas'
import { nameSchema } from '../text'

export const createOrganization = defineRoute({
  method: 'POST',
  path: '/orgs',
  summary: 'Create an organisation with its first site, and start its trial',
  access: 'account',
  body: z.object({ id: idSchema, name: nameSchema, siteName: nameSchema }),
  response: accountSchema,
})
