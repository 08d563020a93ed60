import { z } from 'zod'
import { defineRoute } from '../api/route'
import { LIMITS } from '../limits'
import { emailSchema } from '../text'
import { accountSchema, signedInSchema } from './account'

export const signIn = defineRoute({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in with e-mail and password',
  access: 'public',
  body: z.object({
    email: emailSchema,
    password: z.string().min(1, 'password_required').max(LIMITS.passwordMaxLength, 'too_long'),
  }),
  response: signedInSchema,
})

export const signOut = defineRoute({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this session',
  access: 'account',
})

export const getAccount = defineRoute({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user, with their organisation and sites',
  access: 'account',
  response: accountSchema,
})
