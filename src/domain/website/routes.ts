import { z } from 'zod'
import { defineRoute } from '../api/route'

const setting = z.string().optional()

const serviceInfoSchema = z.object({
  hasKakao: z.boolean(),
  /** Audio or transcripts go to a model that the operator has set up outside this server. */
  usesOutsideAi: z.boolean(),
  operator: z.object({
    name: setting,
    representative: setting,
    registrationNumber: setting,
    mailOrderNumber: setting,
    address: setting,
    phone: setting,
    email: setting,
    privacyOfficer: setting,
    processors: setting,
  }),
  stores: z.object({ appStore: setting, googlePlay: setting }),
})
export type ServiceInfo = z.infer<typeof serviceInfoSchema>

export const getServiceInfo = defineRoute({
  method: 'GET',
  path: '/service',
  summary: 'Who runs this server, where to get the app, and which sign-ins it has',
  access: 'public',
  response: serviceInfoSchema,
})

export const getAssetLinks = defineRoute({
  method: 'GET',
  path: '/.well-known/assetlinks.json',
  summary: 'Lets Android open invite links in the app',
  access: 'public',
  produces: 'application/json',
})

export const getAppleAssociation = defineRoute({
  method: 'GET',
  path: '/.well-known/apple-app-site-association',
  summary: 'Lets iOS open invite links in the app',
  access: 'public',
  produces: 'application/json',
})
