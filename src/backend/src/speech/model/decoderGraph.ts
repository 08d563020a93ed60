import type { WhisperConfig } from './checkpoint'
import { Layers } from './layers'
import type { Graph } from './onnx'
import type { Weights } from './safetensors'

/**
 * One step for several `tokens` at their `positions`. They share one store of past keys and values,
 * and `mask` says which past and new tokens each may see. So the same graph reads a prompt or
 * advances every beam of a search, and the weights and the audio are read once for all of them.
 */
export function buildDecoder(graph: Graph, weights: Weights, config: WhisperConfig): void {
  const layers = new Layers(graph, weights)
  const heads = config.decoder_attention_heads
  const headShape = graph.integers(-1, heads, config.d_model / heads)
  const rowShape = graph.integers(-1, config.d_model)
  const scale = graph.number((config.d_model / heads) ** -0.5)
  const mask = graph.input('mask')

  const project = (x: string, name: string): string =>
    graph.op('Reshape', [layers.linear(x, name), headShape])
  const query = (x: string, name: string): string =>
    graph.op('Transpose', [graph.op('Mul', [project(x, `${name}.q_proj`), scale])], {
      perm: [1, 0, 2],
    })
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
    function withPast(kind: 'Keys' | 'Values', projection: string): string {
      const fresh = project(normal, `${name}.${projection}`)
      graph.output(`new${kind}${index}`, fresh)
      return graph.op('Concat', [graph.input(`past${kind}${index}`), fresh], { axis: 0 })
    }
    const scores = graph.op('FusedMatMul', [query(normal, name), withPast('Keys', 'k_proj')], {
      transBatchB: 1,
      transB: 1,
    })
    const shares = graph.op('Softmax', [graph.op('Add', [scores, mask])])
    return addAttended(
      x,
      graph.op('FusedMatMul', [shares, withPast('Values', 'v_proj')], { transBatchB: 1 }),
      name
    )
  }

  function attendToAudio(x: string, index: number): string {
    const name = `decoder.layers.${index}.encoder_attn`
    const normal = layers.normalise(x, `${name}_layer_norm`)
    const shares = graph.op('Softmax', [
      graph.op('MatMul', [query(normal, name), graph.input(`audioKeys${index}`)]),
    ])
    return addAttended(x, graph.op('MatMul', [shares, graph.input(`audioValues${index}`)]), name)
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
    'logits',
    layers.linear(layers.normalise(x, 'decoder.layer_norm'), 'decoder.embed_tokens')
  )
}
