export const SILENCE_DB = -160

/** Where one segment's sound comes from. What it yields, joined, is one WebM file. */
export interface Source {
  /** What has been recorded since the last call. */
  take(elapsedMs: number): { bytes: BlobPart[]; positionMs: number; levelDb: number }
  /** Returns the last bytes. */
  close(): Promise<BlobPart[]>
}

export function levelOf(samples: Float32Array): number {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / (samples.length || 1)
  return Math.max(SILENCE_DB, 10 * Math.log10(power))
}
