/** In hex, which has no letter case to mistype and no sign that a chat app cuts off a link. */
export const INVITE_TOKEN_BYTES = 16

export function isWholeInviteToken(text: string): boolean {
  return text.length === 2 * INVITE_TOKEN_BYTES && /^[\da-f]+$/i.test(text)
}
