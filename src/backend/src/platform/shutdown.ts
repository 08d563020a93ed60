/** Lets running requests and jobs finish before the process ends. */
export function onShutdown(close: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void close().finally(() => process.exit()))
  }
}
