import { createSHA256 } from 'hash-wasm'

// Node's own SHA-256 cannot be saved and taken up by another process. This one can, so each
// piece is hashed once, on arrival, and the seal reads no audio.
const sha256 = createSHA256()

/** The state after `chunks`. With no `state`, they are the first bytes. */
export async function continueHash(
  state: Uint8Array | undefined,
  chunks: AsyncIterable<Uint8Array>
): Promise<Uint8Array> {
  const hasher = await sha256
  let paused = state ?? hasher.init().save()
  // Requests share the one hasher, so nothing may be left in it across an `await`.
  for await (const chunk of chunks) paused = hasher.load(paused).update(chunk).save()
  return paused
}

export async function finishHash(state: Uint8Array): Promise<string> {
  return (await sha256).load(state).digest()
}
