/** A link was opened, Stop was pressed in the notification, or the app came to the front. */
type Signal = 'link' | 'stop' | 'foreground'

/** Reaches the phone from any page of the preview. */
export function sendSignal(signal: Signal, value = ''): void {
  const channel = new BroadcastChannel(signal)
  channel.postMessage(value)
  channel.close()
}

export function onSignal(signal: Signal, listener: (value: string) => void): () => void {
  const channel = new BroadcastChannel(signal)
  channel.onmessage = ({ data }: MessageEvent<string>) => listener(data)
  return () => channel.close()
}
