/** In `Secrets`. */
export const TOKEN_KEY = 'session.token'

/** In `Storage`. */
export const ACCOUNT_KEY = 'session.account'
export const LANGUAGE_KEY = 'session.language'
