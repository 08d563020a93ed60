import { hash, randomBytes } from 'node:crypto'

/** Random text that is safe in a URL. */
export function randomToken(bits: 128 | 256): string {
  return randomBytes(bits / 8).toString('base64url')
}

export function sha256(content: string | Buffer): string {
  return hash('sha256', content)
}
