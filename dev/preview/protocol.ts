// What the preview's pages and its server agree on.

export const API_PATH = '/api'
export const ACTIONS_PATH = '/actions'
export const MAILBOX_PATH = '/mailbox'

/** Marks a browser that runs the preview, and says whether its phone has a network. */
export const PREVIEW_COOKIE = 'musarok-preview'

export function networkCookie(isOnline: boolean): string {
  return `${PREVIEW_COOKIE}=${isOnline ? 'online' : 'airplane'}`
}
