import type { WhisperConfig } from './checkpoint'
import { LARGEST_WEIGHT, Layers } from './layers'
import type { Graph } from './onnx'
import type { Weights } from './safetensors'
import { addSpectrogram } from './spectrogram'

/**
 * The decoder reads every key for every token, so keys are kept as bytes. Taking their mean off
 * first shifts all of a query's scores alike, which changes no attention.
 */
function toBytes(graph: Graph, keys: string): { bytes: string; scales: string } {
  const centred = graph.op('Sub', [keys, graph.op('ReduceMean', [keys], { axes: [0] })])
  const largest = graph.op('ReduceMax', [graph.op('Abs', [centred])], { axes: [0] })
  const scales = graph.op('Div', [
    graph.op('Add', [largest, graph.number(1e-6)]),
    graph.number(LARGEST_WEIGHT),
  ])
  const steps = graph.op('Div', [centred, scales])
  return {
    bytes: graph.op('QuantizeLinear', [
      steps,
      graph.number(1),
      graph.constant(Int8Array.of(0), []),
    ]),
    scales,
  }
}

/** From `samples` of any length up to 30 s, to the keys and values that each decoder layer attends to. */
export function buildEncoder(graph: Graph, weights: Weights, config: WhisperConfig): void {
  const layers = new Layers(graph, weights)
  let x = addSpectrogram(graph, graph.input('samples'), config.num_mel_bins)
  for (const stride of [1, 2]) {
    const kernel = ['weight', 'bias'].map((part) => layers.weight(`encoder.conv${stride}.${part}`))
    x = graph.op('Gelu', [graph.op('Conv', [x, ...kernel], { pads: [1, 1], strides: [stride] })])
  }
  const frames = graph.op('Shape', [x], { start: 2 })
  const positions = graph.op('Slice', [
    layers.weight('encoder.embed_positions.weight'),
    graph.integers(0),
    frames,
  ])
  x = graph.op('Add', [graph.op('Transpose', [x], { perm: [0, 2, 1] }), positions])

  for (let index = 0; index < config.encoder_layers; index++) {
    const layer = `encoder.layers.${index}`
    const normal = layers.normalise(x, `${layer}.self_attn_layer_norm`)
    const projections = [
      layers.linear(normal, `${layer}.self_attn.q_proj`),
      layers.linear(normal, `${layer}.self_attn.k_proj`),
      layers.balancedLinear(normal, `${layer}.self_attn.v_proj`),
    ]
    const attended = graph.op('MultiHeadAttention', projections, {
      num_heads: config.encoder_attention_heads,
    })
    x = layers.feedForward(
      graph.op('Add', [x, layers.linear(attended, `${layer}.self_attn.out_proj`)]),
      layer
    )
  }

  x = layers.normalise(x, 'encoder.layer_norm')
  const heads = config.decoder_attention_heads
  const headSize = config.d_model / heads
  for (let index = 0; index < config.decoder_layers; index++) {
    const name = `decoder.layers.${index}.encoder_attn`
    const keys = graph.op('Reshape', [
      layers.linear(x, `${name}.k_proj`),
      graph.integers(-1, heads, headSize),
    ])
    const { bytes, scales } = toBytes(graph, keys)
    graph.output(
      `audioKeys${index}`,
      graph.op('Transpose', [bytes], { perm: [1, 2, 0] }),
      'Int8Array'
    )
    graph.output(`audioKeyScales${index}`, scales)
    const values = graph.op('Reshape', [
      layers.balancedLinear(x, `${name}.v_proj`),
      graph.integers(1, -1, heads, headSize),
    ])
    graph.output(`audioValues${index}`, graph.op('Transpose', [values], { perm: [2, 0, 1, 3] }))
  }
}
