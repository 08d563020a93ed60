import type { WhisperConfig } from './checkpoint'
import { Layers } from './layers'
import type { Graph } from './onnx'
import type { Weights } from './safetensors'
import { addSpectrogram } from './spectrogram'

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
    const projections = ['q', 'k', 'v'].map((part) =>
      layers.linear(normal, `${layer}.self_attn.${part}_proj`)
    )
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
  const byHead = graph.integers(-1, heads, config.d_model / heads)
  for (let index = 0; index < config.decoder_layers; index++) {
    const project = (part: string): string =>
      graph.op('Reshape', [
        layers.linear(x, `decoder.layers.${index}.encoder_attn.${part}_proj`),
        byHead,
      ])
    graph.output(`audioKeys${index}`, graph.op('Transpose', [project('k')], { perm: [1, 2, 0] }))
    graph.output(`audioValues${index}`, graph.op('Transpose', [project('v')], { perm: [1, 0, 2] }))
  }
}
