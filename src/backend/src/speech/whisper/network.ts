import { join } from 'node:path'
import { LANGUAGES, type Language } from '@musarok/domain/language'
import { InferenceSession, Tensor } from 'onnxruntime-node'
import { SAMPLE_RATE, secondsOf } from '../audio/samples'
import type { WhisperConfig } from '../model/checkpoint'
import { FRAMES_PER_SECOND } from './alignment'
import type { Prediction, Step } from './search'
import { freeSlots, TextStore, type Entry } from './textStore'

const LONGEST_INPUT_SECONDS = 30
/** Whisper learnt on audio filled up to 30 s with silence. A little does as well, and is quicker. */
const SILENCE_SECONDS = 2
/** On less than this it hears worse. */
const SHORTEST_INPUT_SECONDS = 16

/** Encodes a window and reads a prompt. Gives the first prediction, and the way to the next ones. */
type Network = (
  samples: Float32Array,
  prompt: number[],
  language: Language
) => Promise<{ first: Prediction; step: Step }>

function padded(samples: Float32Array): Tensor {
  const wanted = Math.max(SHORTEST_INPUT_SECONDS, Math.round(secondsOf(samples) + SILENCE_SECONDS))
  const result = new Float32Array(Math.min(wanted, LONGEST_INPUT_SECONDS) * SAMPLE_RATE)
  result.set(samples)
  return new Tensor(result, [1, 1, result.length])
}

function rowOf({ data, dims }: Tensor, row: number): Float32Array {
  const length = dims.at(-1)!
  return (data as Float32Array).subarray(row * length, (row + 1) * length)
}

export async function loadNetwork(
  folder: string,
  config: WhisperConfig,
  threads: number
): Promise<Network> {
  const options: InferenceSession.SessionOptions = {
    intraOpNumThreads: threads,
    // A pattern is kept for each shape of input, and ours change with every step.
    enableMemPattern: false,
  }
  const encoder = await InferenceSession.create(join(folder, 'encoder.onnx'), {
    ...options,
    // Threads that spin while they wait pay off only between the decoder's many tiny steps.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  })
  const decoder = await InferenceSession.create(join(folder, 'decoder.onnx'), options)

  return async (samples, prompt, language) => {
    const audio = await encoder.run({ samples: padded(samples) })
    const frames = Math.ceil(secondsOf(samples) * FRAMES_PER_SECOND)
    const store = new TextStore(config)

    /** Feeds tokens to the decoder, and gives its predictions after those at `rows`. */
    async function predict(entries: Entry[], rows: number[]): Promise<Prediction[]> {
      const feeds = { ...audio, ...store.feedsFor(entries) }
      for (const each of LANGUAGES)
        feeds[`rows_${each}`] = new Tensor(Int32Array.from(each === language ? rows : []))
      const result = await decoder.run(feeds)
      store.keep(entries, result)
      return rows.map((row, index) => ({
        logits: rowOf(result[`logits_${language}`]!, index),
        attention: rowOf(result.alignment!, row).subarray(0, frames),
        slots: entries[row]!.slots,
      }))
    }

    const step: Step = (choices) => {
      const free = freeSlots(
        choices.flatMap(({ after }) => after.slots),
        choices.length
      )
      const entries = choices.map(({ token, after }, row) => ({
        token,
        slots: [...after.slots, free[row]!],
      }))
      return predict(entries, [...entries.keys()])
    }
    const slots = [...prompt.keys()]
    const entries = prompt.map((token, index) => ({ token, slots: slots.slice(0, index + 1) }))
    const [first] = await predict(entries, [entries.length - 1])
    return { first: first!, step }
  }
}
