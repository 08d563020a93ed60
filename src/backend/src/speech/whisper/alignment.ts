// Some of the decoder's attention heads follow the speech. For a word that was said they rest on
// the moment of it (a focus of about 0.5, also in noise). For a word made up from noise or echoed
// from a hint they rest nowhere (under 0.1), however probable the decoder finds that word.

export const FRAMES_PER_SECOND = 50
export const LEAST_FOCUS = 0.2
/** Attention within this many frames of a moment counts as resting on it. */
const REACH = 10
/** Keeps one stray token from pulling its neighbours along. */
const LEAST_ATTENTION = 1e-3

export interface Moment {
  frame: number
  /** The share of a token's attention that rests here. */
  focus: number
}

function momentAt(attention: Float32Array, frame: number): Moment {
  const near = attention.subarray(Math.max(0, frame - REACH), frame + REACH)
  return { frame, focus: near.reduce((sum, share) => sum + share, 0) }
}

/** The moment that one token attends to most. */
export function peakOf(attention: Float32Array): Moment {
  let peak = 0
  for (let frame = 1; frame < attention.length; frame++)
    if (attention[frame]! > attention[peak]!) peak = frame
  return momentAt(attention, peak)
}

/** When each token was said: the moments, in order, that together get the most attention. */
export function align(attentions: Float32Array[]): Moment[] {
  const frames = attentions[0]?.length ?? 0
  // After each token, best[f] is the best score of the tokens so far within frames 0 to f, and
  // that token's places[f] is where it then lies.
  const best = new Float64Array(frames)
  const placesByToken = attentions.map((attention) => {
    const places = new Uint16Array(frames)
    for (let frame = 0; frame < frames; frame++) {
      const score = best[frame]! + Math.log(attention[frame]! + LEAST_ATTENTION)
      const leads = frame === 0 || score > best[frame - 1]!
      best[frame] = leads ? score : best[frame - 1]!
      places[frame] = leads ? frame : places[frame - 1]!
    }
    return places
  })
  const moments: Moment[] = []
  let frame = frames - 1
  for (let token = attentions.length - 1; token >= 0; token--) {
    frame = placesByToken[token]![frame]!
    moments.unshift(momentAt(attentions[token]!, frame))
  }
  return moments
}
