import { once } from 'node:events'
import { createServer, request as forward, type IncomingMessage } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'

/**
 * `drop`: the request never arrives. `loseReply`: the server acts on it, and the phone hears
 * nothing. `badGateway` and `portal`: something on the way answers in the server's place.
 * `cutAfter`: the link dies after that many bytes of the body. `holdUntil`: the server acts on it,
 * and the reply waits.
 */
export type Fault =
  | 'drop'
  | 'loseReply'
  | 'badGateway'
  | 'portal'
  | { cutAfter: number }
  | { holdUntil: Promise<unknown> }

const PACKET_BYTES = 2_500
const PACKET_MS = 10

/** A link that is about to die is a mobile one, of 2 Mbit/s. */
async function* trickle(body: AsyncIterable<Buffer>) {
  for await (const chunk of body) {
    for (let start = 0; start < chunk.length; start += PACKET_BYTES)
      yield sleep(PACKET_MS, chunk.subarray(start, start + PACKET_BYTES))
  }
}

/** A loopback proxy between a phone and the test server, which fails on command. */
export async function openLink(serverUrl: string) {
  const proxy = createServer((request, response) => {
    const fault = link.isUp ? link.fault(request) : 'drop'
    if (fault === 'drop') return request.destroy()
    if (fault === 'badGateway' || fault === 'portal') {
      const answer = () => response.writeHead(fault === 'portal' ? 200 : 502).end('<html></html>')
      return request.resume().on('end', answer)
    }

    const { method, headers, url } = request
    const passed = { method, url, bytes: 0 }
    link.requests.push(passed)
    link.pending.add(passed)
    const upstream = forward(serverUrl + url, { method, headers, agent: false }, async (reply) => {
      link.pending.delete(passed)
      await fault?.holdUntil
      if (fault === 'loseReply') return response.destroy()
      response.writeHead(reply.statusCode, reply.headers)
      reply.on('error', () => response.destroy()).pipe(response)
    })
    upstream.on('error', () => response.destroy()).on('close', () => link.pending.delete(passed))
    response.on('close', () => upstream.destroy())

    async function passBody() {
      const limit = fault?.cutAfter ?? Infinity
      for await (const packet of fault?.cutAfter ? trickle(request) : request) {
        const part = packet.subarray(0, Math.min(packet.length, limit - passed.bytes))
        passed.bytes += part.length
        await new Promise((resolve) => upstream.write(part, resolve))
        if (passed.bytes === limit) throw new Error('The link was cut')
      }
      upstream.end()
    }
    passBody().catch(() => response.destroy())
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')

  const link = {
    url: `http://127.0.0.1:${proxy.address().port}`,
    isUp: true,
    fault: (() => undefined) as (request: IncomingMessage) => Fault | undefined,
    /** What was passed on to the server. */
    requests: [] as { method: string; url: string; bytes: number }[],
    /** Those that the server is still working on. */
    pending: new Set<object>(),
    /** Lets the next request that matches, as in `POST /recordings`, meet this fault. */
    failOnce(pattern: RegExp, fault: Fault) {
      link.fault = ({ method, url }) => {
        if (!pattern.test(`${method} ${url}`)) return undefined
        link.fault = () => undefined
        return fault
      }
    },
    cut: () => proxy.closeAllConnections(),
    async close() {
      const closed = once(proxy.close(), 'close')
      link.cut()
      await closed
    },
  }
  return link
}
