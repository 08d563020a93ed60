import { join } from 'node:path'
import { Tokenizer } from '@huggingface/tokenizers'
import { InferenceSession, Tensor } from 'onnxruntime-node'
import { SAMPLE_RATE, secondsOf } from '../audio/samples'
import { readConfig, readDescription } from '../model/checkpoint'
import type { Phrase, Utterance } from '../recogniser'

export type Whisper = (utterance: Utterance, signal: AbortSignal) => Promise<Phrase[]>

export async function loadWhisper(folder: string, threads: number): Promise<Whisper> {
  const config = readConfig(folder)
  const tokenizer = new Tokenizer(
    readDescription(folder, 'tokenizer.json'),
    readDescription(folder, 'tokenizer_config.json')
  )
  const options = {
    intraOpNumThreads: threads,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  }
  const encoder = await InferenceSession.create(join(folder, 'encoder.onnx'), options)
  const decoder = await InferenceSession.create(join(folder, 'decoder.onnx'), options)
  const width = config.d_model
  const heads = config.decoder_attention_heads
  const past = decoder.inputNames
    .filter((name) => name.startsWith('past'))
    .map((name) => ({ name, store: new Float32Array(config.max_target_positions * width) }))

  return async ({ samples, language }, signal) => {
    const seconds = secondsOf(samples)
    const padded = new Float32Array(Math.min(30, Math.ceil(seconds) + 10) * SAMPLE_RATE)
    padded.set(samples)
    const feeds = { ...(await encoder.run({ samples: new Tensor(padded, [1, 1, padded.length]) })) }
    const prompt = [
      config.decoder_start_token_id,
      config.lang_to_id[`<|${language}|>`],
      config.task_to_id.transcribe,
      config.no_timestamps_token_id,
    ]
    const tokens = [...prompt]
    let total = 0
    for (let at = 0; at < 300; at++) {
      signal.throwIfAborted()
      for (const { name, store } of past)
        feeds[name] = new Tensor(store.subarray(0, at * width), [at, heads, width / heads])
      const result = await decoder.run({
        ...feeds,
        tokens: new Tensor(Int32Array.of(tokens[at]!)),
        positions: new Tensor(Int32Array.of(at)),
        mask: new Tensor(new Float32Array(at + 1), [1, at + 1]),
      })
      for (const { name, store } of past)
        store.set(result[name.replace('past', 'new')]!.data as Float32Array, at * width)
      if (at < prompt.length - 1) continue
      const logits = (result.logits!.data as Float32Array).subarray(0, config.eos_token_id + 1)
      for (const token of config.suppress_tokens) logits[token] = -Infinity
      const largest = logits.reduce((a, b) => Math.max(a, b))
      const token = logits.indexOf(largest)
      if (token === config.eos_token_id || /(,.+)\1{4}$/.test(tokens.join())) break
      total -= Math.log(logits.reduce((sum, logit) => sum + Math.exp(logit - largest), 0))
      tokens.push(token)
    }
    const said = tokens.slice(prompt.length)
    if (said.length === 0) return []
    const text = tokenizer.decode(said)
    return [...text.matchAll(/\S.*?([.?!](?=\s)|$)/g)].map(({ 0: sentence, index }) => ({
      text: sentence,
      start: (seconds * index) / text.length,
      end: (seconds * (index + sentence.length)) / text.length,
      logProbability: total / said.length,
    }))
  }
}
