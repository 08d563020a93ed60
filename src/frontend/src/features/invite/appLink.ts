import { APP_ID, LINK_SCHEME } from '@musarok/domain/brand'

/** KakaoTalk's browser ignores app links, and on Android it leaves only by an intent. */
export function appLink(token: string, userAgent: string): string {
  return userAgent.includes('Android')
    ? `intent://invite/${token}#Intent;scheme=${LINK_SCHEME};package=${APP_ID};end`
    : `${LINK_SCHEME}://invite/${token}`
}
