import { fork, type ChildProcess } from 'node:child_process'
import { dirname, extname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { reasonOf } from './reason'

/** Large pages speed up a model, and a fixed threshold gives large buffers back to the system. */
const ALLOCATOR = 'glibc.malloc.hugetlb=1:glibc.malloc.mmap_threshold=1048576'

/** Ctrl+C and service managers signal the whole group, but the parent decides when a child ends. */
const GROUP_SIGNALS = ['SIGINT', 'SIGTERM']

type Order<Request> = { request: Request } | 'cancel'
type Answer<Result> = { result: Result } | Failure

export interface Failure {
  /** Of the error that the child threw. A crash or a hang has none. */
  code?: string
  message: string
}

interface CallOptions {
  /** Counted from the moment that the call's turn comes. */
  limitSeconds: number
  signal?: AbortSignal
}

export interface Child<Request, Result> {
  call(request: Request, options: CallOptions): Promise<Result>
  close(): Promise<void>
}

/** The entry `<name>.process` beside a module: `.ts` in the source, `.js` in the built server. */
export function processFile(name: string, siblingUrl: string): string {
  const sibling = fileURLToPath(siblingUrl)
  return join(dirname(sibling), `${name}.process${extname(sibling)}`)
}

/**
 * A process that answers one call at a time and stays loaded between them. It starts with the
 * first call, and again with the call after a crash or a hang.
 */
export function createChild<Request, Result>(
  file: string,
  toError: (failure: Failure) => Error = ({ message }) => new Error(message),
  args: string[] = []
): Child<Request, Result> {
  let running: { child: ChildProcess; ended: Promise<void> } | undefined
  let queue: Promise<unknown> = Promise.resolve()
  let closed = false

  function start(): ChildProcess {
    const child = fork(file, args, {
      cwd: dirname(file),
      execArgv: ['--expose-gc', ...(extname(file) === '.ts' ? ['--import', 'tsx'] : [])],
      env: { GLIBC_TUNABLES: ALLOCATOR, ...process.env },
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    })
    const ended = new Promise<void>((resolve) => {
      const forget = (): void => {
        if (running?.child === child) running = undefined
        resolve()
      }
      child.on('exit', forget).on('error', forget)
    })
    running = { child, ended }
    return child
  }

  function exchange(
    request: Request,
    { limitSeconds, signal }: CallOptions
  ): Promise<Answer<Result>> {
    const child = running?.child ?? start()
    return new Promise((resolve) => {
      let cause: string | undefined
      const timer = setTimeout(() => {
        cause = `no answer within ${limitSeconds} s`
        child.kill('SIGKILL')
      }, limitSeconds * 1000)
      const send = (order: Order<Request>): void => void child.send(order)
      const cancel = (): void => send('cancel')
      const fail = (status: unknown, killedBy?: unknown): void =>
        settle({ message: `A child process ended: ${cause ?? reasonOf(status ?? killedBy)}` })
      function settle(answer: Answer<Result>): void {
        clearTimeout(timer)
        signal?.removeEventListener('abort', cancel)
        child.off('message', settle).off('exit', fail).off('error', fail)
        // A process that is still starting cannot ignore those signals yet, so another takes over.
        const isCutShort =
          GROUP_SIGNALS.includes(child.signalCode ?? '') && !closed && !signal?.aborted
        resolve(isCutShort ? exchange(request, { limitSeconds, signal }) : answer)
      }
      signal?.addEventListener('abort', cancel)
      child.on('message', settle).on('exit', fail).on('error', fail)
      send({ request })
    })
  }

  return {
    call(request, options) {
      const turn = queue.then(async () => {
        options.signal?.throwIfAborted()
        if (closed) throw toError({ message: 'The child process was closed' })
        const answer = await exchange(request, options)
        options.signal?.throwIfAborted()
        if ('message' in answer) throw toError(answer)
        return answer.result
      })
      queue = turn.catch(() => undefined)
      return turn
    },
    async close() {
      closed = true
      running?.child.kill('SIGKILL')
      await running?.ended
    },
  }
}

/** Each call leaves buffers of tens of megabytes, which the collector would let pile up. */
const freeBuffers = (): void => globalThis.gc?.()

/** The other end of `createChild`: makes this process answer its parent's calls. */
export function serveParent<Request, Result>(
  handle: (request: Request, signal: AbortSignal) => Promise<Result>
): void {
  let current = new AbortController()
  async function answer(request: Request): Promise<Answer<Result>> {
    current = new AbortController()
    try {
      return { result: await handle(request, current.signal) }
    } catch (error) {
      return { code: (error as NodeJS.ErrnoException).code, message: reasonOf(error) }
    }
  }
  process.on('message', (order: Order<Request>) => {
    if (order === 'cancel') current.abort()
    else void answer(order.request).then((reply) => process.send?.(reply, freeBuffers))
  })
  for (const signal of GROUP_SIGNALS) process.on(signal, () => {})
  process.on('disconnect', () => process.exit())
}
