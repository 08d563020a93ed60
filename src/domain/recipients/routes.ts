import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParams } from '../api/schemas'
import { DEFAULT_LANGUAGE, languageSchema } from '../language'
import { cadenceSchema } from '../reports/periods'
import { emailSchema } from '../text'
import { PAGES } from '../website/pages'
import { consentSchema, recipientSchema } from './recipient'

const recipientsSchema = z.object({ items: z.array(recipientSchema) })
const tokenParams = z.object({ token: z.string().regex(/^[\w-]+$/, 'consent_link_unknown') })

export const listRecipients = defineRoute({
  method: 'GET',
  path: '/recipients',
  summary: 'Who reports are mailed to, and how their last mail fared',
  access: 'supervisor',
  response: recipientsSchema,
})

export const addRecipient = defineRoute({
  method: 'POST',
  path: '/recipients',
  summary: 'Add an address, and mail it a request for consent',
  access: 'supervisor',
  body: z.object({
    email: emailSchema,
    cadence: cadenceSchema.default('weekly'),
    language: languageSchema.default(DEFAULT_LANGUAGE),
  }),
  response: recipientsSchema,
})

export const updateRecipient = defineRoute({
  method: 'PATCH',
  path: '/recipients/:id',
  summary: 'Set which report an address gets, and in which language',
  access: 'supervisor',
  params: idParams,
  body: recipientSchema.pick({ cadence: true, language: true }),
  response: recipientsSchema,
})

export const resendToRecipient = defineRoute({
  method: 'POST',
  path: '/recipients/:id/resend',
  summary: 'Ask for consent again or, once confirmed, resend the last report if it did not go',
  access: 'supervisor',
  params: idParams,
  response: recipientsSchema,
})

export const removeRecipient = defineRoute({
  method: 'DELETE',
  path: '/recipients/:id',
  summary: 'Forget an address. Mail that waits for it is not sent',
  access: 'supervisor',
  worksWhenExpired: true,
  params: idParams,
  response: recipientsSchema,
})

export const getConsent = defineRoute({
  method: 'GET',
  path: '/consents/:token',
  summary: 'What a confirm or unsubscribe link is about. It changes nothing',
  access: 'public',
  params: tokenParams,
  response: consentSchema,
})

export const confirmConsent = defineRoute({
  method: 'POST',
  path: PAGES.confirm,
  summary: 'Agree to receive reports',
  access: 'public',
  params: tokenParams,
  /** A scanner that posts to a link sends no such body. */
  body: z.object({ agreed: z.literal(true) }),
  response: consentSchema,
})

export const unsubscribe = defineRoute({
  method: 'POST',
  path: PAGES.unsubscribe,
  summary: 'Stop the reports. It is also the one-click address of RFC 8058, and ignores its body',
  access: 'public',
  params: tokenParams,
  response: consentSchema,
})
