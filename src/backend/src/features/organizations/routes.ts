import { createOrganization } from '@musarok/domain/organizations/routes'
import type { Feature } from '../../feature'
import { readAccount } from '../accounts/readAccount'
import { foundOrganization } from './found'

export const organizations: Feature = {
  routes(api, services) {
    api.handle(createOrganization, async ({ actor, body }) => {
      await foundOrganization(services, actor.id, body)
      return readAccount(services, actor.id)
    })
  },
}
