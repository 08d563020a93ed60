import { networkInterfaces } from 'node:os'
import getPort, { portNumbers } from 'get-port'

export const LOOPBACK = '127.0.0.1'

/** That port, or the next free one. */
export function freePort(preferred: number): Promise<number> {
  return getPort({ port: portNumbers(preferred, preferred + 100) })
}

/** Where a phone on the same Wi-Fi reaches this machine. */
export function localNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)
  if (!found) throw new Error('--host needs a network, and this machine is connected to none.')
  return found.address
}
