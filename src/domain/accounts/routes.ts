import { z } from 'zod'
import { defineRoute } from '../api/route'
import { languageSchema } from '../language'
import { LIMITS } from '../limits'
import { emailSchema, nameSchema } from '../text'
import { accountSchema, signedInSchema } from './account'
import { codeSchema, newPasswordSchema, passwordSchema } from './credentials'
import { kakaoStarterSchema, pastedInviteSchema } from './links'

const passwordProofSchema = z.object({ email: emailSchema, password: passwordSchema })
export type PasswordProof = z.infer<typeof passwordProofSchema>

const tokenSchema = z.string().max(LIMITS.tokenLength)
const kakaoProofSchema = z.object({ ticket: tokenSchema, secret: tokenSchema })
export type KakaoProof = z.infer<typeof kakaoProofSchema>

/** The password travels with the code, so only someone who reads the mail ever sets one. */
const codeWithPasswordSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
})
export type CodeWithPassword = z.infer<typeof codeWithPasswordSchema>

export const requestSignUpCode = defineRoute({
  method: 'POST',
  path: '/auth/signup/code',
  summary: 'Mail a sign-up code. The answer is the same when the address has an account',
  access: 'public',
  body: z.object({ email: emailSchema }),
})

export const signUp = defineRoute({
  method: 'POST',
  path: '/auth/signup',
  summary: 'Create an account with the mailed code',
  access: 'public',
  body: codeWithPasswordSchema.extend({
    name: nameSchema,
    agreesToTerms: z.boolean().refine((agrees) => agrees, 'terms_required'),
  }),
})

export const requestResetCode = defineRoute({
  method: 'POST',
  path: '/auth/password-reset/code',
  summary: 'Mail a password reset code. The answer is the same when the address has no account',
  access: 'public',
  body: z.object({ email: emailSchema }),
})

export type CodeRoute = typeof requestSignUpCode | typeof requestResetCode

export const resetPassword = defineRoute({
  method: 'POST',
  path: '/auth/password-reset',
  summary: 'Set a new password with the mailed code, and end every session',
  access: 'public',
  body: codeWithPasswordSchema,
})

export const signIn = defineRoute({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in with e-mail and password, accepting an invite if one is given',
  access: 'public',
  body: passwordProofSchema.extend({ invite: pastedInviteSchema.optional() }),
  response: signedInSchema,
})

export const startKakao = defineRoute({
  method: 'POST',
  path: '/auth/kakao/start',
  summary: "The address of Kakao's consent page, and a secret to keep until the ticket arrives",
  access: 'public',
  body: z.object({ starter: kakaoStarterSchema }),
  response: z.object({ url: z.string(), secret: z.string() }),
})

export const kakaoCallback = defineRoute({
  method: 'GET',
  path: '/auth/kakao/callback',
  summary: 'Where Kakao sends the browser. Redirects to the starter with a ticket or an error',
  access: 'public',
  query: z.object({ state: z.string(), code: z.string(), error: z.string() }).partial(),
})

export const signInWithKakao = defineRoute({
  method: 'POST',
  path: '/auth/kakao',
  summary: 'Trade a ticket and its secret for a session, accepting an invite if one is given',
  access: 'public',
  body: kakaoProofSchema.extend({ invite: pastedInviteSchema.optional() }),
  response: signedInSchema,
})

export const signInToDelete = defineRoute({
  method: 'POST',
  path: '/auth/deletion-login',
  summary: 'Sign in to delete the account. Admits a deactivated one, and never creates one',
  access: 'public',
  body: z.union([passwordProofSchema, kakaoProofSchema]),
  response: signedInSchema,
})

export const signOut = defineRoute({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this session',
  access: 'account',
  worksWhenInactive: true,
})

export const getAccount = defineRoute({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user, with their organisation and sites',
  access: 'account',
  response: accountSchema,
})

export const updateAccount = defineRoute({
  method: 'PATCH',
  path: '/me',
  summary: "Change the user's name or language",
  access: 'account',
  body: z.object({ name: nameSchema, language: languageSchema }).partial(),
  response: accountSchema,
})

export const changePassword = defineRoute({
  method: 'PUT',
  path: '/me/password',
  summary: 'Change the password, and end the other sessions',
  access: 'account',
  body: z.object({ currentPassword: passwordSchema, password: newPasswordSchema }),
})

export const joinByInvite = defineRoute({
  method: 'POST',
  path: '/me/invite',
  summary: 'Accept an invite while signed in',
  access: 'account',
  body: z.object({ invite: pastedInviteSchema }),
  response: accountSchema,
})

export const deleteAccount = defineRoute({
  method: 'POST',
  path: '/me/deletion',
  summary: "Delete the account. A supervisor's organisation goes with it",
  access: 'account',
  worksWhenInactive: true,
  body: z.object({
    /** Needed when the account has one. */
    password: passwordSchema.optional(),
    /** A supervisor types it, to agree that the organisation is deleted too. */
    organizationName: nameSchema.optional(),
  }),
})
