import { z } from 'zod'

const address = z.url({ protocol: /^https?$/ })

export const kakaoSettingsSchema = z.object({
  /** The app's REST API key. Without it there is no Kakao sign-in. */
  KAKAO_CLIENT_ID: z.string().optional(),
  KAKAO_CLIENT_SECRET: z.string().optional(),
  KAKAO_ADMIN_KEY: z.string().optional(),
  KAKAO_AUTH_URL: address.default('https://kauth.kakao.com'),
  KAKAO_API_URL: address.default('https://kapi.kakao.com'),
})
