/** The website's pages. The server answers these paths with it, and any other with a 404. */
export const PAGES = {
  // Accounts
  home: '/',
  signUp: '/signup',
  resetPassword: '/reset-password',
  deleteAccount: '/delete-account',
  terms: '/terms',
  privacy: '/privacy',
  // Team
  invite: '/invite/:token',
  // Reports
  confirm: '/confirm/:token',
  unsubscribe: '/unsubscribe/:token',
} as const

export type PageName = keyof typeof PAGES
