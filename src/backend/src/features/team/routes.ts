import * as routes from '@musarok/domain/team/routes'
import type { Feature } from '../../feature'
import { readPreview } from './acceptInvite'
import { openInvite, withdraw } from './invites'
import { deactivate, reactivate } from './members'
import { readTeam } from './read'
import { add, assign, rename } from './sites'

export const team: Feature = {
  routes(api, services) {
    api.handle(routes.getTeam, ({ actor }) => readTeam(services, actor))

    api.handle(routes.addSite, ({ actor, body }) => add(services, actor, body))
    api.handle(routes.renameSite, ({ actor, params, body }) =>
      rename(services, actor, { ...params, ...body })
    )
    api.handle(routes.assignSite, ({ actor, params, body }) =>
      assign(services, actor, params.id, body.userId)
    )

    api.handle(routes.deactivateMember, ({ actor, params }) =>
      deactivate(services, actor, params.id)
    )
    api.handle(routes.reactivateMember, ({ actor, params }) =>
      reactivate(services, actor, params.id)
    )

    api.handle(routes.createInvite, ({ actor, body }) => openInvite(services, actor, body))
    api.handle(routes.withdrawInvite, ({ actor, params }) => withdraw(services, actor, params.id))
    api.handle(routes.previewInvite, ({ params, request }) =>
      readPreview(services, { ...params, address: request.ip })
    )
  },
}
