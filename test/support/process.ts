import { spawn } from 'node:child_process'
import { EventEmitter, once } from 'node:events'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'

export type ServerProcess = ReturnType<typeof startProcess>

/** Runs an entry of the server with these settings and no others. */
export function startProcess(entry: string, settings: object) {
  const { HOME, PATH, TMPDIR } = process.env
  const flags = entry.endsWith('.ts') ? ['--import', 'tsx'] : ['--enable-source-maps']
  const child = spawn(process.execPath, [...flags, entry], {
    env: { HOME, PATH, TMPDIR, ...settings, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'pipe'],
  })
  const kill = () => child.kill('SIGKILL')
  process.once('exit', kill)
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[code], stderr]) => {
    process.off('exit', kill)
    return { code, stderr }
  })

  const log = new EventEmitter()
  /** Warnings and errors. */
  const complaints = []
  createInterface(child.stdout).on('line', (line) => {
    if (line.endsWith('"msg":"request"}')) return
    const entry = JSON.parse(line)
    if (entry.level >= 40) complaints.push(entry)
    log.emit(entry.msg, entry)
  })

  /** The next log line with that message. */
  const logs = (message: string) =>
    Promise.race([
      once(log, message).then(([line]) => line),
      ended.then(({ stderr }) => {
        throw new Error(`${entry} has ended. ${stderr} ${JSON.stringify(complaints.at(-1))}`)
      }),
    ])

  return {
    ended,
    logs,
    complaints,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal)
      return ended
    },
  }
}
