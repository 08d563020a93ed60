import type { SignedIn } from '@musarok/domain/accounts/account'
import { Refusal } from '@musarok/domain/api/errors'
import type { Language, Translated } from '@musarok/domain/language'
import type { Services } from '../../../services'
import type { CarriedInvite } from '../../team/acceptInvite'
import { createAccount } from '../createAccount'
import { eraseUser } from '../deletion'
import { enter, findUser, type Identity } from '../signIn'
import type { KakaoUser } from './client'
import { kakaoSubject, unlinkKakaoJob } from './unlink'

const NAMELESS: Translated = { ko: '카카오 사용자', en: 'Kakao user' }

export async function identifyByKakao(
  services: Services,
  { kakaoId }: KakaoUser
): Promise<Identity> {
  const identity = await findUser(services.db, kakaoSubject(kakaoId))
  if (identity) return identity
  // Consenting has linked them to a service in which they have no account.
  await services.jobs.send(services.db, unlinkKakaoJob, { kakaoId })
  throw new Refusal('kakao_no_account')
}

/** Makes the account at the first sign-in. */
export async function enterByKakao(
  services: Services,
  kakaoUser: KakaoUser,
  { language, invite }: { language: Language; invite: CarriedInvite | undefined }
): Promise<SignedIn> {
  const { db } = services
  const { kakaoId, name, email } = kakaoUser
  const user = {
    authSubject: kakaoSubject(kakaoId),
    name: name ?? NAMELESS[language],
    email,
    language,
  }
  const isNew = await db.transaction().execute((trx) => createAccount(trx, user, services.now()))
  const identity = await identifyByKakao(services, kakaoUser)
  try {
    return await enter(services, identity, invite)
  } catch (error) {
    // A refused invite leaves no account behind.
    if (isNew && error instanceof Refusal)
      await db.transaction().execute((trx) => eraseUser(services, trx, identity.id))
    throw error
  }
}
