/** Where a phone finds the API of `npm run dev`. */
export const API_PORT = 3000
