import type { Job } from '../../../platform/jobs'
import type { Services } from '../../../services'
import { findUser } from '../signIn'
import { kakaoClient } from './client'

const PREFIX = 'kakao:'

export const kakaoSubject = (kakaoId: string): string => PREFIX + kakaoId

export function kakaoIdOf(authSubject: string): string | undefined {
  return authSubject.startsWith(PREFIX) ? authSubject.slice(PREFIX.length) : undefined
}

export const unlinkKakaoJob: Job<{ kakaoId: string }> = {
  name: 'unlink-kakao',
  queue: { deleteAfterSeconds: 3600 },
}

/** Ends the user's consent at Kakao, unless they have signed up again meanwhile. */
export async function unlinkKakao(
  { db, settings }: Services,
  { kakaoId }: { kakaoId: string }
): Promise<void> {
  if (!(await findUser(db, kakaoSubject(kakaoId)))) await kakaoClient(settings).unlink(kakaoId)
}
