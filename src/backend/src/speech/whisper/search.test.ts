import { expect, test } from 'vitest'
import { search, type Prediction } from './search'
import { wordsOf } from './words'

const END = 0
const FRAMES = 500

/** Attention that rests on one frame, or nowhere. */
function attention(frame?: number) {
  const shares = new Float32Array(FRAMES).fill(0.2 / FRAMES)
  if (frame !== undefined) shares[frame] = 0.6
  return shares
}

async function searchWith(model: (text: number[]) => { odds: number[]; frame?: number }) {
  // The search only hands `slots` back, so here they hold the text.
  function predict(slots: number[]): Prediction {
    const { odds, frame } = model(slots)
    return { slots, logits: Float32Array.from(odds, Math.log), attention: attention(frame) }
  }
  const chosen = await search({
    first: predict([]),
    step: async (choices) => choices.map(({ token, after }) => predict([...after.slots, token])),
    vocabulary: [END, 1, 2, 3],
    mostTokens: 200,
    signal: new AbortController().signal,
  })
  return chosen.map(({ token }) => token)
}

test('prefers the likelier text to the likelier first token', async () => {
  const odds: Record<string, number[]> = {
    '': [0, 0.6, 0.4, 0],
    1: [0, 0.3, 0.3, 0.4],
    2: [0, 0, 0, 1],
  }
  expect(
    await searchWith((text) => ({
      odds: odds[text.join()] ?? [1, 0, 0, 0],
      frame: 20 * text.length,
    }))
  ).toEqual([2, 3])
})

test('stops a loop soon after it stops following the audio', async () => {
  const tokens = await searchWith(({ length }) => ({
    odds: [0, 1, 0, 0],
    frame: 20 * (length % 4),
  }))
  expect(tokens.length).toBeLessThan(20)
})

/** A token that starts with `?` rests nowhere. */
function spoken(...texts: string[]) {
  const chosen = texts.map((text, token) => ({
    token,
    logProbability: -0.1,
    attention: attention(text.startsWith('?') ? undefined : 50 + 25 * token),
  }))
  return wordsOf(chosen, (tokens) =>
    tokens.map((token) => texts[token].replace(/^\?/, '')).join('')
  )
}

test('times each word by its sounds, not by its punctuation', () => {
  expect(spoken(' Wear', ' glo', 'ves', '.')).toMatchObject([
    { text: 'Wear', start: 0.9, end: 1.4 },
    { text: 'gloves.', start: 1.4, end: 2.4 },
  ])
})

test('drops what the audio does not bear out, but no faint word inside a sentence', () => {
  const words = spoken('? Harness', '?.', ' Do', '? not', ' climb', '.', '? Thank', '? you', '?.')
  expect(words.map(({ text }) => text)).toEqual(['Do', 'not', 'climb.'])
})
