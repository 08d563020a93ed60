/** Service managers commonly wait 30 seconds before they kill. */
const LONGEST_SHUTDOWN_MS = 28_000

/** Lets running requests and jobs finish before the process ends. */
export function onShutdown(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined
  // Under npm, one Ctrl+C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), LONGEST_SHUTDOWN_MS)
      closing ??= close().then(() => process.exit())
    })
  }
}
