import { LANGUAGES } from '@musarok/domain/language'
import type { WhisperConfig } from './checkpoint'
import { Layers } from './layers'
import type { Graph } from './onnx'
import type { Weight, Weights } from './safetensors'
import type { Vocabularies } from './vocabulary'

/** Some rows of a matrix, less their mean: it moves all logits alike, and would only cost precision. */
function centredRows({ shape: [, width = 0], values }: Weight, rows: number[]): Weight {
  const chosen = new Float32Array(rows.length * width)
  rows.forEach((row, index) =>
    chosen.set(values.subarray(row * width, (row + 1) * width), index * width)
  )
  const sums = new Float64Array(width)
  for (let index = 0; index < chosen.length; index++) sums[index % width]! += chosen[index]!
  return {
    shape: [rows.length, width],
    values: chosen.map((value, index) => value - sums[index % width]! / rows.length),
  }
}

/**
 * One step for several `tokens` at their `positions`. They share one store of past keys and values,
 * and `mask` says which past and new tokens each may see. So the same graph reads a prompt or
 * advances every beam of a search, and the weights and the audio are read once for all of them.
 *
 * `logits_<language>` covers that language's vocabulary, for the tokens that `rows_<language>`
 * picks. `alignment` is each token's attention over the audio, in the heads that follow the speech.
 */
export function buildDecoder(
  graph: Graph,
  weights: Weights,
  config: WhisperConfig,
  vocabularies: Vocabularies
): void {
  const layers = new Layers(graph, weights)
  const heads = config.decoder_attention_heads
  const headShape = graph.integers(-1, heads, config.d_model / heads)
  const rowShape = graph.integers(-1, config.d_model)
  const scale = graph.number((config.d_model / heads) ** -0.5)
  const mask = graph.input('mask')

  const byHead = (rows: string): string => graph.op('Reshape', [rows, headShape])
  function query(x: string, name: string, factor: string): string {
    const scaled = graph.op('Mul', [byHead(layers.linear(x, `${name}.q_proj`)), factor])
    return graph.op('Transpose', [scaled], { perm: [1, 0, 2] })
  }
  function addAttended(x: string, attended: string, name: string): string {
    const rows = graph.op('Reshape', [
      graph.op('Transpose', [attended], { perm: [1, 0, 2] }),
      rowShape,
    ])
    return graph.op('Add', [x, layers.linear(rows, `${name}.out_proj`)])
  }

  function attendToText(x: string, index: number): string {
    const name = `decoder.layers.${index}.self_attn`
    const normal = layers.normalise(x, `${name}_layer_norm`)
    function withPast(kind: 'Keys' | 'Values', rows: string): string {
      const fresh = byHead(rows)
      graph.output(`new${kind}${index}`, fresh)
      return graph.op('Concat', [graph.input(`past${kind}${index}`), fresh], { axis: 0 })
    }
    const keys = withPast('Keys', layers.linear(normal, `${name}.k_proj`))
    const values = withPast('Values', layers.balancedLinear(normal, `${name}.v_proj`))
    const scores = graph.op('FusedMatMul', [query(normal, name, scale), keys], {
      transBatchB: 1,
      transB: 1,
    })
    const shares = graph.op('Softmax', [graph.op('Add', [scores, mask])])
    return addAttended(x, graph.op('FusedMatMul', [shares, values], { transBatchB: 1 }), name)
  }

  const alignments: string[] = []
  function attendToAudio(x: string, index: number): string {
    const name = `decoder.layers.${index}.encoder_attn`
    const normal = layers.normalise(x, `${name}_layer_norm`)
    const queries = query(normal, name, graph.input(`audioKeyScales${index}`))
    const keys = graph.input(`audioKeys${index}`, 'Int8Array')
    const shares = graph.op('Softmax', [graph.op('DynamicQuantizeMatMul', [queries, keys, scale])])
    const aligning = config.alignment_heads
      .filter(([layer]) => layer === index)
      .map(([, head]) => head)
    if (aligning.length > 0)
      alignments.push(graph.op('Gather', [shares, graph.integers(...aligning)]))
    // Row by row, the runtime multiplies without first copying the values into a layout of its own.
    const rows = graph.op('Unsqueeze', [shares, graph.integers(2)])
    const attended = graph.op('MatMul', [rows, graph.input(`audioValues${index}`)])
    return addAttended(x, graph.op('Squeeze', [attended, graph.integers(2)]), name)
  }

  const embed = (name: string): string =>
    graph.op('Gather', [
      layers.weight(`decoder.embed_${name}.weight`),
      graph.input(name, 'Int32Array'),
    ])
  let x = graph.op('Add', [embed('tokens'), embed('positions')])
  for (let index = 0; index < config.decoder_layers; index++) {
    x = layers.feedForward(attendToAudio(attendToText(x, index), index), `decoder.layers.${index}`)
  }
  graph.output(
    'alignment',
    graph.op('ReduceMean', [graph.op('Concat', alignments, { axis: 0 })], { axes: [0] })
  )

  x = layers.normalise(x, 'decoder.layer_norm')
  const embeddings = weights.get('decoder.embed_tokens.weight')
  for (const language of LANGUAGES) {
    const rows = graph.op('Gather', [x, graph.input(`rows_${language}`, 'Int32Array')])
    const matrix = centredRows(embeddings, vocabularies[language])
    graph.output(`logits_${language}`, layers.balancedLinear(rows, 'decoder.embed_tokens', matrix))
  }
}
