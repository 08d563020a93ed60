import {
  createOrganization,
  handOverRole,
  listSuccessors,
  updateOrganization,
} from '@musarok/domain/organizations/routes'
import { worker, type Feature } from '../../feature'
import { readAccount } from '../accounts/readAccount'
import { purgeOrganization, purgeOrganizationJob } from './dissolve'
import { editOrganization } from './edit'
import { foundOrganization } from './found'
import { handOver, readSuccessors } from './handOver'

export const organizations: Feature = {
  routes(api, services) {
    api.handle(createOrganization, async ({ actor, body }) => {
      await foundOrganization(services, actor.id, body)
      return readAccount(services, actor.id)
    })
    api.handle(updateOrganization, async ({ actor, body }) => {
      await editOrganization(services, actor, body)
      return readAccount(services, actor.id)
    })
    api.handle(listSuccessors, ({ actor }) => readSuccessors(services, actor))
    api.handle(handOverRole, async ({ actor, body }) => {
      await handOver(services, actor, body.userId)
      return readAccount(services, actor.id)
    })
  },
  workers: [worker(purgeOrganizationJob, purgeOrganization)],
}
